import { type FastifyInstance } from 'fastify';
import { type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { geocodeText } from './geocoder';
import { findTimeZone } from './time-zones';
import { type Database } from '../db/database';
import { ApiError } from '../http/api-error';

const geocodeQuerySchema = z.object({ q: z.string('must have 1 to 300 characters').trim().min(1).max(300) });

export function registerGeocodingRoutes(app: FastifyInstance, database: Database): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();

  routes.get('/geocode', { schema: { querystring: geocodeQuerySchema } }, async ({ query }) => {
    const match = await geocodeText(database, query.q);
    if (!match) throw new ApiError('address_not_found', '"q" matches no single address, place or town.');
    return { ...match, timeZone: findTimeZone(match) };
  });
}
