import { matchLaterInSeries } from '@/db/booking-conditions';
import { selectBookingDetail, selectBookingDetails } from '@/db/booking-details';
import type { Db } from '@/db/database';
import type { BookingDetail, SeriesScope } from '@/lib/booking';
import { requireRecord } from '@/lib/errors';

/** Returns the booking `id`, followed by the later bookings of its series when `scope` includes them. */
export async function loadBookingsInScope(
  db: Db,
  id: string,
  scope: SeriesScope,
): Promise<[BookingDetail, ...BookingDetail[]]> {
  const booking = requireRecord(await selectBookingDetail(db, id), 'gig');
  return scope === 'single'
    ? [booking]
    : [booking, ...(await selectBookingDetails(db, matchLaterInSeries(booking)))];
}
