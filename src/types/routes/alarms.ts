import type { AlarmKey } from '../alarms';
import type { Alarm, Severity } from '../records';

export type AlarmRoutes = {
  AlarmList: { severity?: Severity };
  AlarmDetail: {
    alarmId: string;
    /** Finds the alarm that a manual one was merged into. */
    alarmKey?: AlarmKey;
    /** Shown if the replica, which keeps cleared alarms for two days, lacks `alarmId`. */
    clearedAlarm?: Alarm;
  };
  AlarmCreate: { siteId?: string };
};
