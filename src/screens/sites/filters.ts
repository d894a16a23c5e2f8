import type { SiteSummary } from '../../redux/sites/selectors';
import type { HealthBand } from '../../rules/health';
import { groupBy } from '../../utils/arrays';
import { createSearch } from '../../utils/search';

export interface SiteFilters {
  healthBand: HealthBand | null;
  hasCriticalAlarm: boolean;
  regionId: string | null;
}

export type SiteOrder = 'health' | 'tickets' | 'code';

export const EMPTY_SITE_FILTERS: SiteFilters = {
  healthBand: null,
  hasCriticalAlarm: false,
  regionId: null,
};

export const searchSites = createSearch<SiteSummary>(
  ({ site }) => `${site.code} ${site.name}`,
);

export function matchesSiteFilters(
  { site, health, alarmCounts }: SiteSummary,
  { healthBand, hasCriticalAlarm, regionId }: SiteFilters,
): boolean {
  return (
    (healthBand === null || health.band === healthBand) &&
    (!hasCriticalAlarm || alarmCounts.critical > 0) &&
    (regionId === null || site.regionId === regionId)
  );
}

const RANK_GETTERS: Record<SiteOrder, (summary: SiteSummary) => number> = {
  health: summary => summary.health.score,
  tickets: summary => -summary.openTicketCount,
  code: () => 0,
};

/**
 * `summaries` must be sorted by code, which breaks ties. It runs after every write, and ranks have
 * few distinct values, so a bucket sort keeps it linear.
 */
export function sortSites(
  summaries: readonly SiteSummary[],
  order: SiteOrder,
): SiteSummary[] {
  return [...groupBy(summaries, RANK_GETTERS[order])]
    .sort(([leftRank], [rightRank]) => leftRank - rightRank)
    .flatMap(([, bucket]) => bucket);
}
