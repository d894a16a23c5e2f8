import { randomUUID } from 'node:crypto';
import type { components } from '../../src/api/schema';
import type { MutationType, PayloadOf } from '../../src/types/mutations';

type Schemas = components['schemas'];
type Session = Schemas['LoginResponse'];
type Entity = Schemas['Change']['entity'];
type RecordOf<E extends Entity> = NonNullable<Extract<Schemas['Change'], { entity: E }>['record']>;


const MUTATION_BATCH_SIZE = 100;

export interface Credentials {
  email: string;
  password: string;
}

interface MutationOptions {
  id?: string;
  occurredAt?: string;
  location?: Schemas['DeviceLocation'];
}

interface ItemResults {
  results: { statusCode: number }[];
}


/** Sends `body` as JSON, or as multipart if it is `FormData`. Rejects unless the status is 2xx. */
async function sendRequest<Result>(method: string, url: string, token: string | null, body?: object): Promise<Result> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} failed: status=${response.status} ${text}`);
  }
  return JSON.parse(text || 'null');
}

function assertAllAccepted({ results }: ItemResults, items: object[]): void {
  const index = results.findIndex(result => result.statusCode >= 300);
  if (index >= 0) {
    throw new Error(`Server refused item=${JSON.stringify(items[index])}: result=${JSON.stringify(results[index])}`);
  }
}

export function buildMutation<T extends MutationType>(type: T, payload: PayloadOf<T>, options: MutationOptions = {}) {
  return { id: randomUUID(), type, occurredAt: new Date().toISOString(), payload, ...options };
}

/** Calls the integration API. Each method rejects if the server refuses any item. */
export class IntegrationClient {
  constructor(
    readonly serverUrl: string,
    readonly apiKey: string,
  ) {}

  postAlarms(alarms: object[]): Promise<void> {
    return this.postItems('alarms', alarms);
  }

  postReadings(readings: object[]): Promise<void> {
    return this.postItems('readings', readings);
  }

  postTickets(tickets: object[]): Promise<void> {
    return this.postItems('tickets', tickets);
  }

  private async postItems(name: string, items: object[]): Promise<void> {
    const url = `${this.serverUrl}/integration/${name}`;
    assertAllAccepted(await sendRequest('POST', url, this.apiKey, { [name]: items }), items);
  }
}

/** Calls the API as one signed-in user. */
export class ApiClient {
  readonly token: string;
  readonly regionIds: string[];
  readonly user: Session['user'];
  private readonly deviceId = randomUUID();

  constructor(
    readonly serverUrl: string,
    session: Session,
  ) {
    this.token = session.token;
    this.regionIds = session.regionIds;
    this.user = session.user;
  }

  static async signIn(serverUrl: string, { email, password }: Credentials): Promise<ApiClient> {
    return new ApiClient(serverUrl, await sendRequest('POST', `${serverUrl}/auth/login`, null, { email, password }));
  }

  request<Result>(method: string, path: string, body?: object): Promise<Result> {
    return sendRequest(method, this.serverUrl + path, this.token, body);
  }

  /** Rejects unless the server applies every mutation. */
  async sendMutations(mutations: object[]): Promise<void> {
    for (let start = 0; start < mutations.length; start += MUTATION_BATCH_SIZE) {
      const batch = mutations.slice(start, start + MUTATION_BATCH_SIZE);
      const body = { deviceId: this.deviceId, appVersion: 'dev', mutations: batch };
      assertAllAccepted(await this.request('POST', '/sync', body), batch);
    }
  }

  /** Returns the mutation's id, which a later ticket mutation names as `baseUpdateId`. */
  async sendMutation<T extends MutationType>(type: T, payload: PayloadOf<T>, options?: MutationOptions): Promise<string> {
    const mutation = buildMutation(type, payload, options);
    await this.sendMutations([mutation]);
    return mutation.id;
  }

  /** Returns the records of `entity` that a new replica of this user would hold. */
  async listRecords<E extends Entity>(entity: E): Promise<RecordOf<E>[]> {
    const records = new Map<string, RecordOf<E>>();
    let query = '';
    let page: Schemas['ChangesResponse'];
    do {
      page = await this.request('GET', `/changes${query}`);
      for (const change of page.changes) {
        if (change.entity !== entity) {
          continue;
        }
        if (change.record === null) {
          records.delete(change.id);
        } else {
          records.set(change.id, change.record as RecordOf<E>);
        }
      }
      query = `?since=${encodeURIComponent(page.cursor)}`;
    } while (page.hasMore);
    return [...records.values()];
  }

  /** Invites a user, accepts the invitation, and returns that user's client. */
  async inviteUser({
    password,
    ...invitation
  }: Credentials & { name: string; role: 'technician' | 'supervisor'; regionIds: string[] }): Promise<ApiClient> {
    const { code } = await this.request<{ code: string }>('POST', '/invitations', invitation);
    const url = `${this.serverUrl}/auth/invitations/accept`;
    return new ApiClient(this.serverUrl, await sendRequest('POST', url, null, { code, password }));
  }

  async createIntegrationClient(name = 'Monitoring'): Promise<IntegrationClient> {
    const { key } = await this.request<{ key: string }>('POST', '/api-keys', { name });
    return new IntegrationClient(this.serverUrl, key);
  }

  /** Returns the photo's id. */
  async uploadPhoto({
    file,
    ...fields
  }: { id?: string; ownerType: string; ownerId: string; lat: number; lng: number; takenAt?: string; file: Blob }): Promise<string> {
    const photo = { id: randomUUID(), takenAt: new Date().toISOString(), ...fields };
    const body = new FormData();
    Object.entries(photo).forEach(([name, value]) => body.append(name, String(value)));
    body.append('file', file);
    await this.request('POST', '/photos', body);
    return photo.id;
  }
}
