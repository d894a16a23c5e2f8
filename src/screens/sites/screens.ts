import type { ScreenTable } from '../../types/routes';
import type { SiteRoutes } from '../../types/routes/sites';
import { SiteDetailScreen } from './SiteDetailScreen';
import { SiteEditorScreen } from './SiteEditorScreen';

export const siteScreens: ScreenTable<SiteRoutes> = {
  SiteDetail: SiteDetailScreen,
  SiteEditor: SiteEditorScreen,
};
