import {
  type BookingCondition,
  matchAll,
  matchCompleted,
  matchDateRange,
  matchVenue,
} from '@/db/booking-conditions';
import { selectBookingDetails } from '@/db/booking-details';
import { calculateVenueEarnings, rankVenues } from '@/lib/books/venue-earnings';
import { getYearRange } from '@/lib/calendar-date';

import type { ServiceContext } from '../context';
import { getMileageRates } from '../settings';

function listCompletedBookings({ database }: ServiceContext, condition: BookingCondition) {
  return database.runQuery((db) => selectBookingDetails(db, matchAll(condition, matchCompleted())));
}

export async function getVenueEarnings(context: ServiceContext, venueId: string) {
  return calculateVenueEarnings(
    await listCompletedBookings(context, matchVenue(venueId)),
    getMileageRates(context),
  );
}

export async function listVenueRanking(context: ServiceContext, year: number) {
  return rankVenues(
    await listCompletedBookings(context, matchDateRange(getYearRange(year))),
    getMileageRates(context),
  );
}
