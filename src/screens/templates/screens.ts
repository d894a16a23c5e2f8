import type { ScreenTable } from '../../types/routes';
import type { TemplateRoutes } from '../../types/routes/templates';

export const templateScreens = {} as ScreenTable<TemplateRoutes>;
