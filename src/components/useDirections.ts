import { useServices } from '../services/ServicesContext';
import type { Site } from '../types/records';
import { formatSiteLabel } from '../utils/formatSite';
import { useToast } from './ui';

/** Returns a function that opens the phone's maps app at `site`. */
export function useDirections(site: Site | undefined): () => Promise<void> {
  const { systemActions } = useServices();
  const showToast = useToast();
  return async () => {
    if (site === undefined) {
      showToast('This site is no longer available', 'critical');
      return;
    }
    const { lat, lng } = site;
    await systemActions
      .openDirections({ lat, lng, label: formatSiteLabel(site) })
      .catch(() => showToast("Couldn't open a maps app", 'critical'));
  };
}
