import { buildTicket } from '../../test/factories';
import { buildTask } from '../../test/taskFactories';
import { buildWorkload, type Workload } from './workload';

const TODAY = '2026-03-02';

function buildTasks(...dueDates: string[]) {
  return dueDates.map(dueOn =>
    buildTask({ siteId: 'site', templateId: 'template', dueOn }),
  );
}

function countDailyJobs({ days }: Workload) {
  return days.map(day => day.jobs.length);
}

test('overdue work counts towards today', () => {
  const ticket = buildTicket({ siteId: 'site', dueAt: '2026-02-20T10:00:00Z' });

  const workload = buildWorkload(
    [ticket],
    buildTasks('2026-03-01'),
    TODAY,
    'UTC',
  );

  expect(countDailyJobs(workload)).toEqual([2, 0, 0, 0, 0, 0, 0]);
});

test('work due after the seventh day is omitted', () => {
  const workload = buildWorkload(
    [],
    buildTasks('2026-03-08', '2026-03-09'),
    TODAY,
    'UTC',
  );

  expect(countDailyJobs(workload)).toEqual([0, 0, 0, 0, 0, 0, 1]);
  expect(workload.taskCount).toBe(1);
});

test('a ticket falls on its due date in the given time zone', () => {
  const ticket = buildTicket({ siteId: 'site', dueAt: '2026-03-02T16:00:00Z' });

  const workload = buildWorkload([ticket], [], TODAY, 'Asia/Jayapura');

  expect(countDailyJobs(workload)).toEqual([0, 1, 0, 0, 0, 0, 0]);
});

test.each([
  [5, false],
  [6, true],
])('with %i jobs on one day, isOverloaded is %s', (jobCount, expected) => {
  const tasks = buildTasks(...Array(jobCount).fill('2026-03-04'));

  expect(buildWorkload([], tasks, TODAY, 'UTC').isOverloaded).toBe(expected);
});
