export type TaskListParams =
  { view?: 'overdue' | 'today' | 'upcoming' | 'done' } | undefined;

export type TaskRoutes = {
  TaskDetail: { taskId: string };
  TaskSchedule: { siteId?: string; templateId?: string };
  ChecklistRun: { taskId: string };
};
