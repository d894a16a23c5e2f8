import type { ScreenTable } from '../../types/routes';
import type { SettingsRoutes } from '../../types/routes/settings';

export const settingsScreens = {} as ScreenTable<SettingsRoutes>;
