import { and, asc, count, desc, eq, getTableColumns, inArray, or, type SQL, sql } from 'drizzle-orm';

import type { Booking, BookingStatus, BookingSummary } from '@/lib/booking';
import type { Page } from '@/lib/page';

import { type BookingCondition, orderByDistanceFrom } from './booking-conditions';
import type { Db } from './database';
import { buildJsonObject, defineJsonSelection, readRecords } from './json-select';
import { bookings } from './schema/bookings';
import { moneyEntries } from './schema/money';
import { bands } from './schema/people';
import { venues } from './schema/venues';
import { buildSearchText, matchSearchText, omitSearchText } from './search-text';
import { upsertRows } from './upsert';

export const bookingSummaryColumns = {
  ...omitSearchText(getTableColumns(bookings)),
  venueName: venues.name,
  bandName: bands.name,
};

const summarySelection = defineJsonSelection(buildJsonObject(bookingSummaryColumns));

export interface BookingListOptions {
  isNewestFirst?: boolean;
  /** Sorts by the distance of the start from this instant. */
  nearestToMs?: number;
  page?: Page;
}

function getBookingOrder({ isNewestFirst, nearestToMs }: BookingListOptions): SQL[] {
  if (nearestToMs !== undefined) return [orderByDistanceFrom(nearestToMs)];
  return [bookings.date, bookings.startsAtMs].map(isNewestFirst ? desc : asc);
}

/** Selects `selection` for the matching bookings, oldest first unless `options` says otherwise. */
export function selectBookings<Value>(
  db: Db,
  selection: { record: SQL<Value> },
  condition: BookingCondition,
  options: BookingListOptions = {},
): Promise<Value[]> {
  const { page } = options;
  const order = getBookingOrder(options);
  // SQLite builds a row's JSON before it sorts, so a page is first narrowed to its ids.
  const pageIds =
    page &&
    buildBookingIdQuery(db, condition)
      .orderBy(...order)
      .limit(page.limit)
      .offset(page.offset);
  return readRecords(
    db
      .select(selection)
      .from(bookings)
      .innerJoin(venues, eq(venues.id, bookings.venueId))
      .leftJoin(bands, eq(bands.id, bookings.bandId))
      .where(pageIds ? inArray(bookings.id, pageIds) : condition)
      .orderBy(...order),
  );
}

export function selectBookingSummaries(
  db: Db,
  condition: BookingCondition,
  options?: BookingListOptions,
): Promise<BookingSummary[]> {
  return selectBookings(db, summarySelection, condition, options);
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
