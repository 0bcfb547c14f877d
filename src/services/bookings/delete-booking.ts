import { type BookingCondition, matchBookingIds } from '@/db/booking-conditions';
import { countBookingInvoices, selectBookingDetails } from '@/db/booking-details';
import { deleteBookingRows } from '@/db/bookings';
import type { Db } from '@/db/database';
import type { SeriesScope } from '@/lib/booking';
import { calculateDeletionImpact, type DeletionImpact } from '@/lib/deletion-impact';

import { loadBookingsInScope } from './series';
import type { ServiceContext } from '../context';
import { refreshVenueStatus } from './venue-status';

export async function loadDeletionImpact(db: Db, condition: BookingCondition): Promise<DeletionImpact> {
  return calculateDeletionImpact(
    await selectBookingDetails(db, condition),
    await countBookingInvoices(db, condition),
  );
}

export function getBookingDeletionImpact(
  { database }: ServiceContext,
  id: string,
  scope: SeriesScope = 'single',
) {
  return database.runQuery(async (db) => {
    const bookings = await loadBookingsInScope(db, id, scope);
    return loadDeletionImpact(db, matchBookingIds(bookings.map((booking) => booking.id)));
  });
}

export function deleteBooking({ database }: ServiceContext, id: string, scope: SeriesScope = 'single') {
  return database.runTransaction(async (db) => {
    const bookings = await loadBookingsInScope(db, id, scope);
    await deleteBookingRows(db, matchBookingIds(bookings.map((booking) => booking.id)));
    for (const venueId of new Set(bookings.map((booking) => booking.venueId)))
      await refreshVenueStatus(db, venueId);
  });
}
