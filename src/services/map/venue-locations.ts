import { matchVenue } from '@/db/booking-conditions';
import type { Db } from '@/db/database';
import { selectMapVenues } from '@/db/venue-locations';
import { selectVenue, updateVenue } from '@/db/venues';
import type { Coordinates } from '@/lib/coordinates';
import { requireRecord } from '@/lib/errors';
import { buildManualLocation } from '@/lib/map/locations';
import type { VenueLocation } from '@/lib/venue';

import { applyTimeZone } from '../bookings/time-zones';
import type { ServiceContext } from '../context';

export function listMapVenues({ database }: ServiceContext) {
  return database.runQuery(selectMapVenues);
}

/** Also moves the venue's bookings to `location.timeZone`, when it is known. */
export async function writeVenueLocation(db: Db, venueId: string, location: VenueLocation) {
  await updateVenue(db, venueId, location);
  if (location.timeZone !== null) await applyTimeZone(db, matchVenue(venueId), location.timeZone);
}

/** Removes or undoes a manual pin. Without a zone in `location`, the bookings return to the phone's. */
export function revertVenueLocation(
  { database, ports }: ServiceContext,
  venueId: string,
  location: VenueLocation,
) {
  return database.runTransaction(async (db) => {
    await updateVenue(db, venueId, location);
    await applyTimeZone(db, matchVenue(venueId), location.timeZone ?? ports.device.getTimeZone());
  });
}

export function setManualPin({ database, ports }: ServiceContext, venueId: string, point: Coordinates) {
  return database.runTransaction(async (db) => {
    const venue = requireRecord(await selectVenue(db, venueId), 'venue');
    await writeVenueLocation(db, venueId, buildManualLocation(venue, point, ports.device.getNowMs()));
  });
}
