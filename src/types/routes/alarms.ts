import type { components } from '../../api/schema';

export type AlarmRoutes = {
  AlarmList: { severity?: components['schemas']['AlarmRecord']['severity'] };
  AlarmDetail: { alarmId: string };
  AlarmCreate: { siteId?: string };
};
