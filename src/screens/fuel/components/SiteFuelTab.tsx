import type { Site } from '../../../types/records';

export function SiteFuelTab(_props: { site: Site }) {
  return null;
}
