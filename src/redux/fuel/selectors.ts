import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  LOSS_PERIOD_DAYS,
  summariseDeliveriesByTechnician,
  summariseLossesBySite,
} from '../../rules/fuelLosses';
import {
  advanceForecast,
  getForecast,
  needsRefuelSoon,
  type Forecast,
  type FuelRecords,
  type TankStatus,
} from '../../rules/tank';
import { isFlagged } from '../../rules/validation';
import type { ValidatedRecord } from '../../types/fuel';
import type { Site } from '../../types/records';
import { sortNewestFirst } from '../../utils/arrays';
import { DAY_MS } from '../../utils/durations';
import {
  createGroupedSelector,
  NO_RECORDS,
  selectRecords,
  selectTable,
} from '../replica/selectors';
import type { RootState } from '../rootReducer';
import { selectSites } from '../sites/selectors';
import { selectNow } from '../syncStatus/selectors';

export interface RefuelNeed {
  site: Site;
  tank: TankStatus;
}

interface SiteForecast {
  site: Site;
  records: FuelRecords;
  forecast: Forecast | undefined;
}

const KEEP_LAST_RESULT = { memoize: lruMemoize };
const FLAGGED_KEY = 'flagged';

function createFlaggedSelector(entity: 'fuelFill' | 'powerReading') {
  const selectGroups = createGroupedSelector(entity, record =>
    isFlagged(record) ? FLAGGED_KEY : null,
  );
  return (state: RootState): readonly ValidatedRecord[] =>
    selectGroups(state).get(FLAGGED_KEY) ?? NO_RECORDS;
}

/** The flagged fills and readings, newest first. */
export const selectValidationQueue = createSelector(
  [createFlaggedSelector('fuelFill'), createFlaggedSelector('powerReading')],
  (fills, readings): readonly ValidatedRecord[] =>
    sortNewestFirst([...fills, ...readings]),
  KEEP_LAST_RESULT,
);

const forecastCache = new WeakMap<Site, SiteForecast>();

/** Returns the site's previous forecast if none of its inputs changed. */
function getSiteForecast(site: Site, records: FuelRecords): SiteForecast {
  const cached = forecastCache.get(site);
  if (
    cached?.records.fills === records.fills &&
    cached.records.readings === records.readings &&
    cached.records.consumption === records.consumption
  ) {
    return cached;
  }
  const siteForecast = { site, records, forecast: getForecast(site, records) };
  forecastCache.set(site, siteForecast);
  return siteForecast;
}

const selectSiteForecasts = createSelector(
  [
    selectSites,
    (state: RootState) => selectTable(state, 'siteConsumption'),
    createGroupedSelector('fuelFill', fill => fill.siteId),
    createGroupedSelector('powerReading', reading => reading.siteId),
  ],
  (sites, consumptions, fills, readings) =>
    sites.map(site =>
      getSiteForecast(site, {
        consumption: consumptions.get(site.id),
        fills: fills.get(site.id) ?? NO_RECORDS,
        readings: readings.get(site.id) ?? NO_RECORDS,
      }),
    ),
  KEEP_LAST_RESULT,
);

/** The sites that are about to run out of fuel, most urgent first. */
export const selectRefuelSoon = createSelector(
  [selectSiteForecasts, selectNow],
  (forecasts, nowMs): readonly RefuelNeed[] => {
    const needs: RefuelNeed[] = [];
    for (const { site, forecast } of forecasts) {
      const tank = advanceForecast(site, forecast, nowMs);
      if (tank && needsRefuelSoon(tank)) {
        needs.push({ site, tank });
      }
    }
    return needs.sort(
      (left, right) => (left.tank.daysLeft ?? 0) - (right.tank.daysLeft ?? 0),
    );
  },
  KEEP_LAST_RESULT,
);

/** Whole days, so that the summaries are not recomputed every minute. */
function selectLossPeriodStartMs(state: RootState): number {
  return (Math.floor(selectNow(state) / DAY_MS) - LOSS_PERIOD_DAYS) * DAY_MS;
}

// The replica keeps undecided fills and each site's latest fill and audits, whatever their age.
function createLossPeriodSelector<E extends 'fuelFill' | 'fuelAudit'>(
  entity: E,
) {
  return createSelector(
    [
      (state: RootState) => selectRecords(state, entity),
      selectLossPeriodStartMs,
    ],
    (records, startMs) =>
      records.filter(record => Date.parse(record.at) >= startMs),
    KEEP_LAST_RESULT,
  );
}

const selectRecentFills = createLossPeriodSelector('fuelFill');

export const selectLossesBySite = createSelector(
  [
    (state: RootState) => selectRecords(state, 'fuelLoss'),
    selectRecentFills,
    createLossPeriodSelector('fuelAudit'),
  ],
  summariseLossesBySite,
  KEEP_LAST_RESULT,
);

export const selectDeliveriesByTechnician = createSelector(
  [selectRecentFills],
  summariseDeliveriesByTechnician,
  KEEP_LAST_RESULT,
);
