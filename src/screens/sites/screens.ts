import type { ScreenTable } from '../../types/routes';
import type { SiteRoutes } from '../../types/routes/sites';

export const siteScreens = {} as ScreenTable<SiteRoutes>;
