import {
  and,
  asc,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  isNotNull,
  lte,
  max,
  min,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { CalendarDate } from '@/lib/calendar-date';
import type { Page } from '@/lib/page';
import type { Venue, VenueFilter, VenueSort, VenueStatus, VenueSummary } from '@/lib/venue';

import { orderByDistanceFrom } from './booking-conditions';
import type { Db } from './database';
import { bookings } from './schema/bookings';
import { venues } from './schema/venues';
import { buildSearchText, matchSearchText, omitSearchText } from './search-text';
import { upsertRows } from './upsert';

export const venueColumns = omitSearchText(getTableColumns(venues));

const SORT_ORDERS: Record<VenueSort, SQL> = {
  name: asc(venues.searchText),
  newestOutreach: desc(venues.lastOutreachDate),
  oldestOutreach: asc(venues.lastOutreachDate),
};

export async function selectVenue(db: Db, id: string): Promise<Venue | null> {
  return (await db.select(venueColumns).from(venues).where(eq(venues.id, id)).get()) ?? null;
}

export function selectVenueSummaries(
  db: Db,
  filter: VenueFilter,
  nowMs: number,
  page: Page,
): Promise<VenueSummary[]> {
  function aggregateBookings<Value>(value: SQL<Value>, condition: SQL | undefined) {
    const subquery = db
      .select({ value })
      .from(bookings)
      .where(and(eq(bookings.venueId, venues.id), condition));
    return sql<Value>`${subquery}`;
  }
  const isUpcoming = and(eq(bookings.status, 'booked'), gt(bookings.endsAtMs, nowMs));
  const isCompleted = eq(bookings.status, 'completed');

  return db
    .select({
      ...venueColumns,
      nextBookingDate: aggregateBookings(min(bookings.date), isUpcoming),
      lastCompletedDate: aggregateBookings(max(bookings.date), isCompleted),
      completedBookingCount: aggregateBookings(count(), isCompleted),
    })
    .from(venues)
    .where(
      and(
        eq(venues.isArchived, filter.isArchived),
        filter.status ? eq(venues.status, filter.status) : undefined,
        matchSearchText(venues.searchText, filter.searchText),
      ),
    )
    .orderBy(SORT_ORDERS[filter.sort])
    .limit(page.limit)
    .offset(page.offset);
}

/** Returns the active venues that have a follow-up, due by `latestDate` when it is given. */
export function selectVenuesWithReminder(db: Db, latestDate?: CalendarDate): Promise<Venue[]> {
  const reminderDate = venues.outreachReminderDate;
  return db
    .select(venueColumns)
    .from(venues)
    .where(
      and(eq(venues.isArchived, false), latestDate ? lte(reminderDate, latestDate) : isNotNull(reminderDate)),
    )
    .orderBy(reminderDate);
}

const RECENT_BOOKING_COUNT = 20;
const RECENT_VENUE_COUNT = 6;

/** Returns the active venues of the bookings closest to `nowMs`, closest first. */
export async function selectRecentlyBookedVenues(db: Db, nowMs: number): Promise<Venue[]> {
  const rows = await db
    .select(venueColumns)
    .from(bookings)
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .orderBy(orderByDistanceFrom(nowMs))
    .limit(RECENT_BOOKING_COUNT);
  const venuesById = new Map(rows.filter((venue) => !venue.isArchived).map((venue) => [venue.id, venue]));
  return [...venuesById.values()].slice(0, RECENT_VENUE_COUNT);
}

export async function countVenues(db: Db): Promise<number> {
  return db.$count(venues);
}

export async function countVenuesByStatus(db: Db, isArchived: boolean): Promise<Record<VenueStatus, number>> {
  const rows = await db
    .select({ status: venues.status, venueCount: count() })
    .from(venues)
    .where(eq(venues.isArchived, isArchived))
    .groupBy(venues.status);
  const counts = { potential: 0, contacted: 0, booked: 0, completed: 0 };
  for (const row of rows) counts[row.status] = row.venueCount;
  return counts;
}

export async function upsertVenues(db: Db, records: Venue[]) {
  const rows = records.map((venue) => ({
    ...venue,
    searchText: buildSearchText(venue.name, venue.address, venue.notes),
  }));
  await upsertRows(db, venues, rows);
}

/** Updates fields that are not part of the search text. */
export async function updateVenue(
  db: Db,
  id: string,
  changes: Partial<Omit<Venue, 'id' | 'name' | 'address' | 'notes'>>,
) {
  await db.update(venues).set(changes).where(eq(venues.id, id));
}

export async function deleteVenueRow(db: Db, id: string) {
  await db.delete(venues).where(eq(venues.id, id));
}
