import type { ScreenTable } from '../../types/routes';
import type { SiteRoutes } from '../../types/routes/sites';
import { SiteDetailScreen } from './SiteDetailScreen';

export const siteScreens = {
  SiteDetail: SiteDetailScreen,
} as ScreenTable<SiteRoutes>;
