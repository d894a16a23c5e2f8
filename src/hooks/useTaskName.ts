import { TASK_TYPE_LABELS } from '../rules/tasks';
import type { ScheduledTask } from '../types/tasks';
import { useRecord } from './useRecords';

/** A task is named after its checklist. */
export function useTaskName(task: ScheduledTask): string {
  const template = useRecord('checklistTemplate', task.templateId);
  return template?.name ?? TASK_TYPE_LABELS[task.type];
}
