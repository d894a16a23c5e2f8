import type { FuelFill, PowerReading, SiteConsumption } from '../types/fuel';
import type { Site } from '../types/records';
import { sortNewestFirst } from '../utils/arrays';
import { DAY_MS } from '../utils/durations';
import { isNewer, isTrustedReading } from './latestValues';

export const REFUEL_SOON_DAYS = 5;
export const URGENT_REFUEL_DAYS = 2;
export const REFUEL_TARGET_PCT = 95;
const RESERVE_PCT = 5;

type TankLevel = NonNullable<SiteConsumption['tankLevel']>;
export type Forecast = Pick<
  SiteConsumption,
  'tankLevel' | 'dailyMeanLitres' | 'daysToEmpty' | 'litresToBring'
>;

/** One site's records. Its fills and readings can be newer than `consumption`, as when offline. */
export interface FuelRecords {
  consumption: SiteConsumption | undefined;
  fills: readonly FuelFill[];
  readings: readonly PowerReading[];
}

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

function findLatestRecordedLevel(
  site: Site,
  { fills, readings }: FuelRecords,
): TankLevel | undefined {
  const levels = [
    ...fills
      .filter(fill => fill.validation !== 'rejected')
      .map(({ at, levelAfterPct }) => ({ at, levelPct: levelAfterPct })),
    ...readings
      .filter(isTrustedReading)
      .flatMap(({ at, fuelLevelPct }) =>
        fuelLevelPct === null ? [] : [{ at, levelPct: fuelLevelPct }],
      ),
  ];
  const [latest] = sortNewestFirst(levels);
  return (
    latest && {
      litres: (latest.levelPct * site.tankCapacityL) / 100,
      at: latest.at,
      source: 'recorded',
    }
  );
}

/** The server's forecast, or the same calculation for a level that it has not analysed yet. */
export function getForecast(
  site: Site,
  records: FuelRecords,
): Forecast | undefined {
  const { consumption } = records;
  const tankLevel = findLatestRecordedLevel(site, records);
  if (!tankLevel || !isNewer(tankLevel, consumption?.tankLevel)) {
    return consumption;
  }
  const dailyMeanLitres = consumption?.dailyMeanLitres ?? null;
  const litresPerPoint = site.tankCapacityL / 100;
  const usableLitres = tankLevel.litres - RESERVE_PCT * litresPerPoint;
  const daysToReserve = dailyMeanLitres ? usableLitres / dailyMeanLitres : null;
  return {
    tankLevel,
    dailyMeanLitres,
    daysToEmpty: usableLitres <= 0 ? 0 : daysToReserve,
    litresToBring: Math.max(
      0,
      REFUEL_TARGET_PCT * litresPerPoint - tankLevel.litres,
    ),
  };
}

/** The last known level, with `forecast` advanced from that level's time to `nowMs`. */
export function advanceForecast(
  site: Site,
  forecast: Forecast | undefined,
  nowMs: number,
): TankStatus | null {
  if (!hasTank(site) || !forecast?.tankLevel) {
    return null;
  }
  const { tankLevel, daysToEmpty, litresToBring, dailyMeanLitres } = forecast;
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

export function getTankStatus(
  site: Site,
  records: FuelRecords,
  nowMs: number,
): TankStatus | null {
  return advanceForecast(site, getForecast(site, records), nowMs);
}

export function needsRefuelSoon({ daysLeft }: TankStatus): boolean {
  return daysLeft !== null && daysLeft <= REFUEL_SOON_DAYS;
}
