import { and, eq, getTableColumns, gt, lt, lte, or, sql } from 'drizzle-orm';

import type { Coordinates } from '@/lib/coordinates';
import { type DriveEstimate, MAX_ESTIMATE_AGE_MS } from '@/lib/travel/drive';
import type { Forecast } from '@/lib/travel/forecast';

import type { BookingCondition } from './booking-conditions';
import type { Db } from './database';
import { bookings } from './schema/bookings';
import { driveEstimates, forecasts, trips } from './schema/travel';
import { venues } from './schema/venues';
import { upsertRows } from './upsert';

export type DriveEstimateRow = typeof driveEstimates.$inferSelect;

export function matchEndingAfter(instantMs: number): BookingCondition {
  return gt(bookings.endsAtMs, instantMs);
}

/** For `selectBookingsWithVenue` only, because it reads the venue. */
export function matchOutdoorOrDueBy(instantMs: number): BookingCondition {
  return or(
    sql`coalesce(${bookings.outdoorOverride}, ${venues.isOutdoor})`,
    sql`coalesce(${bookings.arrivesAtMs}, ${bookings.startsAtMs}) <= ${instantMs}`,
  );
}

/** The earliest `limit` bookings that match `condition`. */
export async function selectBookingsWithVenue(db: Db, condition: BookingCondition, limit: number) {
  const rows = await db
    .select({ booking: bookings, venue: venues })
    .from(bookings)
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .where(condition)
    .orderBy(bookings.date, bookings.startsAtMs)
    .limit(limit);
  return rows.map(({ booking, venue }) => ({ ...booking, venue }));
}

function matchCurrentPin(table: typeof driveEstimates | typeof trips) {
  return and(
    eq(venues.id, table.id),
    eq(venues.latitude, table.latitude),
    eq(venues.longitude, table.longitude),
  );
}

/** The estimates that have not expired and that end at their venue's current pin, by venue id. */
export async function selectDriveEstimates(db: Db, nowMs: number): Promise<Map<string, DriveEstimateRow>> {
  const rows = await db
    .select(getTableColumns(driveEstimates))
    .from(driveEstimates)
    .innerJoin(venues, matchCurrentPin(driveEstimates))
    .where(gt(driveEstimates.estimatedAtMs, nowMs - MAX_ESTIMATE_AGE_MS));
  return new Map(rows.map((row) => [row.id, row]));
}

export async function upsertDriveEstimate(db: Db, row: DriveEstimateRow) {
  await upsertRows(db, driveEstimates, [row]);
}

export async function deleteDriveEstimate(db: Db, venueId: string) {
  await db.delete(driveEstimates).where(eq(driveEstimates.id, venueId));
}

export async function deleteExpiredDriveEstimates(db: Db, nowMs: number) {
  await db.delete(driveEstimates).where(lte(driveEstimates.estimatedAtMs, nowMs - MAX_ESTIMATE_AGE_MS));
}

export async function selectTrip(db: Db, venueId: string): Promise<DriveEstimate | null> {
  const trip = await db
    .select(getTableColumns(trips))
    .from(trips)
    .innerJoin(venues, matchCurrentPin(trips))
    .where(eq(trips.id, venueId))
    .get();
  return trip ?? null;
}

export async function upsertTrip(db: Db, row: typeof trips.$inferInsert) {
  await upsertRows(db, trips, [row]);
}

/** The booking, place and instant that a forecast is for. */
export interface ForecastKey extends Coordinates {
  id: string;
  showtimeMs: number;
}

export async function selectForecast(db: Db, key: ForecastKey): Promise<Forecast | null> {
  const forecast = await db
    .select()
    .from(forecasts)
    .where(
      and(
        eq(forecasts.id, key.id),
        eq(forecasts.latitude, key.latitude),
        eq(forecasts.longitude, key.longitude),
        eq(forecasts.showtimeMs, key.showtimeMs),
      ),
    )
    .get();
  return forecast ?? null;
}

export async function upsertForecast(db: Db, row: ForecastKey & Forecast) {
  await upsertRows(db, forecasts, [row]);
}

export async function deleteForecastsBefore(db: Db, showtimeMs: number) {
  await db.delete(forecasts).where(lt(forecasts.showtimeMs, showtimeMs));
}
