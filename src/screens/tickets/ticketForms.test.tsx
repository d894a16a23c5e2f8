import { screen, waitFor } from '@testing-library/react-native';
import {
  buildAlarm,
  buildAsset,
  buildSite,
  buildTicket,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

const site = buildSite();
const siteId = site.id;

test('raises a ticket prefilled from an alarm', async () => {
  const asset = buildAsset({ siteId });
  const alarm = buildAlarm({
    siteId,
    assetId: asset.id,
    severity: 'minor',
    message: 'Door open',
  });
  const { app, user } = await renderApp({
    records: { site: [site], asset: [asset], alarm: [alarm] },
    route: { name: 'TicketCreate', params: { alarmId: alarm.id } },
  });

  await user.press(await screen.findByRole('button', { name: 'Raise ticket' }));

  expect(await screen.findByText('Raised from an alarm')).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.api.listRecords('ticket')).toMatchObject([
      {
        siteId,
        alarmId: alarm.id,
        assetId: asset.id,
        severity: 'minor',
        title: 'Door open',
      },
    ]),
  );
});

test('names the open ticket that already covers the alarm', async () => {
  const alarm = buildAlarm({ siteId });
  const ticket = buildTicket({ siteId, number: 1047, alarmCode: alarm.code });
  await renderApp({
    records: { site: [site], alarm: [alarm], ticket: [ticket] },
    route: { name: 'TicketCreate', params: { alarmId: alarm.id } },
  });

  expect(
    await screen.findByText('Ticket #1047 already covers this alarm'),
  ).toBeOnTheScreen();
});

test('shows an error beside each missing field', async () => {
  const { user } = await renderApp({
    route: { name: 'TicketCreate', params: {} },
  });

  await user.press(await screen.findByRole('button', { name: 'Raise ticket' }));

  expect(await screen.findByText('Say what is wrong')).toBeOnTheScreen();
  expect(screen.getByText('Choose a severity')).toBeOnTheScreen();
});

test('leaves a form once its input is discarded', async () => {
  const { user } = await renderApp({
    route: { name: 'TicketCreate', params: {} },
  });
  await user.paste(await screen.findByLabelText('Title'), 'Door open');
  await user.press(screen.getByRole('button', { name: 'Close' }));

  await user.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(await screen.findByRole('tab', { name: 'Tickets' })).toBeOnTheScreen();
});

test('sends only the changed fields of an edit', async () => {
  const ticket = buildTicket({ siteId });
  const { app, user } = await renderApp({
    records: { site: [site], ticket: [ticket] },
    route: { name: 'TicketEdit', params: { ticketId: ticket.id } },
  });
  await user.press(await screen.findByRole('radio', { name: 'Critical' }));

  await user.press(screen.getByRole('button', { name: 'Save changes' }));

  await waitFor(() =>
    expect(app.api.mutations.map(({ payload }) => payload)).toEqual([
      { id: ticket.id, severity: 'critical' },
    ]),
  );
});
