import type { ScreenTable } from '../../types/routes';
import type { SyncRoutes } from '../../types/routes/sync';

export const syncScreens = {} as ScreenTable<SyncRoutes>;
