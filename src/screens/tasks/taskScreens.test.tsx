import { act, screen } from '@testing-library/react-native';
import {
  buildSite,
  buildUser,
  NOW_ISO,
  TECHNICIAN,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import {
  buildChecklistItem,
  buildTask,
  buildTaskScenario,
  buildTemplate,
} from '../../../test/taskFactories';

const TASKS_TAB = { name: 'Tabs', params: { screen: 'Tasks' } };
const OTHER_TECHNICIAN = buildUser({ name: 'Tunde Okafor' });

beforeEach(() => {
  jest.useFakeTimers();
});

function getDetailRoute(taskId: string) {
  return { name: 'TaskDetail', params: { taskId } };
}

test("a technician's list counts only their own tasks", async () => {
  const { site, template, task, records } = buildTaskScenario();
  const otherTask = buildTask({
    siteId: site.id,
    templateId: template.id,
    assigneeId: OTHER_TECHNICIAN.id,
  });

  await renderApp({
    user: TECHNICIAN,
    records: { ...records, scheduledTask: [task, otherTask] },
    route: TASKS_TAB,
  });

  expect(await screen.findByRole('tab', { name: 'Today 1' })).toBeSelected();
  expect(screen.queryByRole('button', { name: 'Schedule' })).toBeNull();
});

test('the list counts the failed checks of a done task', async () => {
  const { template, task, records } = buildTaskScenario([
    buildChecklistItem({ id: 'belts' }),
    buildChecklistItem({ id: 'oil' }),
  ]);
  const doneTask = {
    ...task,
    status: 'done',
    endedAt: NOW_ISO,
    templateVersionId: template.versionId,
    answers: { belts: false, oil: true },
  } as const;

  await renderApp({
    records: { ...records, scheduledTask: [doneTask] },
    route: {
      name: 'Tabs',
      params: { screen: 'Tasks', params: { view: 'done' } },
    },
  });

  expect(await screen.findByText('1 check failed')).toBeOnTheScreen();
});

test("a technician cannot start a colleague's task", async () => {
  const { task, records } = buildTaskScenario(undefined, {
    assigneeId: OTHER_TECHNICIAN.id,
  });

  await renderApp({
    user: TECHNICIAN,
    records,
    route: getDetailRoute(task.id),
  });

  expect(
    await screen.findByRole('button', { name: 'Directions' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

test("a supervisor confirms before starting a technician's task", async () => {
  const { task, records } = buildTaskScenario();
  const { user } = await renderApp({ records, route: getDetailRoute(task.id) });
  await user.press(await screen.findByRole('button', { name: 'Start' }));
  await screen.findByText('Do this task yourself?');

  await user.press(screen.getByRole('button', { name: 'Start task' }));

  expect(await screen.findByText('0 of 1 answered')).toBeOnTheScreen();
});

test("scheduling a region gives each task to its site's technician", async () => {
  const { site, template, records } = buildTaskScenario();
  const otherSite = buildSite({ code: 'TWR-0200', technicianId: null });
  const { app, user } = await renderApp({
    records: { ...records, site: [site, otherSite], scheduledTask: [] },
    route: { name: 'TaskSchedule', params: { templateId: template.id } },
  });
  await user.press(
    await screen.findByRole('button', { name: 'Add a whole region' }),
  );
  await user.press(screen.getByRole('radio', { name: /Lagos/ }));

  await user.press(screen.getByRole('button', { name: 'Schedule 2 tasks' }));
  await screen.findByText('2 tasks scheduled');
  await act(() => app.sync());

  const assigneeIds = app.api
    .listRecords('scheduledTask')
    .map(task => [task.siteId, task.assigneeId]);
  expect(Object.fromEntries(assigneeIds)).toEqual({
    [site.id]: TECHNICIAN.id,
    [otherSite.id]: null,
  });
});

test('choosing a checklist that audits use selects the audit type', async () => {
  const { records } = buildTaskScenario(undefined, { type: 'audit' });
  const { user } = await renderApp({
    records,
    route: { name: 'TaskSchedule', params: {} },
  });
  await user.press(await screen.findByRole('button', { name: 'Checklist' }));

  await user.press(screen.getByRole('radio', { name: /Generator service/ }));

  expect(await screen.findByRole('radio', { name: 'Audit' })).toBeChecked();
});

test('replacing an audit checklist with another selects maintenance again', async () => {
  const { records } = buildTaskScenario();
  const auditTemplate = buildTemplate({ name: 'Site audit' });
  const { user } = await renderApp({
    records: {
      ...records,
      checklistTemplate: [...records.checklistTemplate, auditTemplate],
    },
    route: { name: 'TaskSchedule', params: { templateId: auditTemplate.id } },
  });
  await user.press(await screen.findByRole('button', { name: 'Checklist' }));

  await user.press(screen.getByRole('radio', { name: /Generator service/ }));

  expect(
    await screen.findByRole('radio', { name: 'Preventive maintenance' }),
  ).toBeChecked();
});

test('a missed task given to the same technician is due today', async () => {
  const { task, records } = buildTaskScenario(undefined, {
    status: 'missed',
    dueOn: '2026-02-20',
    endedAt: NOW_ISO,
  });
  const { user } = await renderApp({ records, route: getDetailRoute(task.id) });
  await user.press(await screen.findByRole('button', { name: 'Reassign' }));

  await user.press(screen.getByRole('radio', { name: /Musa Bello/ }));

  expect(await screen.findByText('Today')).toBeOnTheScreen();
});

test('reassigning a missed task makes it due today', async () => {
  const { task, records } = buildTaskScenario(undefined, {
    status: 'missed',
    dueOn: '2026-02-20',
    endedAt: NOW_ISO,
  });
  const { app, user } = await renderApp({
    records: { ...records, user: [OTHER_TECHNICIAN] },
    route: getDetailRoute(task.id),
  });
  await user.press(await screen.findByRole('button', { name: 'Reassign' }));

  await user.press(screen.getByRole('radio', { name: /Tunde Okafor/ }));
  await screen.findByText('Assigned to Tunde Okafor');
  await act(() => app.sync());

  expect(app.api.getRecord('scheduledTask', task.id)).toMatchObject({
    status: 'scheduled',
    dueOn: '2026-03-02',
    assigneeId: OTHER_TECHNICIAN.id,
  });
});

test('rescheduling changes the repeat interval', async () => {
  const { task, records } = buildTaskScenario();
  const { user } = await renderApp({ records, route: getDetailRoute(task.id) });
  await user.press(await screen.findByRole('button', { name: 'More actions' }));
  await user.press(screen.getByRole('button', { name: 'Reschedule' }));
  await user.clear(await screen.findByLabelText('Repeat every'));
  await user.type(screen.getByLabelText('Repeat every'), '90');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Every 90 days')).toBeOnTheScreen();
});

test('a supervisor cancels a task after confirming', async () => {
  const { task, records } = buildTaskScenario();
  const { user } = await renderApp({ records, route: getDetailRoute(task.id) });
  await user.press(await screen.findByRole('button', { name: 'More actions' }));
  await user.press(screen.getByRole('button', { name: 'Cancel task' }));
  await screen.findByText('Cancel this task?');

  await user.press(screen.getByRole('button', { name: 'Cancel task' }));

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test("a site's older task opens from the server's history", async () => {
  const { site, task, records } = buildTaskScenario(undefined, {
    status: 'cancelled',
    dueOn: '2025-06-02',
    endedAt: '2025-06-01T10:00:00Z',
  });
  const { app, user } = await renderApp({
    records: { ...records, scheduledTask: [] },
    route: { name: 'SiteDetail', params: { siteId: site.id, tab: 'tasks' } },
  });
  app.api.addRoute(`GET /sites/${site.id}/tasks`, () => ({
    body: { tasks: [task], submissions: [], photos: [], hasMore: false },
  }));
  await user.press(
    await screen.findByRole('button', { name: 'Show older tasks' }),
  );

  await user.press(await screen.findByText('Generator service'));

  expect(await screen.findByText('2 Jun 2025')).toBeOnTheScreen();
});
