import type { SiteConsumption } from '../types/fuel';
import type { Site } from '../types/records';
import { DAY_MS } from '../utils/durations';

export const REFUEL_SOON_DAYS = 5;
export const URGENT_REFUEL_DAYS = 2;
export const REFUEL_TARGET_PCT = 95;

export interface TankStatus {
  litres: number;
  levelPct: number;
  measuredAt: string;
  source: 'sensor' | 'recorded';
  /** Null until the site has a consumption rate. */
  daysLeft: number | null;
  litresToBring: number | null;
}

export function hasTank(site: Pick<Site, 'tankCapacityL'>): boolean {
  return site.tankCapacityL > 0;
}

/** The last known level, with the server's forecast advanced from that level's time to `nowMs`. */
export function getTankStatus(
  site: Site,
  consumption: SiteConsumption | undefined,
  nowMs: number,
): TankStatus | null {
  if (!hasTank(site) || !consumption?.tankLevel) {
    return null;
  }
  const { tankLevel, daysToEmpty, litresToBring, dailyMeanLitres } =
    consumption;
  const ageDays = Math.max(0, nowMs - Date.parse(tankLevel.at)) / DAY_MS;
  const burnedLitres = Math.min(
    tankLevel.litres,
    ageDays * Math.max(0, dailyMeanLitres ?? 0),
  );
  return {
    litres: tankLevel.litres,
    levelPct: (tankLevel.litres / site.tankCapacityL) * 100,
    measuredAt: tankLevel.at,
    source: tankLevel.source,
    daysLeft: daysToEmpty === null ? null : Math.max(0, daysToEmpty - ageDays),
    litresToBring:
      litresToBring === null ? null : Math.round(litresToBring + burnedLitres),
  };
}

export function needsRefuelSoon({ daysLeft }: TankStatus): boolean {
  return daysLeft !== null && daysLeft <= REFUEL_SOON_DAYS;
}
