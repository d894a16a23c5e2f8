import type { Alarm, Severity } from '../records';

export type AlarmRoutes = {
  AlarmList: { severity?: Severity };
  /** `clearedAlarm` is shown if the replica, which keeps cleared alarms for two days, lacks `alarmId`. */
  AlarmDetail: { alarmId: string; clearedAlarm?: Alarm };
  AlarmCreate: { siteId?: string };
};
