import { UserFacingError } from '../utils/errors';
import { isObject } from '../utils/objects';

/**
 * - `unreachable`: no answer, a timeout, or an answer that is not the API's (a captive portal).
 * - `unavailable`: 408, 429 or 5xx; the same request may succeed later.
 * - `unauthorized`: the API's 401.
 * - `tooLarge`: 413, from the API or a proxy.
 * - `refused`: any other 4xx from the API.
 */
export type ApiErrorKind =
  'unreachable' | 'unavailable' | 'unauthorized' | 'tooLarge' | 'refused';

interface ErrorBody {
  code: string;
  message: string;
}

const DEFAULT_MESSAGES: Record<ApiErrorKind, string> = {
  unreachable: "Can't reach the server. Check your connection and try again.",
  unavailable: 'The server is not available right now. Try again shortly.',
  unauthorized: 'Your session has expired. Sign in again.',
  tooLarge: 'This is too large to send.',
  refused: 'The server refused this request.',
};

export class ApiError extends UserFacingError {
  readonly kind: ApiErrorKind;
  /** The API's error code, if it sent one. */
  readonly code: string | null;
  readonly retryAfterMs: number;

  constructor(
    kind: ApiErrorKind,
    message: string,
    body: ErrorBody | null = null,
    retryAfterMs = 0,
  ) {
    super(body?.message ?? DEFAULT_MESSAGES[kind], message);
    this.name = 'ApiError';
    this.kind = kind;
    this.code = body?.code ?? null;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isApiError(
  error: unknown,
  kind: ApiErrorKind,
): error is ApiError {
  return error instanceof ApiError && error.kind === kind;
}

export function isRetryableStatus(statusCode: number): boolean {
  return statusCode >= 500 || statusCode === 408 || statusCode === 429;
}

function parseErrorBody(body: unknown): ErrorBody | null {
  return isObject(body) &&
    typeof body.code === 'string' &&
    typeof body.message === 'string'
    ? { code: body.code, message: body.message }
    : null;
}

function classifyStatus(statusCode: number, isFromApi: boolean): ApiErrorKind {
  if (isRetryableStatus(statusCode)) {
    return 'unavailable';
  }
  if (statusCode === 413) {
    return 'tooLarge';
  }
  if (!isFromApi) {
    return 'unreachable';
  }
  return statusCode === 401 ? 'unauthorized' : 'refused';
}

export function createResponseError(
  response: Response,
  responseBody: unknown,
): ApiError {
  const body = parseErrorBody(responseBody);
  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || 0;
  return new ApiError(
    classifyStatus(response.status, body !== null),
    `Request failed with status=${response.status} code=${body?.code}`,
    body,
    retryAfterSeconds * 1000,
  );
}
