import { z } from 'zod';

import type { Coordinates } from '@/lib/coordinates';

import type { ServiceContext } from '../context';
import { requestJson } from './client';

const driveTimeSchema = z.object({ seconds: z.int().min(0), distanceMeters: z.int().min(0) });
const weatherSchema = z.object({ tempF: z.number(), rainChance: z.int().min(0).max(100) });

function formatPoint({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(5)},${longitude.toFixed(5)}`;
}

/** Rejects with a `notFound` error outside the server's roads. */
export function fetchDriveTime(context: ServiceContext, origin: Coordinates, destination: Coordinates) {
  const query = { from: formatPoint(origin), to: formatPoint(destination) };
  return requestJson(context, { path: '/drive-time', query }, driveTimeSchema);
}

/** Rejects with a `notFound` error when `instantMs` is outside the forecast. */
export function fetchWeather(
  context: ServiceContext,
  { latitude, longitude }: Coordinates,
  instantMs: number,
) {
  const query = { lat: latitude, lng: longitude, at: new Date(instantMs).toISOString() };
  return requestJson(context, { path: '/weather', query }, weatherSchema);
}
