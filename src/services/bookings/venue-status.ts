import { matchVenue } from '@/db/booking-conditions';
import { countBookingsByStatus } from '@/db/bookings';
import type { Db } from '@/db/database';
import { selectVenue, updateVenue } from '@/db/venues';
import type { Booking } from '@/lib/booking';
import type { CalendarDate } from '@/lib/calendar-date';
import { requireRecord } from '@/lib/errors';
import { getStatusAfterBookingClosed } from '@/lib/venue';
import { isFollowUpDue } from '@/lib/venue-activity';

export function isBookingUpcoming(booking: Booking, nowMs: number): boolean {
  return booking.status === 'booked' && booking.endsAtMs > nowMs;
}

export async function markVenueBooked(db: Db, venueId: string) {
  await updateVenue(db, venueId, { status: 'booked' });
}

/** A new booking answers a follow-up that falls on or before `bookingDate`. A later one stays. */
export async function clearAnsweredFollowUp(db: Db, venueId: string, bookingDate: CalendarDate) {
  const venue = requireRecord(await selectVenue(db, venueId), 'venue');
  if (isFollowUpDue(venue, bookingDate)) await updateVenue(db, venueId, { outreachReminderDate: null });
}

/** Call it after a booking at the venue was completed, cancelled, deleted or moved elsewhere. */
export async function refreshVenueStatus(db: Db, venueId: string, { wasCompleted = false } = {}) {
  const venue = requireRecord(await selectVenue(db, venueId), 'venue');
  const bookingCounts = await countBookingsByStatus(db, matchVenue(venueId));
  await updateVenue(db, venueId, {
    status: getStatusAfterBookingClosed(venue.status, bookingCounts, wasCompleted),
  });
}
