import { v5 } from 'uuid';
import type { User } from '../types/records';
import type { ScheduledTask, TaskState, TaskType } from '../types/tasks';
import { addDaysToDate, countDaysBetween } from './calendar';

export const MAX_REPEAT_DAYS = 3650;
/** An unstarted task is missed from 00:00 site time on `dueOn + MISSED_DELAY_DAYS`. */
const MISSED_DELAY_DAYS = 3;

export const TASK_TYPE_LABELS: Record<TaskType, string> = {
  pm: 'Preventive maintenance',
  audit: 'Audit',
};

/** `today` is the site's date. It decides `missed` even before the server's job has run. */
export function getTaskState(
  { status, dueOn }: Pick<ScheduledTask, 'status' | 'dueOn'>,
  today: string,
): TaskState {
  if (status !== 'scheduled' && status !== 'in_progress') {
    return status;
  }
  if (dueOn >= today) {
    return dueOn === today ? 'today' : 'upcoming';
  }
  return status === 'scheduled' &&
    countDaysBetween(dueOn, today) >= MISSED_DELAY_DAYS
    ? 'missed'
    : 'overdue';
}

/** A missed task is not final: it can still be rescheduled or done late. */
export function isTaskFinal({ status }: ScheduledTask): boolean {
  return status === 'done' || status === 'cancelled';
}

export function canStartTask(task: ScheduledTask, user: User): boolean {
  return (
    !isTaskFinal(task) &&
    (user.role === 'supervisor' || task.assigneeId === user.id)
  );
}

/** The server derives the same id, so both sides create one successor between them. */
export function getNextOccurrence({
  seriesId,
  dueOn,
  repeatDays,
}: Pick<ScheduledTask, 'seriesId' | 'dueOn' | 'repeatDays'>): Pick<
  ScheduledTask,
  'id' | 'dueOn'
> | null {
  if (repeatDays === 0) {
    return null;
  }
  const nextDueOn = addDaysToDate(dueOn, repeatDays);
  return { id: v5(nextDueOn, seriesId), dueOn: nextDueOn };
}
