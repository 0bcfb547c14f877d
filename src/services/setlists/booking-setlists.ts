import { matchBookingIds } from '@/db/booking-conditions';
import {
  deleteBookingSetlistRow,
  matchBookingsWithSetlist,
  selectBookingSetlistId,
  upsertBookingSetlist,
} from '@/db/booking-setlists';
import { selectBookingSummaries } from '@/db/bookings';
import type { Db } from '@/db/database';
import { selectSetlist } from '@/db/setlists';
import { getBookingName } from '@/lib/booking';
import { formatDate } from '@/lib/date-format';
import { requireRecord } from '@/lib/errors';

import { getToday, type ServiceContext } from '../context';

const NEAREST_BOOKINGS_PAGE = { offset: 0, limit: 5 };

async function loadBooking(db: Db, bookingId: string) {
  const [booking] = await selectBookingSummaries(db, matchBookingIds([bookingId]));
  return booking;
}

export function getBookingSetlist({ database }: ServiceContext, bookingId: string) {
  return database.runQuery(async (db) => {
    const setlistId = await selectBookingSetlistId(db, bookingId);
    return setlistId ? selectSetlist(db, setlistId) : null;
  });
}

/** Returns the bookings that use the setlist and are closest to now. */
export function listSetlistBookings({ database, ports }: ServiceContext, setlistId: string) {
  const options = { nearestToMs: ports.device.getNowMs(), page: NEAREST_BOOKINGS_PAGE };
  return database.runQuery((db) =>
    selectBookingSummaries(db, matchBookingsWithSetlist(db, setlistId), options),
  );
}

/** "The Lantern Room, Jun 11" for a booking's setlist, else "Setlist" with today's date. */
export async function suggestSetlistName(context: ServiceContext, bookingId?: string): Promise<string> {
  const booking = bookingId ? await context.database.runQuery((db) => loadBooking(db, bookingId)) : undefined;
  const date = formatDate(booking?.date ?? getToday(context), 'monthDay');
  return `${booking ? getBookingName(booking) : 'Setlist'}, ${date}`;
}

export async function writeBookingSetlist(db: Db, bookingId: string, setlistId: string) {
  requireRecord(await loadBooking(db, bookingId), 'gig');
  await upsertBookingSetlist(db, bookingId, setlistId);
}

/** Attaches a setlist to the booking, or detaches it for null. Returns the id of the previous setlist. */
export function setBookingSetlist({ database }: ServiceContext, bookingId: string, setlistId: string | null) {
  return database.runTransaction(async (db) => {
    const previousSetlistId = await selectBookingSetlistId(db, bookingId);
    if (setlistId) {
      requireRecord(await selectSetlist(db, setlistId), 'setlist');
      await writeBookingSetlist(db, bookingId, setlistId);
    } else {
      await deleteBookingSetlistRow(db, bookingId);
    }
    return previousSetlistId;
  });
}
