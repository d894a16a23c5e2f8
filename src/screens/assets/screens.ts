import { restrictScreen } from '../../components/restrictScreen';
import type { ScreenTable } from '../../types/routes';
import type { AssetRoutes } from '../../types/routes/assets';
import { AssetDetailScreen } from './AssetDetailScreen';
import { AssetEditorScreen } from './AssetEditorScreen';
import { AssetListScreen } from './AssetListScreen';

export const assetScreens: ScreenTable<AssetRoutes> = {
  AssetList: AssetListScreen,
  AssetDetail: AssetDetailScreen,
  AssetEditor: restrictScreen(AssetEditorScreen, 'supervisors'),
};
