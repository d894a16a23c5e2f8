import { useMemo } from 'react';
import { formatSiteLabel } from '../utils/formatSite';
import { useSites } from './useSites';

export function useSiteOptions(): { value: string; label: string }[] {
  const sites = useSites();
  return useMemo(
    () => sites.map(site => ({ value: site.id, label: formatSiteLabel(site) })),
    [sites],
  );
}
