import type { ScreenTable } from '../../types/routes';
import type { AlarmRoutes } from '../../types/routes/alarms';

export const alarmScreens = {} as ScreenTable<AlarmRoutes>;
