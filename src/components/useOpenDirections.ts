import { useServices } from '../services/ServicesContext';
import type { Site } from '../types/records';
import { formatSiteLabel } from '../utils/formatSite';
import { useToast } from './ui';

/** Returns a function that opens the phone's maps app at a site, and reports a failure in a toast. */
export function useOpenDirections(): (site: Site) => Promise<void> {
  const { systemActions } = useServices();
  const showToast = useToast();
  return site =>
    systemActions
      .openDirections({
        lat: site.lat,
        lng: site.lng,
        label: formatSiteLabel(site),
      })
      .catch(() => showToast('No maps app could be opened', 'critical'));
}
