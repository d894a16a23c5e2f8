import type { Site } from '../types/records';
import { formatCount } from '../utils/formatText';

/** Returns why a site cannot be deleted, or null. */
export function getSiteDeletionError(openTicketCount: number): string | null {
  return openTicketCount === 0
    ? null
    : `This site has ${formatCount(openTicketCount, 'open ticket')}. Close ${
        openTicketCount === 1 ? 'it' : 'them'
      } before deleting the site.`;
}

export function isSiteCodeTaken(
  sites: readonly Site[],
  code: string,
  exceptSiteId?: string,
): boolean {
  const normalizedCode = code.trim().toLowerCase();
  return sites.some(
    site =>
      site.id !== exceptSiteId && site.code.toLowerCase() === normalizedCode,
  );
}
