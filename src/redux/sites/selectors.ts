import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isAlarmOpen } from '../../rules/alarms';
import { getDateInZone } from '../../rules/calendar';
import {
  calculateHealth,
  getNoDataTimeMs,
  type Health,
} from '../../rules/health';
import { countBySeverity, type SeverityCounts } from '../../rules/severity';
import { isTicketOpen } from '../../rules/tickets';
import type { Alarm, Site, Ticket } from '../../types/records';
import { compareIgnoringCase } from '../../utils/arrays';
import {
  createGroupedSelector,
  createSortedSelector,
  NO_RECORDS,
  selectRecord,
  selectRecords,
  selectTable,
} from '../replica/selectors';
import type { RootState } from '../rootReducer';
import { selectNow } from '../syncStatus/selectors';

export interface SiteSummary {
  id: string;
  site: Site;
  health: Health;
  hasNoData: boolean;
  openAlarms: readonly Alarm[];
  alarmCounts: SeverityCounts;
  openTicketCount: number;
}

/** Sorted by code. */
export const selectSites = createSortedSelector('site', (left, right) =>
  compareIgnoringCase(left.code, right.code),
);

const selectOpenAlarmsBySite = createGroupedSelector('alarm', alarm =>
  isAlarmOpen(alarm) ? alarm.siteId : null,
);

const selectOpenTicketsBySite = createGroupedSelector('ticket', ticket =>
  isTicketOpen(ticket) ? ticket.siteId : null,
);

const summaryCache = new WeakMap<
  Site,
  { summary: SiteSummary; noDataTimeMs: number }
>();

/** Returns the site's previous summary if none of its inputs changed. */
function getSiteSummary(
  site: Site,
  nowMs: number,
  openAlarms: readonly Alarm[] = NO_RECORDS,
  openTickets: readonly Ticket[] = NO_RECORDS,
): SiteSummary {
  const cached = summaryCache.get(site);
  const noDataTimeMs = cached?.noDataTimeMs ?? getNoDataTimeMs(site);
  const hasNoData = nowMs >= noDataTimeMs;
  if (
    cached?.summary.openAlarms === openAlarms &&
    cached.summary.openTicketCount === openTickets.length &&
    cached.summary.hasNoData === hasNoData
  ) {
    return cached.summary;
  }
  const alarmCounts = countBySeverity(openAlarms);
  const summary = {
    id: site.id,
    site,
    health: calculateHealth(alarmCounts, hasNoData),
    hasNoData,
    openAlarms,
    alarmCounts,
    openTicketCount: openTickets.length,
  };
  summaryCache.set(site, { summary, noDataTimeMs });
  return summary;
}

/** Sorted by site code. */
export const selectSiteSummaries = createSelector(
  [selectSites, selectNow, selectOpenAlarmsBySite, selectOpenTicketsBySite],
  (sites, nowMs, alarms, tickets): readonly SiteSummary[] =>
    sites.map(site =>
      getSiteSummary(site, nowMs, alarms.get(site.id), tickets.get(site.id)),
    ),
  { memoize: lruMemoize },
);

export function selectSiteSummary(
  state: RootState,
  siteId: string | null | undefined,
): SiteSummary | undefined {
  const site = selectRecord(state, 'site', siteId);
  return (
    site &&
    getSiteSummary(
      site,
      selectNow(state),
      selectOpenAlarmsBySite(state).get(site.id),
      selectOpenTicketsBySite(state).get(site.id),
    )
  );
}

/** The zone of the site's region; the organisation's without a site. */
export function selectSiteTimeZone(
  state: RootState,
  siteId: string | null | undefined,
): string {
  const site = selectRecord(state, 'site', siteId);
  return (
    selectRecord(state, 'region', site?.regionId)?.timeZone ??
    selectRecords(state, 'organisation')[0]?.timeZone ??
    'UTC'
  );
}

/** Today's date at the site, `YYYY-MM-DD`. */
export function selectSiteToday(
  state: RootState,
  siteId: string | null | undefined,
): string {
  return getDateInZone(selectNow(state), selectSiteTimeZone(state, siteId));
}

const createFixedDateGetter = lruMemoize((date: string) => () => date);

/**
 * `selectSiteToday` for many sites. While every region is on the same date, the function keeps its
 * identity, so neither the minute clock nor a site's telemetry invalidates a dependent selector.
 */
export const selectSiteTodayGetter = createSelector(
  [
    (state: RootState) => selectTable(state, 'site'),
    (state: RootState) => selectRecords(state, 'region'),
    (state: RootState) => selectSiteToday(state, null),
    selectNow,
  ],
  (sites, regions, defaultDate, nowMs): ((siteId: string) => string) => {
    const datesByRegion = new Map(
      regions.map(({ id, timeZone }) => [id, getDateInZone(nowMs, timeZone)]),
    );
    return [...datesByRegion.values()].every(date => date === defaultDate)
      ? createFixedDateGetter(defaultDate)
      : siteId =>
          datesByRegion.get(sites.get(siteId)?.regionId ?? '') ?? defaultDate;
  },
  { memoize: lruMemoize },
);
