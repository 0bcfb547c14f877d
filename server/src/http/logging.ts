import { type FastifyReply, type FastifyRequest } from 'fastify';

type SerializedError = { type: string; message: string; stack: string; cause?: SerializedError };

/** Replaces the message with the error code: database and HTTP errors quote parameters and URLs. */
function serializeError(error: NodeJS.ErrnoException): SerializedError {
  return {
    type: error.constructor.name,
    message: error.code ?? '',
    stack: error.stack?.replace(error.message, '') ?? '',
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route pattern and not the URL, since the path of a tile is a coordinate. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

export const logSerializers = { err: serializeError, req: serializeRequest };

export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info(
    { req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
    'request completed',
  );
}
