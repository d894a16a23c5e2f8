import type { Site } from '../../../types/records';

export function SiteTicketsTab(_props: { site: Site }) {
  return null;
}
