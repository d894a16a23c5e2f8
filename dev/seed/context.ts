import { v5 as uuidv5 } from 'uuid';
import type { ApiClient, IntegrationClient } from '../server/apiClient';
import type { ServerSettings } from '../server/server';
import type { SiteHistory } from '../simulator/model';
import { getRandomNumber } from '../simulator/random';
import { formatTimestamp } from '../simulator/time';
import type { FleetSite } from './fleet';

const ID_NAMESPACE = '6f1d1c0e-8a54-4c1b-9d53-3b0f6a7c2e41';
/** About 20 m. */
const GPS_ERROR_DEGREES = 0.0002;

export interface SeedSite extends FleetSite {
  id: string;
  regionId: string;
  technician: ApiClient;
  supervisor: ApiClient;
  history: SiteHistory;
}

export interface SeedContext {
  settings: ServerSettings;
  seededAt: number;
  admin: ApiClient;
  integration: IntegrationClient;
  sites: SeedSite[];
}

/** The same `parts` give the same id in every seeded database. */
export function buildId(...parts: (string | number)[]): string {
  return uuidv5(parts.join('/'), ID_NAMESPACE);
}

export function getSite({ sites }: SeedContext, siteCode: string): SeedSite {
  const site = sites.find(({ code }) => code === siteCode);
  if (!site) {
    throw new Error(`FLEET has no site with code=${siteCode}`);
  }
  return site;
}

/** Returns the mutation options of an action that a phone recorded at `site`. */
export function buildVisit(site: SeedSite, time: number) {
  const getError = (axis: string) =>
    getRandomNumber(
      `${site.code} ${axis} ${time}`,
      -GPS_ERROR_DEGREES,
      GPS_ERROR_DEGREES,
    );
  return {
    occurredAt: formatTimestamp(time),
    location: {
      lat: site.lat + getError('lat'),
      lng: site.lng + getError('lng'),
      accuracyM: 8,
    },
  };
}

/** Uploads `file` as the site's technician, and returns the photo's id. */
export function uploadSitePhoto(
  site: SeedSite,
  time: number,
  photo: {
    id?: string;
    ownerType: 'ticket' | 'task' | 'fuel';
    ownerId: string;
    file: Blob;
  },
): Promise<string> {
  const { occurredAt, location } = buildVisit(site, time);
  return site.technician.uploadPhoto({
    ...photo,
    lat: location.lat,
    lng: location.lng,
    takenAt: occurredAt,
  });
}
