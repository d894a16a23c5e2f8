import type { Mutation, MutationType } from '../../src/types/mutations';
import type { PhotoOwnerType, User } from '../../src/types/records';
import { MemoryDatabase } from './memoryDatabase';
import { INVALID_SESSION_CLOSE_CODE, MemorySocket } from './memorySocket';

export const MEMORY_SERVER_URL = 'https://mastline.test';

/**
 * A status code answers without applying the request. `dropped` never reaches the API,
 * `responseLost` is applied and then fails, and `hanging` never answers.
 */
export type RequestFailure =
  number | 'dropped' | 'responseLost' | 'captivePortal' | 'hanging';

export interface Refusal {
  statusCode: number;
  message: string;
  code?: string;
}

export interface RouteRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  /** The parsed JSON, or the text fields of a multipart form. */
  body: unknown;
  user: User | undefined;
}

export interface RouteResponse {
  status?: number;
  body?: unknown;
}

type RouteHandler = (request: RouteRequest) => RouteResponse;

function buildError(status: number, code: string, message: string) {
  return { status, body: { code, message } };
}

async function readBody(request: Request): Promise<unknown> {
  if (request.headers.get('Content-Type')?.startsWith('multipart/')) {
    // React Native's declaration of FormData, which is not iterable, hides Node's.
    const formData: unknown = await request.formData();
    return Object.fromEntries(formData as Iterable<[string, unknown]>);
  }
  const text = await request.text();
  return text === '' ? undefined : JSON.parse(text);
}

function toResponse({ status = 200, body }: RouteResponse): Response {
  return body === undefined
    ? new Response(null, { status: status === 200 ? 204 : status })
    : new Response(JSON.stringify(body), {
        status,
        headers: { 'Content-Type': 'application/json' },
      });
}

/** The server's login, sync, changes, photos and live endpoints, without its business rules. */
export class MemoryApi extends MemoryDatabase {
  /** The requests that reached the API, in order. */
  readonly requests: RouteRequest[] = [];
  readonly sockets: MemorySocket[] = [];
  /** A larger `POST /sync` gets 413. */
  maxBatchSize = 500;

  private readonly password: string;
  private readonly getTime: () => number;
  private readonly userIdsByToken = new Map<string, string>();
  private readonly failures = new Map<string, RequestFailure[]>();
  private readonly refusals = new Map<MutationType, Refusal>();
  private readonly routes = new Map<string, RouteHandler>([
    ['GET /health', () => ({ body: { status: 'ok' } })],
    ['POST /auth/login', request => this.logIn(request)],
    ['POST /auth/logout', () => ({})],
    ['POST /sync', this.requireUser(this.sync)],
    ['GET /changes', this.requireUser(this.getChanges)],
    ['POST /photos', this.requireUser(this.addPhoto)],
  ]);
  private tokenCount = 0;
  private isOnline = true;

  /** Every user signs in with `password`. */
  constructor(password: string, getTime: () => number = Date.now) {
    super();
    this.password = password;
    this.getTime = getTime;
    this.changeEvents.subscribe(() =>
      this.sockets.forEach(socket => socket.deliver('pull')),
    );
  }

  readonly fetch: typeof fetch = async (input, init) => {
    const request = new Request(input as Request, init);
    const path = new URL(request.url).pathname;
    const failure = this.isOnline
      ? this.failures.get(path)?.shift()
      : 'dropped';
    if (typeof failure === 'number') {
      return toResponse(
        buildError(failure, 'injected', `Refused with status ${failure}`),
      );
    }
    if (failure === 'captivePortal') {
      return new Response('<html>Log in to this Wi-Fi network</html>');
    }
    if (failure === 'hanging') {
      return new Promise(() => {});
    }
    const response = failure === 'dropped' ? null : await this.route(request);
    if (response === null || failure === 'responseLost') {
      throw new TypeError('Network request failed');
    }
    return toResponse(response);
  };

  readonly createWebSocket = (): WebSocket => {
    const socket = new MemorySocket(
      this.isOnline,
      token => this.findUser(token)?.active === true,
    );
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  };

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) {
      this.sockets.forEach(socket => socket.drop());
    }
  }

  /** Makes the next `count` requests to `path` fail. */
  failRequests(path: string, failure: RequestFailure, count = 1): void {
    const failures = this.failures.get(path) ?? [];
    this.failures.set(path, failures.concat(new Array(count).fill(failure)));
  }

  /** Answers each mutation of `type` with `refusal`, until called with null. */
  refuseMutations(type: MutationType, refusal: Refusal | null): void {
    if (refusal === null) {
      this.refusals.delete(type);
    } else {
      this.refusals.set(type, refusal);
    }
  }

  expireSessions(): void {
    this.userIdsByToken.clear();
    this.sockets.forEach(socket => socket.drop(INVALID_SESSION_CLOSE_CODE));
  }

  /** Adds or replaces an endpoint, e.g. `GET /api-keys`. */
  addRoute(methodAndPath: string, handler: RouteHandler): void {
    this.routes.set(methodAndPath, handler);
  }

  /** Starts a session, and returns the body of a login response. */
  createLogin(user: User) {
    const token = `token-${++this.tokenCount}`;
    this.userIdsByToken.set(token, user.id);
    return { token, role: user.role, regionIds: user.regionIds, user };
  }

  private findUser(token: string): User | undefined {
    return this.getRecord('user', this.userIdsByToken.get(token) ?? '');
  }

  private async route(request: Request): Promise<RouteResponse> {
    const url = new URL(request.url);
    const authorization = request.headers.get('Authorization') ?? '';
    const routeRequest = {
      method: request.method,
      path: url.pathname,
      query: url.searchParams,
      body: await readBody(request),
      user: this.findUser(authorization.replace('Bearer ', '')),
    };
    this.requests.push(routeRequest);
    const handler = this.routes.get(`${request.method} ${url.pathname}`);
    return handler?.(routeRequest) ?? buildError(404, 'not_found', 'Not found');
  }

  private requireUser(
    handler: (request: RouteRequest, user: User) => RouteResponse,
  ): RouteHandler {
    return request => {
      if (request.user === undefined) {
        return buildError(401, 'session_expired', 'Sign in again');
      }
      return request.user.active
        ? handler.call(this, request, request.user)
        : buildError(401, 'user_deactivated', 'Your account was deactivated');
    };
  }

  private logIn({ body }: RouteRequest): RouteResponse {
    const { email, password } = body as { email: string; password: string };
    const user = this.listRecords('user').find(
      candidate => candidate.active && candidate.email === email.toLowerCase(),
    );
    return user && password === this.password
      ? { body: this.createLogin(user) }
      : buildError(401, 'invalid_credentials', 'Wrong email or password');
  }

  private sync({ body }: RouteRequest, user: User): RouteResponse {
    const { mutations } = body as { mutations: Mutation[] };
    if (mutations.length > this.maxBatchSize) {
      return buildError(413, 'too_large', 'The request is too large');
    }
    const results = [];
    for (const mutation of mutations) {
      const { id } = mutation;
      const refusal = this.refusals.get(mutation.type);
      if (this.isApplied(id)) {
        results.push({ id, statusCode: 200 });
      } else if (refusal === undefined) {
        this.applyMutation(mutation, user.id);
        results.push({ id, statusCode: 200 });
      } else {
        const { statusCode, message, code = 'refused' } = refusal;
        results.push({ id, statusCode, error: { code, message } });
        if (statusCode >= 500) {
          break;
        }
      }
    }
    return { body: { results } };
  }

  private getChanges({ query }: RouteRequest, user: User): RouteResponse {
    const serverTime = new Date(this.getTime()).toISOString();
    const page = this.readChanges(query.get('since'), user.id);
    return { body: { ...page, serverTime } };
  }

  private addPhoto({ body }: RouteRequest, user: User): RouteResponse {
    const form = body as Record<
      'id' | 'ownerId' | 'lat' | 'lng' | 'takenAt',
      string
    > & { ownerType: PhotoOwnerType };
    const url = `/photos/${form.id}`;
    this.put('photo', {
      id: form.id,
      siteId: this.getRecord('ticket', form.ownerId)?.siteId ?? '',
      ownerType: form.ownerType,
      ownerId: form.ownerId,
      uploadedBy: user.id,
      url,
      lat: Number(form.lat),
      lng: Number(form.lng),
      takenAt: form.takenAt,
    });
    return { body: { url } };
  }
}
