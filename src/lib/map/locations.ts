import lookUpTimeZone from '@photostructure/tz-lookup';

import { calculateDistanceMeters, type Coordinates, getCoordinates } from '../coordinates';
import { isTimeZoneSupported } from '../time-zone';
import { type PinPrecision, UNKNOWN_LOCATION, type VenueLocation } from '../venue';

/** A pin that moves less keeps its time zone: near a boundary, the server's zone is the more accurate. */
const SAME_TIME_ZONE_METERS = 10_000;
const COORDINATE_DECIMALS = 6;

export interface GeocodeMatch extends Coordinates {
  pinPrecision: PinPrecision;
  timeZone: string;
}

function getSupportedTimeZone(timeZone: string): string | null {
  return isTimeZoneSupported(timeZone) ? timeZone : null;
}

/** `match` is null for an address that the geocoder does not know. */
export function buildGeocodedLocation(match: GeocodeMatch | null, nowMs: number): VenueLocation {
  if (!match) return { ...UNKNOWN_LOCATION, locatedAtMs: nowMs };
  return { ...match, timeZone: getSupportedTimeZone(match.timeZone), locatedAtMs: nowMs };
}

export function buildManualLocation(
  previous: VenueLocation,
  point: Coordinates,
  nowMs: number,
): VenueLocation {
  const previousPoint = getCoordinates(previous);
  const isNearby = previousPoint && calculateDistanceMeters(previousPoint, point) < SAME_TIME_ZONE_METERS;
  return {
    latitude: Number(point.latitude.toFixed(COORDINATE_DECIMALS)),
    longitude: Number(point.longitude.toFixed(COORDINATE_DECIMALS)),
    timeZone: isNearby
      ? previous.timeZone
      : getSupportedTimeZone(lookUpTimeZone(point.latitude, point.longitude)),
    pinPrecision: 'manual',
    locatedAtMs: nowMs,
  };
}

export function getLocation({ latitude, longitude, timeZone, pinPrecision, locatedAtMs }: VenueLocation) {
  return { latitude, longitude, timeZone, pinPrecision, locatedAtMs };
}
