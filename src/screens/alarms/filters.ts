import type { Alarm, Severity } from '../../types/records';

export interface AlarmFilters {
  severity: Severity | null;
  isUnacknowledged: boolean;
  siteId: string | null;
}

export const EMPTY_ALARM_FILTERS: AlarmFilters = {
  severity: null,
  isUnacknowledged: false,
  siteId: null,
};

export function matchesAlarmFilters(
  alarm: Alarm,
  { severity, isUnacknowledged, siteId }: AlarmFilters,
): boolean {
  return (
    (severity === null || alarm.severity === severity) &&
    (!isUnacknowledged || alarm.acknowledgedBy === null) &&
    (siteId === null || alarm.siteId === siteId)
  );
}
