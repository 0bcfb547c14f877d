import { type FastifyInstance } from 'fastify';
import { type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { coordinatePairSchema } from '../coordinates';
import { type Router } from './router';
import { ApiError } from '../http/api-error';

const driveTimeQuerySchema = z.object({ from: coordinatePairSchema, to: coordinatePairSchema });

const tileIndexSchema = z.string('must be an integer').regex(/^\d+$/).transform(Number);
const tileParamsSchema = z
  .object({
    z: tileIndexSchema.pipe(z.number('must be from 7 to 14').min(7).max(14)),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2^z');

export function registerRoutingRoutes(app: FastifyInstance, router: Router): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();

  routes.get('/drive-time', { schema: { querystring: driveTimeQuerySchema } }, async ({ query }) => {
    const driveTime = await router.getDriveTime(query.from, query.to);
    if (!driveTime) throw new ApiError('no_route', 'No imported road joins "from" and "to".');
    return driveTime;
  });

  routes.get('/tiles/:z/:x/:y', { schema: { params: tileParamsSchema } }, async ({ params }, reply) => {
    const tile = await router.getStreetTile(params);
    if (tile.length === 0) return reply.code(204).send();
    return reply.type('application/vnd.mapbox-vector-tile').send(tile);
  });
}
