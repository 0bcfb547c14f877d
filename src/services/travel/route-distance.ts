import { matchAll, matchUpcoming, matchVenue } from '@/db/booking-conditions';
import { selectBookingSummaries } from '@/db/bookings';
import type { Db } from '@/db/database';
import { type DriveEstimateRow, selectTrip, upsertTrip } from '@/db/travel';
import { isBetterTrip, METERS_PER_MILE } from '@/lib/travel/drive';

/** Keeps `estimate` as the trip to its venue, unless it was taken on the way to the next gig there. */
export async function writeTrip(db: Db, estimate: DriveEstimateRow) {
  const { id: venueId, estimatedAtMs } = estimate;
  const [nextBooking] = await selectBookingSummaries(
    db,
    matchAll(matchVenue(venueId), matchUpcoming(estimatedAtMs)),
    {
      page: { offset: 0, limit: 1 },
    },
  );
  if (!nextBooking) return;

  const arrivesAtMs = nextBooking.arrivesAtMs ?? nextBooking.startsAtMs;
  if (isBetterTrip(estimate, await selectTrip(db, venueId), arrivesAtMs)) await upsertTrip(db, estimate);
}

/** The one-way distance of the drive to the venue, or null when no route is stored. */
export async function loadRouteDistanceMiles(db: Db, venueId: string): Promise<number | null> {
  const trip = await selectTrip(db, venueId);
  return trip && trip.distanceMeters / METERS_PER_MILE;
}
