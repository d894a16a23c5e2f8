/** Times are epoch milliseconds. Local times are those of Lagos, which has no daylight saving. */
export const TIME_ZONE = 'Africa/Lagos';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const UTC_OFFSET_MS = HOUR_MS;

export function getLocalHour(time: number): number {
  return ((time + UTC_OFFSET_MS) % DAY_MS) / HOUR_MS;
}

/** Returns the time of the local `hour`, `dayOffset` days after the day of `time`. */
export function getLocalTime(
  time: number,
  dayOffset: number,
  hour: number,
): number {
  return Math.round(
    time + dayOffset * DAY_MS + (hour - getLocalHour(time)) * HOUR_MS,
  );
}

export function formatTimestamp(time: number): string {
  return new Date(time).toISOString();
}

export function formatLocalDate(time: number): string {
  return formatTimestamp(time + UTC_OFFSET_MS).slice(0, 10);
}
