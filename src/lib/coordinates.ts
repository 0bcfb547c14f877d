export interface Coordinates {
  latitude: number;
  longitude: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns null for a venue that has no pin. */
export function getCoordinates({
  latitude,
  longitude,
}: Record<keyof Coordinates, number | null>): Coordinates | null {
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(first: Coordinates, second: Coordinates): number {
  const firstLatitude = first.latitude * RADIANS_PER_DEGREE;
  const secondLatitude = second.latitude * RADIANS_PER_DEGREE;
  const longitudeDifference = (second.longitude - first.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((secondLatitude - firstLatitude) / 2) ** 2 +
    Math.cos(firstLatitude) * Math.cos(secondLatitude) * Math.sin(longitudeDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}
