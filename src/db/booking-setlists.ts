import { and, eq, inArray } from 'drizzle-orm';

import { type BookingCondition, matchUpcoming } from './booking-conditions';
import type { Db } from './database';
import { bookings } from './schema/bookings';
import { bookingSetlists } from './schema/setlists';
import { venues } from './schema/venues';

export function matchBookingsWithSetlist(db: Db, setlistId: string): BookingCondition {
  const bookingIds = db
    .select({ id: bookingSetlists.bookingId })
    .from(bookingSetlists)
    .where(eq(bookingSetlists.setlistId, setlistId));
  return inArray(bookings.id, bookingIds);
}

/** Returns the upcoming bookings that use one of `setlistIds`, soonest first. */
export function selectUpcomingSetlistBookings(db: Db, setlistIds: string[], nowMs: number) {
  return db
    .select({
      setlistId: bookingSetlists.setlistId,
      date: bookings.date,
      startTime: bookings.startTime,
      title: bookings.title,
      venueName: venues.name,
    })
    .from(bookingSetlists)
    .innerJoin(bookings, eq(bookings.id, bookingSetlists.bookingId))
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .where(and(inArray(bookingSetlists.setlistId, setlistIds), matchUpcoming(nowMs)))
    .orderBy(bookings.startsAtMs);
}

export async function selectBookingSetlistId(db: Db, bookingId: string): Promise<string | null> {
  const row = await db.select().from(bookingSetlists).where(eq(bookingSetlists.bookingId, bookingId)).get();
  return row?.setlistId ?? null;
}

export async function upsertBookingSetlist(db: Db, bookingId: string, setlistId: string) {
  await db
    .insert(bookingSetlists)
    .values({ bookingId, setlistId })
    .onConflictDoUpdate({ target: bookingSetlists.bookingId, set: { setlistId } });
}

export async function deleteBookingSetlistRow(db: Db, bookingId: string) {
  await db.delete(bookingSetlists).where(eq(bookingSetlists.bookingId, bookingId));
}
