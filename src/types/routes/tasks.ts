import type { ScheduledTask, TaskSubmission, TaskView } from '../tasks';

export type TaskListParams = { view?: TaskView } | undefined;

/** A task that has left the replica, as its site's history returned it. */
export type ArchivedTask = {
  task: ScheduledTask;
  submissions: TaskSubmission[];
};

export type TaskRoutes = {
  TaskDetail: { taskId: string };
  ArchivedTask: ArchivedTask;
  TaskSchedule: { siteId?: string; templateId?: string };
  TaskReschedule: { taskId: string };
  /** Opened by `useStartTask`. `versionId` is the checklist version that the start named. */
  ChecklistRun: { taskId: string; versionId: string };
};
