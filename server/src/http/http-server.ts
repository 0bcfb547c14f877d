import { fastify, type FastifyInstance, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { OperatorError } from '../command';
import { type Settings } from '../settings';
import { ApiError, sendError } from './api-error';
import { logResponse, logSerializers } from './logging';

/** Time to receive a whole request: 64 MiB at 300 kbit/s. */
export const REQUEST_TIMEOUT_MS = 30 * 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Creates a server with logging, validation and error handling, and no routes. */
export function createHttpServer(
  settings: Settings,
  logStream: { write(line: string): void } = process.stdout,
): FastifyInstance {
  const app = fastify({
    logger: { level: settings.LOG_LEVEL, serializers: logSerializers, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('unknown_route', 'No route matches this method and path.');
  });
  app.addHook('onResponse', logResponse);
  return app;
}

/** Listens until SIGINT or SIGTERM, then lets requests in progress finish. */
export async function serveUntilSignal(app: FastifyInstance, settings: Settings): Promise<void> {
  async function shutDown(): Promise<void> {
    app.log.info('shutting down');
    // A keep-alive connection whose request finishes after close() would otherwise stay open.
    const idleTimer = setInterval(() => app.server.closeIdleConnections(), 100);
    const deadlineTimer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await app.close();
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new OperatorError(`Cannot serve on HOST and PORT (${error.message}).`);
  });
}
