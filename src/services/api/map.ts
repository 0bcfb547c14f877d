import { z } from 'zod';

import type { GeocodeMatch } from '@/lib/map/locations';
import type { TileAddress } from '@/lib/map/tiles';
import { MATCH_PRECISIONS } from '@/lib/venue';

import type { ServiceContext } from '../context';
import { ignoreNotFound } from './api-error';
import { requestBytes, requestJson } from './client';

const geocodeSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  matchPrecision: z.enum(MATCH_PRECISIONS),
  timeZone: z.string().min(1),
});

/** Resolves with null when the server has no match for `address`. */
export async function fetchGeocodeMatch(
  context: ServiceContext,
  address: string,
): Promise<GeocodeMatch | null> {
  const request = { path: '/geocode', query: { q: address } };
  const body = await requestJson(context, request, geocodeSchema).catch(ignoreNotFound);
  if (!body) return null;
  return {
    latitude: body.lat,
    longitude: body.lng,
    pinPrecision: body.matchPrecision,
    timeZone: body.timeZone,
  };
}

/** The tile is empty where the server has no streets. */
export function fetchStreetTile(context: ServiceContext, { zoom, x, y }: TileAddress): Promise<Uint8Array> {
  return requestBytes(context, { path: `/tiles/${zoom}/${x}/${y}` });
}
