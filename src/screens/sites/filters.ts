import type { SiteSummary } from '../../redux/sites/selectors';
import type { HealthBand } from '../../rules/health';
import { createSearch } from '../../utils/search';

export interface SiteFilters {
  healthBand: HealthBand | null;
  hasCriticalAlarm: boolean;
  regionId: string | null;
}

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
