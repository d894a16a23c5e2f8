import type { ScreenTable } from '../../types/routes';
import type { TaskRoutes } from '../../types/routes/tasks';

export const taskScreens = {} as ScreenTable<TaskRoutes>;
