/**
 * - `unreachable`: no server address, no connection, or a timeout.
 * - `notFound`: the server's 404 for a missing resource, not a proxy's or one for an unknown route.
 * - `conflict`: a 409.
 * - `refused`: any other error status, such as 401, 413, 429 or 5xx.
 * - `malformed`: a success status whose body does not match the schema.
 */
export type ApiErrorKind = 'unreachable' | 'notFound' | 'conflict' | 'refused' | 'malformed';

/** `code` and `limit` are the fields of the server's error body. */
interface ApiErrorDetails {
  status?: number;
  code?: string;
  limit?: number;
}

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): error is ApiError {
  return error instanceof ApiError && error.kind === kind;
}

/** For `promise.catch`: maps `notFound` to null, and rethrows every other error. */
export function ignoreNotFound(error: unknown): null {
  if (isApiError(error, 'notFound')) return null;
  throw error;
}
