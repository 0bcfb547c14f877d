import { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';

const STATUS_CODES = {
  invalid_request: 400,
  invalid_token: 401,
  unknown_route: 404,
  snapshot_not_found: 404,
  photo_not_found: 404,
  address_not_found: 404,
  no_route: 404,
  forecast_out_of_range: 404,
  revision_conflict: 409,
  length_required: 411,
  body_too_large: 413,
  quota_exceeded: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  too_many_new_tokens: 429,
  too_many_uploads: 429,
  internal_error: 500,
  database_unavailable: 503,
  routing_unavailable: 503,
  forecast_unavailable: 503,
  storage_full: 507,
};

export class ApiError extends Error {
  /** `details` become further fields of the response body. */
  constructor(
    readonly code: keyof typeof STATUS_CODES,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 415) {
    return new ApiError('unsupported_media_type', 'Content-Type must be application/octet-stream.');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'The server failed to process the request.');
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = convertToApiError(error);
  if (code === 'internal_error') request.log.error({ err: error }, 'request failed');
  reply
    .code(STATUS_CODES[code])
    .type('application/json')
    .send({ code, message, ...details });
}
