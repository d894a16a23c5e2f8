import type { ScreenTable } from '../../types/routes';
import type { PhotoRoutes } from '../../types/routes/photos';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export const photoScreens: ScreenTable<PhotoRoutes> = {
  PhotoViewer: PhotoViewerScreen,
};
