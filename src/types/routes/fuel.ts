export type FuelRoutes = {
  FuelFillCreate: { siteId?: string };
  FuelFillDetail: { fillId: string };
  FuelFillHistory: { siteId: string };
  /** A fill that has left the replica: the first of its site's history after `newerFillId`. */
  ArchivedFuelFill: { siteId: string; newerFillId?: string };
  ReadingCreate: { siteId?: string };
  ReadingDetail: { readingId: string };
  ValidationQueue: undefined;
  FuelAuditDetail: { auditId: string };
  RefuelSoon: undefined;
  FuelLosses: undefined;
  TechnicianDeliveries: { userId: string };
};
