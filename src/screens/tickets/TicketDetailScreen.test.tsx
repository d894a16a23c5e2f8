import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildSite,
  buildTicket,
  buildTicketUpdate,
  SUPERVISOR,
  TECHNICIAN,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import type { Ticket, TicketUpdate } from '../../types/records';

jest.useFakeTimers();

const site = buildSite({ technicianId: TECHNICIAN.id });
const siteId = site.id;

function renderTicket(
  ticket: Ticket,
  viewer = SUPERVISOR,
  ticketUpdate: TicketUpdate[] = [],
) {
  return renderApp({
    user: viewer,
    records: { site: [site], ticket: [ticket], ticketUpdate },
    route: { name: 'TicketDetail', params: { ticketId: ticket.id } },
  });
}

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

test('shows who made an update and how far from the site', async () => {
  const ticket = buildTicket({ siteId });
  const update = buildTicketUpdate({
    siteId,
    ticketId: ticket.id,
    lat: site.lat + 0.018,
    lng: site.lng,
  });
  await renderTicket(ticket, SUPERVISOR, [update]);

  expect(
    await screen.findByText(/^Musa · .* · 2(\.0)? km from site$/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Recorded away from the site')).toBeOnTheScreen();
});

test('marks a start made offline as waiting to sync', async () => {
  const { app, user } = await renderTicket(
    buildTicket({ siteId, assigneeId: TECHNICIAN.id }),
    TECHNICIAN,
  );
  await act(() => app.setOnline(false));

  await user.press(await findButton('Start work'));

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
});

test('asks for a photo before resolving a critical ticket without one', async () => {
  const ticket = buildTicket({
    siteId,
    severity: 'critical',
    status: 'in_progress',
    assigneeId: TECHNICIAN.id,
  });
  const { app, user } = await renderTicket(ticket, TECHNICIAN);
  await user.press(await findButton('Resolve'));
  await user.paste(
    await screen.findByLabelText('Work done'),
    'Replaced the battery',
  );

  await user.press(await findButton('Mark as resolved'));

  expect(
    await screen.findByText('Add a photo before you leave?'),
  ).toBeOnTheScreen();
  expect(app.api.mutations).toEqual([]);
});

test('refuses an update with neither text nor photo', async () => {
  const { user } = await renderTicket(buildTicket({ siteId }));
  await user.press(await findButton('Add update'));

  await user.press(await findButton('Save update'));

  expect(
    await screen.findByText('Write an update or add a photo'),
  ).toBeOnTheScreen();
});

test('reopens a resolved ticket without a position', async () => {
  const { app, user } = await renderTicket(
    buildTicket({ siteId, status: 'resolved', assigneeId: TECHNICIAN.id }),
  );
  app.services.location.result = { status: 'denied' };
  await user.press(await findButton('Reopen'));

  await user.press(await findButton('Reopen ticket'));

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});

test('cancels a ticket with a reason', async () => {
  const { user } = await renderTicket(buildTicket({ siteId }));
  await user.press(await findButton('More actions'));
  await user.press(await findButton('Cancel ticket'));
  await user.paste(await screen.findByLabelText('Reason'), 'Raised twice');

  await user.press(await findButton('Cancel ticket'));

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(await screen.findByText('Raised twice')).toBeOnTheScreen();
});

test("deletes a supervisor's own untouched ticket", async () => {
  const { app, user } = await renderTicket(buildTicket({ siteId }));
  await user.press(await findButton('More actions'));
  await user.press(await findButton('Delete ticket'));

  await user.press(await findButton('Delete'));

  await waitFor(() => expect(app.api.listRecords('ticket')).toEqual([]));
});

test('says so when the ticket is removed while open', async () => {
  const ticket = buildTicket({ siteId });
  const { app } = await renderTicket(ticket);
  await findButton('Assign');

  app.api.remove('ticket', ticket.id);
  await act(() => app.sync());

  expect(
    await screen.findByText('This ticket is no longer available'),
  ).toBeOnTheScreen();
});
