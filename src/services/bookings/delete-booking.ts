import { type BookingCondition, matchBookingIds } from '@/db/booking-conditions';
import { countBookingInvoices, selectBookingDetail, selectBookingDetails } from '@/db/booking-details';
import { deleteBookingRows } from '@/db/bookings';
import type { Db } from '@/db/database';
import { calculateDeletionImpact, type DeletionImpact } from '@/lib/deletion-impact';
import { requireRecord } from '@/lib/errors';

import type { ServiceContext } from '../context';
import { refreshVenueStatus } from './venue-status';

export async function loadDeletionImpact(db: Db, condition: BookingCondition): Promise<DeletionImpact> {
  return calculateDeletionImpact(
    await selectBookingDetails(db, condition),
    await countBookingInvoices(db, condition),
  );
}

export function getBookingDeletionImpact({ database }: ServiceContext, id: string) {
  return database.runQuery((db) => loadDeletionImpact(db, matchBookingIds([id])));
}

export function deleteBooking({ database }: ServiceContext, id: string) {
  return database.runTransaction(async (db) => {
    const booking = requireRecord(await selectBookingDetail(db, id), 'gig');
    await deleteBookingRows(db, matchBookingIds([id]));
    await refreshVenueStatus(db, booking.venueId);
  });
}
