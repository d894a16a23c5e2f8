import type { ScheduledTask } from '../../types/tasks';

type TaskPlan = Pick<
  ScheduledTask,
  | 'id'
  | 'siteId'
  | 'type'
  | 'templateId'
  | 'assigneeId'
  | 'dueOn'
  | 'repeatDays'
  | 'seriesId'
>;

export const UNSTARTED_FIELDS = {
  status: 'scheduled',
  endedAt: null,
  templateVersionId: null,
  startedBy: null,
  startedAt: null,
  startLat: null,
  startLng: null,
  startDistanceM: null,
} as const;

export function buildScheduledTask(
  plan: TaskPlan,
  createdAt: string,
): ScheduledTask {
  return {
    ...plan,
    ...UNSTARTED_FIELDS,
    createdAt,
    successorId: null,
    submittedBy: null,
    submittedAt: null,
    answers: {},
    photoIds: [],
  };
}
