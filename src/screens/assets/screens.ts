import type { ScreenTable } from '../../types/routes';
import type { AssetRoutes } from '../../types/routes/assets';

export const assetScreens = {} as ScreenTable<AssetRoutes>;
