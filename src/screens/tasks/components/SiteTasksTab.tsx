import type { Site } from '../../../types/records';

export function SiteTasksTab(_props: { site: Site }) {
  return null;
}
