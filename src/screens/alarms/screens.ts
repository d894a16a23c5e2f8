import type { ScreenTable } from '../../types/routes';
import type { AlarmRoutes } from '../../types/routes/alarms';
import { AlarmCreateScreen } from './AlarmCreateScreen';
import { AlarmDetailScreen } from './AlarmDetailScreen';
import { AlarmListScreen } from './AlarmListScreen';

export const alarmScreens: ScreenTable<AlarmRoutes> = {
  AlarmList: AlarmListScreen,
  AlarmDetail: AlarmDetailScreen,
  AlarmCreate: AlarmCreateScreen,
};
