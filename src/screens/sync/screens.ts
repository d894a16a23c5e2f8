import type { ScreenTable } from '../../types/routes';
import type { SyncRoutes } from '../../types/routes/sync';
import { DraftListScreen } from './DraftListScreen';
import { SyncItemScreen } from './SyncItemScreen';
import { SyncQueueScreen } from './SyncQueueScreen';

export const syncScreens: ScreenTable<SyncRoutes> = {
  SyncQueue: SyncQueueScreen,
  SyncItem: SyncItemScreen,
  Drafts: DraftListScreen,
};
