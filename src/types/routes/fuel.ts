export type FuelRoutes = {
  FuelFillCreate: { siteId?: string };
  FuelFillDetail: { fillId: string };
  ReadingCreate: { siteId?: string };
  ReadingDetail: { readingId: string };
  ValidationQueue: undefined;
  RefuelSoon: undefined;
  FuelLosses: undefined;
};
