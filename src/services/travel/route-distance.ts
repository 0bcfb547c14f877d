import { matchAll, matchNotCancelled, matchVenue } from '@/db/booking-conditions';
import { selectBookingSummaries } from '@/db/bookings';
import type { Db } from '@/db/database';
import { type DriveEstimateRow, matchEndingAfter, selectTrip, upsertTrip } from '@/db/travel';
import { HOUR_MS } from '@/lib/calendar-date';
import { convertToMiles } from '@/lib/locale';
import { isBetterTrip } from '@/lib/travel/drive';

/** For this long after a gig, the user may be on the way home. */
const RETURN_TRIP_MS = 12 * HOUR_MS;

/** Keeps `estimate` as the trip to its venue, unless it may have been taken on the way to or from a gig there. */
export async function writeTrip(db: Db, estimate: DriveEstimateRow) {
  const { id: venueId, estimatedAtMs } = estimate;
  const [booking] = await selectBookingSummaries(
    db,
    matchAll(matchVenue(venueId), matchNotCancelled(), matchEndingAfter(estimatedAtMs - RETURN_TRIP_MS)),
    { page: { offset: 0, limit: 1 } },
  );
  if (!booking || booking.endsAtMs <= estimatedAtMs) return;

  const arrivesAtMs = booking.arrivesAtMs ?? booking.startsAtMs;
  if (isBetterTrip(estimate, await selectTrip(db, venueId), arrivesAtMs)) await upsertTrip(db, estimate);
}

/** The one-way distance of the drive to the venue, or null when no route is stored. */
export async function loadRouteDistanceMiles(db: Db, venueId: string): Promise<number | null> {
  const trip = await selectTrip(db, venueId);
  return trip && convertToMiles(trip.distanceMeters / 1_000, 'kilometers');
}
