import { and, asc, count, desc, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';

import type { Booking, BookingStatus, BookingSummary } from '@/lib/booking';
import type { Page } from '@/lib/page';

import { type BookingCondition, orderByDistanceFrom } from './booking-conditions';
import type { Db } from './database';
import { bookings } from './schema/bookings';
import { moneyEntries } from './schema/money';
import { bands } from './schema/people';
import { venues } from './schema/venues';
import { buildSearchText, matchSearchText, omitSearchText } from './search-text';
import { upsertRows } from './upsert';

const summaryColumns = {
  ...omitSearchText(getTableColumns(bookings)),
  venueName: venues.name,
  bandName: bands.name,
};

interface BookingListOptions {
  isNewestFirst?: boolean;
  /** Sorts by the distance of the start from this instant. */
  nearestToMs?: number;
  page?: Page;
}

export function selectBookingSummaries(
  db: Db,
  condition: BookingCondition,
  { isNewestFirst = false, nearestToMs, page }: BookingListOptions = {},
): Promise<BookingSummary[]> {
  const orderColumn = isNewestFirst ? desc : asc;
  const order =
    nearestToMs === undefined
      ? [orderColumn(bookings.date), orderColumn(bookings.startsAtMs)]
      : [orderByDistanceFrom(nearestToMs)];
  const query = db
    .select(summaryColumns)
    .from(bookings)
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .leftJoin(bands, eq(bands.id, bookings.bandId))
    .where(condition)
    .orderBy(...order);
  return page ? query.limit(page.limit).offset(page.offset) : query;
}

/** Matches bookings whose own text, or whose venue's, contains every word of `query`. */
export function matchBookingText(db: Db, query: string): BookingCondition {
  const venueIds = db.select({ id: venues.id }).from(venues).where(matchSearchText(venues.searchText, query));
  return or(matchSearchText(bookings.searchText, query), inArray(bookings.venueId, venueIds));
}

/** A subquery for `inArray`, to select the child rows of the bookings that match `condition`. */
export function buildBookingIdQuery(db: Db, condition: BookingCondition) {
  return db.select({ id: bookings.id }).from(bookings).where(condition);
}

export async function sumBookingPay(db: Db, condition: BookingCondition) {
  const row = await db
    .select({ bookingCount: count(), payCents: sql<number>`coalesce(sum(${bookings.payCents}), 0)` })
    .from(bookings)
    .where(condition)
    .get();
  return row ?? { bookingCount: 0, payCents: 0 };
}

export async function countBookingsByStatus(
  db: Db,
  condition: BookingCondition,
): Promise<Record<BookingStatus, number>> {
  const rows = await db
    .select({ status: bookings.status, bookingCount: count() })
    .from(bookings)
    .where(condition)
    .groupBy(bookings.status);
  const counts = { booked: 0, completed: 0, cancelled: 0 };
  for (const row of rows) counts[row.status] = row.bookingCount;
  return counts;
}

export async function hasBookings(db: Db, condition?: BookingCondition): Promise<boolean> {
  return (await buildBookingIdQuery(db, condition).limit(1)).length > 0;
}

export async function upsertBookings(db: Db, records: Booking[]) {
  const rows = records.map((booking) => ({
    ...booking,
    searchText: buildSearchText(booking.title, booking.clientName, booking.notes),
  }));
  await upsertRows(db, bookings, rows);
}

/** Also deletes their cuts, payments, invoices and commission entries. Typed entries become standalone. */
export async function deleteBookingRows(db: Db, condition: BookingCondition) {
  await db
    .delete(moneyEntries)
    .where(
      and(
        eq(moneyEntries.isAutomatic, true),
        inArray(moneyEntries.bookingId, buildBookingIdQuery(db, condition)),
      ),
    );
  await db.delete(bookings).where(condition);
}
