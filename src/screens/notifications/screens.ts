import type { ScreenTable } from '../../types/routes';
import type { NotificationRoutes } from '../../types/routes/notifications';
import { NotificationListScreen } from './NotificationListScreen';

export const notificationScreens: ScreenTable<NotificationRoutes> = {
  Notifications: NotificationListScreen,
};
