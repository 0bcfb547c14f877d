import type { BookingDetail } from '../booking';
import { getWorkedDurationMs } from '../booking-times';
import { calculateBookingTotals } from '../booking-totals';
import { MINUTE_MS } from '../calendar-date';
import { groupBy, sumBy } from '../collections';
import type { MileageRate } from '../mileage';
import { divideRoundingHalfUp } from '../money';

export interface VenueEarnings {
  bookingCount: number;
  profitCents: number;
  /** Over the gigs whose hours, from arrival to end, are known. Null when there are none. */
  hourlyProfitCents: number | null;
}

export function calculateVenueEarnings(
  completedBookings: BookingDetail[],
  mileageRates: MileageRate[],
): VenueEarnings {
  const results = completedBookings.map((booking) => ({
    profitCents: calculateBookingTotals(booking, mileageRates).profitCents,
    durationMinutes: (getWorkedDurationMs(booking) ?? 0) / MINUTE_MS,
  }));
  const timedResults = results.filter((result) => result.durationMinutes > 0);
  const timedProfitCents = sumBy(timedResults, (result) => result.profitCents);
  const totalMinutes = sumBy(timedResults, (result) => result.durationMinutes);
  return {
    bookingCount: results.length,
    profitCents: sumBy(results, (result) => result.profitCents),
    hourlyProfitCents: totalMinutes > 0 ? divideRoundingHalfUp(timedProfitCents * 60, totalMinutes) : null,
  };
}

/** Highest profit first. */
export function rankVenues(completedBookings: BookingDetail[], mileageRates: MileageRate[]) {
  return [...groupBy(completedBookings, (booking) => booking.venueId)]
    .map(([id, bookings]) => ({
      id,
      name: bookings[0]?.venueName ?? '',
      ...calculateVenueEarnings(bookings, mileageRates),
    }))
    .sort((first, second) => second.profitCents - first.profitCents)
    .map((venue, index) => ({ ...venue, rank: index + 1 }));
}
