import { type FastifyInstance } from 'fastify';
import { type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../coordinates';
import { type ForecastSource, selectWeather } from './forecast';
import { deleteExpiredForecasts, getForecast } from './forecast-cache';
import { type Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { scheduleHourlyTask } from '../http/hourly-task';

const weatherQuerySchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  at: z.iso.datetime({ offset: true, error: 'must be an ISO 8601 instant with Z or an offset' }),
});

export function registerWeatherRoutes(
  app: FastifyInstance,
  database: Database,
  fetchForecast: ForecastSource | undefined,
): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();

  routes.get('/weather', { schema: { querystring: weatherQuerySchema } }, async ({ query, log }) => {
    if (!fetchForecast) throw new ApiError('forecast_unavailable', 'FORECAST_URL is not set.');
    const hours = await getForecast(database, query, (cell) =>
      fetchForecast(cell).catch((error: unknown) => {
        log.warn({ err: error }, 'forecast request failed');
        throw new ApiError('forecast_unavailable', 'The request to FORECAST_URL failed.');
      }),
    );
    return selectWeather(hours, Date.parse(query.at));
  });

  scheduleHourlyTask(app, () => deleteExpiredForecasts(database));
}
