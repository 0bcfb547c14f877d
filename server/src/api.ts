import rateLimit from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import { type FastifyInstance } from 'fastify';

import { registerBackupRoutes } from './backup/routes';
import { migrateDatabase, openDatabase } from './db/database';
import { registerGeocodingRoutes } from './geocoding/routes';
import { ApiError } from './http/api-error';
import { requireInstallToken } from './http/authentication';
import { type Router } from './routing/router';
import { registerRoutingRoutes } from './routing/routes';
import { ValhallaRouter } from './routing/valhalla-router';
import { type Settings } from './settings';
import { type ForecastSource } from './weather/forecast';
import { createOpenMeteoSource } from './weather/open-meteo';
import { registerWeatherRoutes } from './weather/routes';

interface ApiOptions {
  settings: Settings;
  /** Defaults to Valhalla on ROUTING_DATA_DIRECTORY. */
  router?: Router;
  /** Defaults to Open-Meteo at FORECAST_URL. */
  fetchForecast?: ForecastSource;
}

/** Migrates the database and adds every route to `app`. */
export async function registerApi(app: FastifyInstance, options: ApiOptions): Promise<void> {
  const {
    settings,
    router = new ValhallaRouter(settings.ROUTING_DATA_DIRECTORY),
    fetchForecast = settings.FORECAST_URL ? createOpenMeteoSource(settings.FORECAST_URL) : undefined,
  } = options;

  await migrateDatabase(settings.DATABASE_URL);
  const database = openDatabase(settings.DATABASE_URL, (error) =>
    app.log.warn({ err: error }, 'database connection lost'),
  );
  app.addHook('onClose', () => database.$client.end());

  app.get('/health', async () => {
    await database.execute(sql`SELECT 1`).catch(() => {
      throw new ApiError('database_unavailable', 'PostgreSQL is unreachable.');
    });
    return { status: 'ok' };
  });

  await app.register(rateLimit, {
    global: false,
    max: settings.MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `An address may send ${max} requests a minute.`, { limit: max }),
  });

  await app.register(async (scope) => {
    scope.addHook('onRequest', scope.rateLimit());
    scope.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    requireInstallToken(scope);
    registerBackupRoutes(scope, database, settings);
    registerGeocodingRoutes(scope, database);
    registerRoutingRoutes(scope, router);
    registerWeatherRoutes(scope, database, fetchForecast);
  });
}
