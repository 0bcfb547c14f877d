import { and, eq, gt, lte, ne, type SQL, sql } from 'drizzle-orm';

import type { Booking } from '@/lib/booking';
import type { CalendarDate, DateRange } from '@/lib/calendar-date';

import { matchIds } from './match-ids';
import { matchPeriod } from './match-period';
import { bookings } from './schema/bookings';

/** A condition on the `bookings` table alone. Undefined matches every booking. */
export type BookingCondition = SQL | undefined;

export function matchAll(...conditions: BookingCondition[]): BookingCondition {
  return and(...conditions);
}

export function matchBookingIds(ids: string[]): BookingCondition {
  return matchIds(bookings.id, ids);
}

export function matchVenue(venueId: string): BookingCondition {
  return eq(bookings.venueId, venueId);
}

export function matchDateRange(range: DateRange): BookingCondition {
  return matchPeriod(bookings, range);
}

export function matchDatedBy(latestDate: CalendarDate): BookingCondition {
  return lte(bookings.date, latestDate);
}

export function matchOpen(): BookingCondition {
  return eq(bookings.status, 'booked');
}

export function matchCompleted(): BookingCondition {
  return eq(bookings.status, 'completed');
}

export function matchStartingAfter(instantMs: number): BookingCondition {
  return and(matchNotCancelled(), gt(bookings.startsAtMs, instantMs));
}

export function matchNotCancelled(): BookingCondition {
  return ne(bookings.status, 'cancelled');
}

export function matchUpcoming(nowMs: number): BookingCondition {
  return and(matchOpen(), gt(bookings.endsAtMs, nowMs));
}

export function matchEndedButOpen(nowMs: number): BookingCondition {
  return and(matchOpen(), lte(bookings.endsAtMs, nowMs));
}

export function matchDefaultCommission(): BookingCondition {
  return and(matchOpen(), eq(bookings.hasCommissionOverride, false));
}

/** The open bookings that follow `booking` in its series, or the cancelled ones when it is cancelled. */
export function matchLaterInSeries(booking: Booking): BookingCondition {
  if (booking.seriesId === null) return matchBookingIds([]);
  const status = booking.status === 'cancelled' ? 'cancelled' : 'booked';
  return and(
    eq(bookings.seriesId, booking.seriesId),
    gt(bookings.date, booking.date),
    eq(bookings.status, status),
  );
}

export function orderByDistanceFrom(instantMs: number): SQL {
  return sql`abs(${bookings.startsAtMs} - ${instantMs})`;
}
