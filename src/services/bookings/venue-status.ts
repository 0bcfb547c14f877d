import { matchVenue } from '@/db/booking-conditions';
import { countBookingsByStatus } from '@/db/bookings';
import type { Db } from '@/db/database';
import { selectVenue, updateVenue } from '@/db/venues';
import type { Booking } from '@/lib/booking';
import { requireRecord } from '@/lib/errors';
import { getStatusAfterBookingClosed } from '@/lib/venue';

export function isBookingUpcoming(booking: Booking, nowMs: number): boolean {
  return booking.status === 'booked' && booking.endsAtMs > nowMs;
}

export async function markVenueBooked(db: Db, venueId: string) {
  await updateVenue(db, venueId, { status: 'booked' });
}

/** Call it after a booking at the venue was completed, cancelled, deleted or moved elsewhere. */
export async function refreshVenueStatus(db: Db, venueId: string, { wasCompleted = false } = {}) {
  const venue = requireRecord(await selectVenue(db, venueId), 'venue');
  const bookingCounts = await countBookingsByStatus(db, matchVenue(venueId));
  await updateVenue(db, venueId, {
    status: getStatusAfterBookingClosed(venue.status, bookingCounts, wasCompleted),
  });
}
