import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { formatDayCount, formatQuantity } from './formatText';

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "35 min", "4 h", "3 days". */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
  if (minuteCount < 60) {
    return formatQuantity(minuteCount, 'min');
  }
  const hourCount = Math.round(durationMs / HOUR_MS);
  return hourCount < 48
    ? formatQuantity(hourCount, 'h')
    : formatDayCount(Math.round(durationMs / DAY_MS));
}

/** "just now", "35 min ago", "3 days ago", and the date after a week. */
export function formatRelativeTime(timestamp: string, nowMs: number): string {
  const elapsedMs = nowMs - Date.parse(timestamp);
  if (elapsedMs < MINUTE_MS) {
    return 'just now';
  }
  return elapsedMs < 7 * DAY_MS
    ? `${formatDuration(elapsedMs)} ago`
    : formatDate(timestamp);
}

/** "16:30", in the device's time zone. */
export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), 'HH:mm');
}

/** "1 Mar 2026", from a timestamp or a `YYYY-MM-DD` date. */
export function formatDate(timestampOrDate: string): string {
  return format(parseISO(timestampOrDate), 'd MMM yyyy');
}

function formatRelativeDay(day: Date, today: Date): string {
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(day, today)] ??
    format(day, isSameYear(day, today) ? 'EEE d MMM' : 'd MMM yyyy')
  );
}

/** "Today", "Tomorrow" or "Wed 4 Mar". Both parameters are `YYYY-MM-DD` dates. */
export function formatDay(date: string, today: string): string {
  return formatRelativeDay(parseISO(date), parseISO(today));
}

/** "Today 16:30" or "Wed 4 Mar 16:30", in the device's time zone. */
export function formatDateTime(timestamp: string, nowMs: number): string {
  const day = formatRelativeDay(parseISO(timestamp), new Date(nowMs));
  return `${day} ${formatTime(timestamp)}`;
}
