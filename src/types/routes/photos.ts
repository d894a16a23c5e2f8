export type PhotoRoutes = {
  PhotoViewer: { photoIds: string[]; initialIndex: number };
};
