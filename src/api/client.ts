import createClient, { type Client } from 'openapi-fetch';
import type { Environment } from '../utils/environment';
import { ApiError, createResponseError } from './errors';
import type { paths } from './schema';

const DEFAULT_TIMEOUT_MS = 30_000;

export type HttpClient = Client<paths>;

export type ApiOperation<T> = (
  http: HttpClient,
) => Promise<{ data?: T; error?: unknown; response: Response }>;

export interface ApiClient {
  /** Resolves with the response body, or rejects with an `ApiError`. */
  request<T>(operation: ApiOperation<T>, timeoutMs?: number): Promise<T>;
}

export interface ApiClientOptions {
  serverUrl: string;
  fetch: typeof fetch;
  setTimer: Environment['setTimer'];
  getToken(): string | null;
  /** Called after each request with its error, or null, and the token that it was sent with. */
  onSettled?(error: ApiError | null, token: string | null): void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function send<T>(
    operation: ApiOperation<T>,
    token: string | null,
    signal: AbortSignal,
  ): Promise<T> {
    const { data, error, response } = await operation(
      createClient<paths>({
        baseUrl: options.serverUrl,
        fetch: httpRequest => options.fetch.call(undefined, httpRequest),
        headers: token === null ? {} : { Authorization: `Bearer ${token}` },
        signal,
      }),
    );
    if (!response.ok) {
      throw createResponseError(response, error);
    }
    if (data === undefined && response.status === 200) {
      throw new ApiError('unreachable', 'Response with status=200 has no body');
    }
    return data as T;
  }

  async function request<T>(
    operation: ApiOperation<T>,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<T> {
    const token = options.getToken();
    const controller = new AbortController();
    let cancelTimeout = () => {};
    // The timeout covers reading the body, and holds even if `fetch` ignores the signal.
    const timeout = new Promise<never>((_resolve, reject) => {
      cancelTimeout = options.setTimer(() => {
        reject(new Error(`No response within timeoutMs=${timeoutMs}`));
        controller.abort();
      }, timeoutMs);
    });
    let data: T;
    try {
      data = await Promise.race([
        send(operation, token, controller.signal),
        timeout,
      ]);
    } catch (error) {
      // Besides network errors, this catches the JSON syntax error of a captive portal's page.
      const apiError =
        error instanceof ApiError
          ? error
          : new ApiError('unreachable', `Request failed: ${String(error)}`);
      options.onSettled?.(apiError, token);
      throw apiError;
    } finally {
      cancelTimeout();
    }
    options.onSettled?.(null, token);
    return data;
  }

  return { request };
}
