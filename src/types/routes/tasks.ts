import type { TaskView } from '../tasks';

export type TaskListParams = { view?: TaskView } | undefined;

export type TaskRoutes = {
  TaskDetail: { taskId: string };
  /** A task that has left the replica, from the page of its site's history at `offset`. */
  ArchivedTask: { taskId: string; siteId: string; offset: number };
  TaskSchedule: { siteId?: string; templateId?: string };
  TaskReschedule: { taskId: string };
  /** Opened by `useStartTask`. `versionId` is the checklist version that the start named. */
  ChecklistRun: { taskId: string; versionId: string };
};
