import type { FuelFill } from '../fuel';

/** Set by the draft of a rejection, so that resuming it opens the sheet again. */
type ReviewParams = { isRejecting?: boolean };

export type FuelRoutes = {
  FuelFillCreate: { siteId?: string };
  /** `archivedFill` is given for a fill from the online history that has left the replica. */
  FuelFillDetail: { fillId: string; archivedFill?: FuelFill } & ReviewParams;
  FuelFillHistory: { siteId: string };
  ReadingCreate: { siteId?: string };
  ReadingDetail: { readingId: string } & ReviewParams;
  ValidationQueue: undefined;
  FuelAuditDetail: { auditId: string };
  RefuelSoon: undefined;
  FuelLosses: undefined;
  TechnicianDeliveries: { userId: string };
};
