export type HealthBand = 'good' | 'fair' | 'poor';
export type SiteDetailTab = 'alarms' | 'assets' | 'fuel' | 'tickets' | 'tasks';

/** Filters that a count on Home applies; they replace the list's own. */
export type SiteListParams = { healthBand?: HealthBand } | undefined;

export type SiteRoutes = {
  SiteDetail: { siteId: string; tab?: SiteDetailTab };
  SiteEditor: { siteId?: string };
};
