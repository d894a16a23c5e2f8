import type { ScreenTable } from '../../types/routes';
import type { PhotoRoutes } from '../../types/routes/photos';

export const photoScreens = {} as ScreenTable<PhotoRoutes>;
