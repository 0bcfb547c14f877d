import { and, eq, lt, not, sql } from 'drizzle-orm';

import { type Coordinate } from '../coordinates';
import { type ForecastHour, type ForecastSource } from './forecast';
import { type Database } from '../db/database';
import { forecasts } from '../db/schema';

const IS_EXPIRED = lt(forecasts.fetchedAt, sql`now() - interval '1 hour'`);

function roundToTenth(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

/** Returns the forecast for `coordinate` rounded to 0.1°. The exact coordinate is neither stored nor sent. */
export async function getForecast(
  database: Database,
  coordinate: Coordinate,
  fetchForecast: ForecastSource,
): Promise<ForecastHour[]> {
  const cell = { lat: roundToTenth(coordinate.lat), lng: roundToTenth(coordinate.lng) };
  const [cached] = await database
    .select({ hours: forecasts.hours })
    .from(forecasts)
    .where(and(eq(forecasts.lat, cell.lat), eq(forecasts.lng, cell.lng), not(IS_EXPIRED)));
  if (cached) return cached.hours;

  const hours = await fetchForecast(cell);
  await database
    .insert(forecasts)
    .values({ ...cell, hours })
    .onConflictDoUpdate({ target: [forecasts.lat, forecasts.lng], set: { hours, fetchedAt: sql`now()` } });
  return hours;
}

export async function deleteExpiredForecasts(database: Database): Promise<void> {
  await database.delete(forecasts).where(IS_EXPIRED);
}
