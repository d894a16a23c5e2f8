import type { ScreenTable } from '../../types/routes';
import type { NotificationRoutes } from '../../types/routes/notifications';

export const notificationScreens = {} as ScreenTable<NotificationRoutes>;
