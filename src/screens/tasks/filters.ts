import type { TaskViews } from '../../redux/tasks/selectors';
import type { ScheduledTask, TaskType, TaskView } from '../../types/tasks';

export const UNASSIGNED_FILTER = 'unassigned';

export interface TaskFilters {
  type: TaskType | null;
  siteId: string | null;
  /** A user id or UNASSIGNED_FILTER. */
  assigneeId: string | null;
}

export const EMPTY_TASK_FILTERS: TaskFilters = {
  type: null,
  siteId: null,
  assigneeId: null,
};

export function matchesTaskFilters(
  task: ScheduledTask,
  { type, siteId, assigneeId }: TaskFilters,
): boolean {
  return (
    (type === null || task.type === type) &&
    (siteId === null || task.siteId === siteId) &&
    (assigneeId === null ||
      (task.assigneeId ?? UNASSIGNED_FILTER) === assigneeId)
  );
}

/** The most urgent view that has a task. */
export function getDefaultView(views: TaskViews): TaskView {
  const openViews = ['overdue', 'today', 'upcoming'] as const;
  return openViews.find(view => views[view].length > 0) ?? 'today';
}
