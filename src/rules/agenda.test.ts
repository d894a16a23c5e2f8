import { buildTicket, NOW_ISO } from '../../test/factories';
import { buildTask } from '../../test/taskFactories';
import { buildAgenda } from './agenda';

const NOW_MS = Date.parse(NOW_ISO);
const NO_TASKS = { overdue: [], today: [], upcoming: [] };
const siteId = 'site';
const task = buildTask({ siteId, templateId: 'template' });

test('puts a critical ticket before a major one that is due sooner', () => {
  const major = buildTicket({ siteId, severity: 'major', dueAt: NOW_ISO });
  const critical = buildTicket({ siteId, severity: 'critical' });

  expect(buildAgenda([major, critical], NO_TASKS, NOW_MS).upNext?.record).toBe(
    critical,
  );
});

test('puts a task that is due before a minor ticket', () => {
  const minor = buildTicket({ siteId, severity: 'minor' });

  expect(
    buildAgenda([minor], { ...NO_TASKS, today: [task] }, NOW_MS).upNext?.record,
  ).toBe(task);
});

test('puts an overdue minor ticket before a task that is due', () => {
  const minor = buildTicket({
    siteId,
    severity: 'minor',
    dueAt: '2026-03-01T10:00:00Z',
  });

  expect(
    buildAgenda([minor], { ...NO_TASKS, today: [task] }, NOW_MS).upNext?.record,
  ).toBe(minor);
});

test('offers an upcoming task when nothing else remains', () => {
  expect(
    buildAgenda([], { ...NO_TASKS, upcoming: [task] }, NOW_MS).upNext?.record,
  ).toBe(task);
});

test('leaves out resolved tickets', () => {
  const resolved = buildTicket({ siteId, status: 'resolved' });

  expect(buildAgenda([resolved], NO_TASKS, NOW_MS)).toEqual({
    upNext: null,
    tickets: [],
    tasks: [],
  });
});
