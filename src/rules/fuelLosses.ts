import type { FuelAudit, FuelFill, FuelLoss } from '../types/fuel';
import { groupBy, sortNewestFirst, sumBy } from '../utils/arrays';

export const LOSS_PERIOD_DAYS = 30;

export interface SiteLosses {
  siteId: string;
  suddenLitres: number;
  shortDeliveryLitres: number;
  auditLitres: number;
  unexplainedLitres: number;
}

export interface TechnicianDeliveries {
  userId: string;
  /** The fills that a tank sensor measured, newest first. */
  fills: FuelFill[];
  shortFillCount: number;
  recordedLitres: number;
  measuredLitres: number;
}

export function isShortDelivery(fill: FuelFill): boolean {
  return fill.flags.some(flag => flag.code === 'sensor_mismatch');
}

/** Recorded minus measured, in the whole litres that screens show; 0 without a measurement. */
export function getShortfallLitres(fill: FuelFill): number {
  return (
    Math.round(fill.litres) - Math.round(fill.measuredLitres ?? fill.litres)
  );
}

function getFindingLitres(audit: FuelAudit): number {
  const result = audit.ledger?.result;
  return result?.isFinding ? result.unexplainedLitres : 0;
}

/** The sites with unexplained fuel, largest amount first. */
export function summariseLossesBySite(
  losses: readonly FuelLoss[],
  fills: readonly FuelFill[],
  audits: readonly FuelAudit[],
): SiteLosses[] {
  const getSiteId = (record: { siteId: string }) => record.siteId;
  const lossesBySite = groupBy(losses, getSiteId);
  const shortFillsBySite = groupBy(
    // As in an audit's ledger, a rejected fill's litres are not counted as delivered.
    fills.filter(
      fill => isShortDelivery(fill) && fill.validation !== 'rejected',
    ),
    getSiteId,
  );
  const auditsBySite = groupBy(audits, getSiteId);

  function summariseSite(siteId: string): SiteLosses {
    const suddenLitres = sumBy(
      lossesBySite.get(siteId) ?? [],
      loss => loss.litres,
    );
    const shortDeliveryLitres = sumBy(
      shortFillsBySite.get(siteId) ?? [],
      getShortfallLitres,
    );
    const auditLitres = sumBy(auditsBySite.get(siteId) ?? [], getFindingLitres);
    return {
      siteId,
      suddenLitres,
      shortDeliveryLitres,
      auditLitres,
      // An audit's balance includes the litres that the sensor reported, so they are not added.
      unexplainedLitres: Math.max(
        suddenLitres + shortDeliveryLitres,
        auditLitres,
      ),
    };
  }

  const siteIds = new Set([
    ...lossesBySite.keys(),
    ...shortFillsBySite.keys(),
    ...auditsBySite.keys(),
  ]);
  return [...siteIds]
    .map(summariseSite)
    .filter(site => site.unexplainedLitres > 0)
    .sort((left, right) => right.unexplainedLitres - left.unexplainedLitres);
}

/** Recorded against measured litres for each author, largest shortfall first. */
export function summariseDeliveriesByTechnician(
  fills: readonly FuelFill[],
): TechnicianDeliveries[] {
  const measuredFills = sortNewestFirst(
    fills.filter(fill => fill.measuredLitres !== null),
  );
  const getShortfall = (deliveries: TechnicianDeliveries) =>
    deliveries.recordedLitres - deliveries.measuredLitres;
  return [...groupBy(measuredFills, fill => fill.userId)]
    .map(([userId, userFills]) => ({
      userId,
      fills: userFills,
      shortFillCount: userFills.filter(isShortDelivery).length,
      recordedLitres: sumBy(userFills, fill => fill.litres),
      measuredLitres: sumBy(userFills, fill => fill.measuredLitres ?? 0),
    }))
    .sort((left, right) => getShortfall(right) - getShortfall(left));
}
