import type { TaskView } from '../tasks';

export type TaskListParams = { view?: TaskView } | undefined;

export type TaskRoutes = {
  TaskDetail: { taskId: string };
  /** A task that has left the replica, from the page of its site's history after `cursor`. */
  ArchivedTask: { taskId: string; siteId: string; cursor?: string };
  TaskSchedule: { siteId?: string; templateId?: string };
  TaskReschedule: { taskId: string };
  /** Opened by `useStartTask`. `versionId` is the checklist version that the start named. */
  ChecklistRun: { taskId: string; versionId: string };
};
