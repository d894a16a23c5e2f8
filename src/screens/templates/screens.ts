import { restrictScreen } from '../../components/restrictScreen';
import type { ScreenTable } from '../../types/routes';
import type { TemplateRoutes } from '../../types/routes/templates';
import { TemplateEditorScreen } from './TemplateEditorScreen';
import { TemplateListScreen } from './TemplateListScreen';

export const templateScreens: ScreenTable<TemplateRoutes> = {
  TemplateList: restrictScreen(TemplateListScreen, 'supervisors'),
  TemplateEditor: restrictScreen(TemplateEditorScreen, 'supervisors'),
};
