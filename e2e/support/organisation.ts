import { randomUUID } from 'node:crypto';
import { DEFAULT_POSITION } from '../../dev/preview/config';
import {
  ApiClient,
  type Credentials,
  type IntegrationClient,
} from '../../dev/server/apiClient';
import { createOrganisation } from '../../dev/server/server';
import type { TestServer } from './runEnvironment';

export const TIME_ZONE = 'Africa/Lagos';

const PASSWORD = 'e2e-tower-password';

export interface Account extends Credentials {
  id: string;
  name: string;
  api: ApiClient;
}

interface SiteFields {
  id: string;
  code: string;
  name: string;
  regionId: string;
  lat: number;
  lng: number;
  tankCapacityL: number;
  technicianId?: string;
}

/** Emails are unique across organisations, and all tests of a run share one database. */
function buildCredentials(name: string): Credentials {
  const localPart = name.toLowerCase().replace(/\W+/g, '.').slice(0, 20);
  return {
    email: `${localPart}-${randomUUID().slice(0, 8)}@example.com`,
    password: PASSWORD,
  };
}

function toAccount(api: ApiClient, credentials: Credentials): Account {
  return { ...credentials, id: api.user.id, name: api.user.name, api };
}

/** Arranges an organisation's data through the API, as its administrator. */
export class Organisation {
  private integration?: Promise<IntegrationClient>;

  private constructor(
    readonly admin: Account,
    readonly regionId: string,
  ) {}

  static async create(server: TestServer): Promise<Organisation> {
    const adminName = 'Ada Okafor';
    const credentials = buildCredentials(adminName);
    await createOrganisation(server.settings, {
      name: 'Lagoon Towers',
      timeZone: TIME_ZONE,
      adminName,
      adminEmail: credentials.email,
      password: credentials.password,
    });
    const api = await ApiClient.signIn(server.url, credentials);
    const [region] = await api.listRecords('region');
    return new Organisation(toAccount(api, credentials), region!.id);
  }

  addTechnician(
    name = 'Musa Bello',
    regionIds = [this.regionId],
  ): Promise<Account> {
    return this.addUser(name, 'technician', regionIds);
  }

  addSupervisor(
    name = 'Ngozi Eze',
    regionIds = [this.regionId],
  ): Promise<Account> {
    return this.addUser(name, 'supervisor', regionIds);
  }

  async addSite(overrides: Partial<SiteFields> = {}): Promise<SiteFields> {
    const site = {
      id: randomUUID(),
      code: 'TWR-0142',
      name: 'Ikeja North',
      regionId: this.regionId,
      tankCapacityL: 1000,
      ...DEFAULT_POSITION,
      ...overrides,
    };
    await this.admin.api.sendMutation('site.create', site);
    return site;
  }

  /** Gives the region a zone where it is midday, so that its date cannot change during a test. */
  async setMiddayTimeZone(): Promise<string> {
    // An `Etc/GMT+N` zone is N hours behind UTC.
    const lagHours = new Date().getUTCHours() - 12;
    const timeZone = `Etc/GMT${lagHours < 0 ? '' : '+'}${lagHours}`;
    await this.admin.api.request('PATCH', `/regions/${this.regionId}`, {
      name: 'Main region',
      timeZone,
    });
    return timeZone;
  }

  getIntegration(): Promise<IntegrationClient> {
    this.integration ??= this.admin.api.createIntegrationClient();
    return this.integration;
  }

  private async addUser(
    name: string,
    role: 'technician' | 'supervisor',
    regionIds: string[],
  ): Promise<Account> {
    const credentials = buildCredentials(name);
    const api = await this.admin.api.inviteUser({
      name,
      role,
      regionIds,
      ...credentials,
    });
    return toAccount(api, credentials);
  }
}
