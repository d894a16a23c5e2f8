import type { Photo } from '../records';

export type PhotoRoutes = {
  PhotoViewer: {
    photoIds: string[];
    initialIndex: number;
    /** The records of photos that have left the replica. */
    archivedPhotos?: Photo[];
  };
};
