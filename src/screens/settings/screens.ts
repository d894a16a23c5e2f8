import type { ScreenTable } from '../../types/routes';
import type { SettingsRoutes } from '../../types/routes/settings';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: SettingsScreen,
};
