import { groupBy } from '../../utils/arrays';
import type { SiteSummary } from './selectors';

export type SiteOrder = 'health' | 'tickets' | 'code';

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
