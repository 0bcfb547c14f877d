import { matchAll, matchVenue } from '@/db/booking-conditions';
import { selectBookingDetails } from '@/db/booking-details';
import type { Db } from '@/db/database';
import { matchOtherTimeZone, selectMapVenues } from '@/db/venue-locations';
import { selectVenue, updateVenue } from '@/db/venues';
import { calculateInstants } from '@/lib/booking-times';
import type { Coordinates } from '@/lib/coordinates';
import { requireRecord } from '@/lib/errors';
import { buildManualLocation } from '@/lib/map/locations';
import type { VenueLocation } from '@/lib/venue';

import { writeBookings } from '../bookings/write-bookings';
import type { ServiceContext } from '../context';

export function listMapVenues({ database }: ServiceContext) {
  return database.runQuery(selectMapVenues);
}

/** Also moves the venue's bookings to `location.timeZone`, keeping their wall-clock times. */
export async function writeVenueLocation(db: Db, venueId: string, location: VenueLocation) {
  await updateVenue(db, venueId, location);
  const { timeZone } = location;
  if (timeZone === null) return;

  const bookings = await selectBookingDetails(
    db,
    matchAll(matchVenue(venueId), matchOtherTimeZone(timeZone)),
  );
  await writeBookings(
    db,
    bookings.map((booking) => ({ ...booking, timeZone, ...calculateInstants({ ...booking, timeZone }) })),
  );
}

export function setVenueLocation({ database }: ServiceContext, venueId: string, location: VenueLocation) {
  return database.runTransaction((db) => writeVenueLocation(db, venueId, location));
}

export function setManualPin({ database, ports }: ServiceContext, venueId: string, point: Coordinates) {
  return database.runTransaction(async (db) => {
    const venue = requireRecord(await selectVenue(db, venueId), 'venue');
    await writeVenueLocation(db, venueId, buildManualLocation(venue, point, ports.device.getNowMs()));
  });
}
