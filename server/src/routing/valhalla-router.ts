import type { Actor } from '@valhallajs/valhallajs';
import { z } from 'zod';

import { type Coordinate } from '../coordinates';
import { findActiveTileDirectory } from './data-directory';
import { type DriveTime, type Router, type TileAddress } from './router';
import { createServiceConfig } from './valhalla-config';
import { ApiError } from '../http/api-error';

/** Valhalla's default, 35 km, would route a point outside the data from the nearest covered road. */
const SEARCH_CUTOFF_METERS = 1000;

/** Too far apart, unconnected regions, no road near a point, no path. */
const noRouteErrorSchema = z.object({ code: z.literal([154, 170, 171, 442]) });
const routeSchema = z.object({
  trip: z.object({ summary: z.object({ time: z.number(), length: z.number() }) }),
});

export function createRouteRequest(from: Coordinate, to: Coordinate) {
  return {
    locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng, search_cutoff: SEARCH_CUTOFF_METERS })),
    costing: 'auto',
    units: 'kilometers',
    directions_type: 'none',
  };
}

export async function createActor(tileDirectory: string): Promise<Actor> {
  // Imported on first use, because Valhalla has no build for Windows or Intel Macs.
  const valhalla = await import('@valhallajs/valhallajs');
  return new valhalla.Actor(createServiceConfig(tileDirectory));
}

/** Routes on the tiles in `dataDirectory`, and follows a new import without a restart. */
export class ValhallaRouter implements Router {
  private loaded?: { tileDirectory: string; actor: Promise<Actor> };

  constructor(private readonly dataDirectory: string | undefined) {}

  async getDriveTime(from: Coordinate, to: Coordinate): Promise<DriveTime | null> {
    const actor = await this.getActor();
    try {
      const { summary } = routeSchema.parse(await actor.route(createRouteRequest(from, to))).trip;
      return { seconds: Math.round(summary.time), distanceMeters: Math.round(summary.length * 1000) };
    } catch (error) {
      if (noRouteErrorSchema.safeParse(error).success) return null;
      throw error;
    }
  }

  async getStreetTile(tile: TileAddress): Promise<Buffer> {
    const actor = await this.getActor();
    return actor.tile({
      tile,
      tile_options: { exclude_layers: ['nodes', 'shortcuts', 'access_restrictions'] },
    });
  }

  private getActor(): Promise<Actor> {
    const tileDirectory = this.dataDirectory && findActiveTileDirectory(this.dataDirectory);
    if (!tileDirectory) {
      throw new ApiError('routing_unavailable', 'ROUTING_DATA_DIRECTORY is unset or has no imported roads.');
    }
    if (this.loaded?.tileDirectory !== tileDirectory) {
      this.loaded = { tileDirectory, actor: createActor(tileDirectory) };
    }
    return this.loaded.actor;
  }
}
