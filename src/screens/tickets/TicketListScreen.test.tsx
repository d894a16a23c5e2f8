import { screen, waitFor } from '@testing-library/react-native';
import {
  buildSite,
  buildTicket,
  buildTicketUpdate,
  NOW_ISO,
  TECHNICIAN,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

const site = buildSite({ technicianId: TECHNICIAN.id });
const siteId = site.id;

function buildListRoute(params?: object) {
  return { name: 'Tabs', params: { screen: 'Tickets', params } };
}

test('opens on the tickets assigned to a technician', async () => {
  const ticket = [
    buildTicket({
      siteId,
      title: 'Rectifier faulty',
      assigneeId: TECHNICIAN.id,
    }),
    buildTicket({ siteId, title: 'Door open' }),
  ];
  await renderApp({
    user: TECHNICIAN,
    records: { site: [site], ticket },
    route: buildListRoute(),
  });

  expect(await screen.findByText('Rectifier faulty')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Mine 1' })).toBeSelected();
  expect(screen.queryByText('Door open')).toBeNull();
});

test('applies the overdue filter from its route', async () => {
  const ticket = [
    buildTicket({ siteId, dueAt: '2026-03-02T09:25:00Z' }),
    buildTicket({ siteId, title: 'Door open' }),
  ];
  await renderApp({
    records: { site: [site], ticket },
    route: buildListRoute({ isOverdue: true }),
  });

  expect(await screen.findByText('35 min overdue')).toBeOnTheScreen();
  expect(screen.queryByText('Door open')).toBeNull();
});

test('assigns a ticket from its card', async () => {
  const ticket = buildTicket({ siteId, title: 'Door open' });
  const { app, user } = await renderApp({
    records: { site: [site], ticket: [ticket] },
    route: buildListRoute(),
  });

  await user.press(
    await screen.findByRole('button', { name: 'Assign Door open' }),
  );
  await user.press(await screen.findByRole('radio', { name: /Musa/ }));

  expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.api.getRecord('ticket', ticket.id)?.assigneeId).toBe(
      TECHNICIAN.id,
    ),
  );
});

test('cancels only the never-started tickets whose alarm has cleared', async () => {
  const cleared = buildTicket({ siteId, alarmClearedAt: NOW_ISO });
  const reassigned = buildTicket({
    siteId,
    alarmClearedAt: NOW_ISO,
    assigneeId: TECHNICIAN.id,
  });
  const start = buildTicketUpdate({
    siteId,
    ticketId: reassigned.id,
    kind: 'started',
    statusTo: 'in_progress',
  });
  const { app, user } = await renderApp({
    records: {
      site: [site],
      ticket: [cleared, reassigned, buildTicket({ siteId })],
      ticketUpdate: [start],
    },
    route: buildListRoute(),
  });

  await user.press(await screen.findByText(/Cancel 1 ticket whose alarm/));
  await user.press(
    await screen.findByRole('button', { name: 'Cancel 1 ticket' }),
  );

  expect(
    await screen.findByRole('tab', { name: 'Closed 1' }),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.api.getRecord('ticket', cleared.id)?.status).toBe('cancelled'),
  );
});
