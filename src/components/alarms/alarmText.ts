import type { Alarm } from '../../types/records';
import { formatRelativeTime } from '../../utils/formatTime';

/** A monitoring system may send only a code. */
export function getAlarmTitle(alarm: Pick<Alarm, 'message' | 'code'>): string {
  return alarm.message || alarm.code;
}

/** "35 min ago · 3 times", or "cleared 2 h ago". */
export function formatAlarmTiming(alarm: Alarm, nowMs: number): string {
  const time =
    alarm.clearedAt === null
      ? formatRelativeTime(alarm.raisedAt, nowMs)
      : `cleared ${formatRelativeTime(alarm.clearedAt, nowMs)}`;
  return alarm.occurrenceCount > 1
    ? `${time} · ${alarm.occurrenceCount} times`
    : time;
}
