import type { Site } from '../types/records';

// Closed work outlives its site in the replica.
const DELETED_SITE_LABEL = 'Deleted site';

export function formatSiteCode(site: Pick<Site, 'code'> | undefined): string {
  return site?.code ?? DELETED_SITE_LABEL;
}

/** "TWR-0142 · Ikeja North". An imported site may have its code as its name. */
export function formatSiteLabel(
  site: Pick<Site, 'code' | 'name'> | undefined,
): string {
  return site && site.name !== site.code
    ? `${site.code} · ${site.name}`
    : formatSiteCode(site);
}
