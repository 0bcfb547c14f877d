import { and, desc, eq, inArray, isNull, lte, ne, or } from 'drizzle-orm';

import type { MapVenue } from '@/lib/map/pins';

import type { BookingCondition } from './booking-conditions';
import type { Db } from './database';
import { buildJsonObject, defineJsonSelection, readRecords } from './json-select';
import { bookings } from './schema/bookings';
import { venues } from './schema/venues';

const { id, name, address, status, latitude, longitude, pinPrecision, locatedAtMs } = venues;
const mapVenueSelection = defineJsonSelection(
  buildJsonObject({ id, name, address, status, latitude, longitude, pinPrecision, locatedAtMs }),
);

/** Every active venue, by name. */
export function selectMapVenues(db: Db): Promise<MapVenue[]> {
  return readRecords(
    db.select(mapVenueSelection).from(venues).where(eq(venues.isArchived, false)).orderBy(venues.searchText),
  );
}

/** Addresses without a pin that were never geocoded, or last by `latestAttemptMs`. Newest venue first. */
export function selectUnlocatedAddresses(db: Db, latestAttemptMs: number, limit: number) {
  return db
    .select({ id: venues.id, address: venues.address })
    .from(venues)
    .where(
      and(
        isNull(venues.latitude),
        ne(venues.address, ''),
        or(isNull(venues.locatedAtMs), lte(venues.locatedAtMs, latestAttemptMs)),
      ),
    )
    .orderBy(desc(venues.createdAtMs))
    .limit(limit);
}

export function matchOtherTimeZone(timeZone: string): BookingCondition {
  return ne(bookings.timeZone, timeZone);
}

export function matchVenueWithoutTimeZone(db: Db): BookingCondition {
  return inArray(bookings.venueId, db.select({ id }).from(venues).where(isNull(venues.timeZone)));
}
