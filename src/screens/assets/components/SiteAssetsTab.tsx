import type { Site } from '../../../types/records';

export function SiteAssetsTab(_props: { site: Site }) {
  return null;
}
