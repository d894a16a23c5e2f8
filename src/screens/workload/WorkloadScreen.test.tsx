import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTicket, buildUser, TECHNICIAN } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { buildTask, buildTaskScenario } from '../../../test/taskFactories';

const route = { name: 'Workload' };

beforeEach(() => {
  jest.useFakeTimers();
});

test('a technician with six jobs on one day is marked overloaded', async () => {
  const { site, template, records } = buildTaskScenario();
  const scheduledTask = Array.from({ length: 6 }, () =>
    buildTask({
      siteId: site.id,
      templateId: template.id,
      dueOn: '2026-03-01',
    }),
  );

  await renderApp({ records: { ...records, scheduledTask }, route });

  expect(await screen.findByText('Overloaded')).toBeOnTheScreen();
  expect(screen.getByText('0 tickets · 6 tasks · 6 overdue')).toBeOnTheScreen();
});

test("pressing a day shows that day's jobs", async () => {
  const { site, records } = buildTaskScenario();
  const ticket = buildTicket({
    siteId: site.id,
    assigneeId: TECHNICIAN.id,
    title: 'Door sensor loose',
    dueAt: '2026-03-03T10:00:00Z',
  });
  const { user } = await renderApp({
    records: { ...records, ticket: [ticket] },
    route,
  });

  await user.press(
    await screen.findByRole('button', {
      name: `${TECHNICIAN.name}, Tomorrow: 1 job`,
    }),
  );

  expect(await screen.findByText('Door sensor loose')).toBeOnTheScreen();
  expect(screen.queryByText('Generator service')).toBeNull();
});

test('unassigned work is assigned offline', async () => {
  const { records } = buildTaskScenario(undefined, { assigneeId: null });
  const { app, user } = await renderApp({ records, route });
  await act(() => app.setOnline(false));

  await user.press(
    await screen.findByRole('button', { name: '1 task has no technician' }),
  );
  await user.press(
    await screen.findByRole('button', { name: 'Assign Generator service' }),
  );
  await user.press(
    await screen.findByRole('radio', { name: new RegExp(TECHNICIAN.name) }),
  );

  expect(
    await screen.findByText('Everything has a technician'),
  ).toBeOnTheScreen();
});

test('a team of 120 is searched by name', async () => {
  const team = Array.from({ length: 118 }, () => buildUser());
  await renderApp({
    records: { user: [...team, buildUser({ name: 'Zainab Sule' })] },
    route,
  });
  expect(
    await screen.findByText('2–8 March · 120 technicians'),
  ).toBeOnTheScreen();

  fireEvent.changeText(screen.getByRole('searchbox'), 'zainab');

  expect(await screen.findByText('Zainab Sule')).toBeOnTheScreen();
  expect(screen.queryByText(TECHNICIAN.name)).toBeNull();
});
