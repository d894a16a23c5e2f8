import { ApiClient, buildMutation } from '../server/apiClient';
import { createOrganisation, type ServerSettings } from '../server/server';
import { computeHistory } from '../simulator/model';
import { TIME_ZONE } from '../simulator/time';
import { buildId, type SeedContext, type SeedSite } from './context';
import { FLEET } from './fleet';
import {
  ADMIN,
  INVITEE,
  ORGANISATION_NAME,
  PASSWORD,
  REGION_NAMES,
  SUPERVISOR,
  TECHNICIANS,
  type RegionName,
  type TechnicianKey,
} from './team';

async function createRegions(
  admin: ApiClient,
): Promise<Record<RegionName, string>> {
  const [firstName, ...otherNames] = REGION_NAMES;
  const [firstId] = admin.regionIds as [string];
  await admin.request('PATCH', `/regions/${firstId}`, {
    name: firstName,
    timeZone: TIME_ZONE,
  });
  const regionIds: Record<string, string> = { [firstName]: firstId };
  for (const name of otherNames) {
    const region = await admin.request<{ id: string }>('POST', '/regions', {
      name,
      timeZone: TIME_ZONE,
    });
    regionIds[name] = region.id;
  }
  return regionIds as Record<RegionName, string>;
}

async function inviteTechnicians(
  admin: ApiClient,
  regionIds: Record<RegionName, string>,
): Promise<Record<TechnicianKey, ApiClient>> {
  const technicians: Record<string, ApiClient> = {};
  for (const [key, { regionName, ...user }] of Object.entries(TECHNICIANS)) {
    technicians[key] = await admin.inviteUser({
      ...user,
      password: PASSWORD,
      role: 'technician',
      regionIds: [regionIds[regionName]],
    });
  }
  const { regionName, ...invitee } = INVITEE;
  await admin.request('POST', '/invitations', {
    ...invitee,
    role: 'technician',
    regionIds: [regionIds[regionName]],
  });
  return technicians as Record<TechnicianKey, ApiClient>;
}

function buildSiteMutation(site: SeedSite): object {
  const { id, code, name, regionId, lat, lng, tankCapacityL } = site;
  return buildMutation('site.create', {
    id,
    code,
    name,
    regionId,
    lat,
    lng,
    tankCapacityL,
    technicianId: site.technician.user.id,
    burnRateLph: tankCapacityL > 0 ? site.burnRateLph : null,
  });
}

/** Creates the organisation with its regions, team, API key and sites. */
export async function seedOrganisation(
  settings: ServerSettings,
  serverUrl: string,
  seededAt: number,
): Promise<SeedContext> {
  await createOrganisation(settings, {
    name: ORGANISATION_NAME,
    timeZone: TIME_ZONE,
    adminName: ADMIN.name,
    adminEmail: ADMIN.email,
    password: PASSWORD,
  });
  const admin = await ApiClient.signIn(serverUrl, {
    email: ADMIN.email,
    password: PASSWORD,
  });
  const regionIds = await createRegions(admin);
  const supervisor = await admin.inviteUser({
    name: SUPERVISOR.name,
    email: SUPERVISOR.email,
    password: PASSWORD,
    role: 'supervisor',
    regionIds: SUPERVISOR.regionNames.map(name => regionIds[name]),
  });
  const technicians = await inviteTechnicians(admin, regionIds);

  const sites = FLEET.map((site): SeedSite => {
    const regionId = regionIds[TECHNICIANS[site.technicianKey].regionName];
    return {
      ...site,
      id: buildId('site', site.code),
      regionId,
      technician: technicians[site.technicianKey],
      supervisor: supervisor.regionIds.includes(regionId) ? supervisor : admin,
      history: computeHistory(site, seededAt),
    };
  });
  await admin.sendMutations(sites.map(buildSiteMutation));
  const integration = await admin.createIntegrationClient(
    'Telemetry simulator',
  );
  return { settings, seededAt, admin, integration, sites };
}
