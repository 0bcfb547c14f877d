import { distance } from 'geokdbush';
import { z } from 'zod';

export interface Coordinate {
  lat: number;
  lng: number;
}

// z.coerce.number() would read an empty parameter as 0.
function createDegreesSchema(limit: number) {
  const message = `must be a number from -${limit} to ${limit}`;
  return z.string(message).trim().min(1).transform(Number).pipe(z.number(message).min(-limit).max(limit));
}

export const latitudeSchema = createDegreesSchema(90);
export const longitudeSchema = createDegreesSchema(180);

export const coordinatePairSchema = z
  .string('must be LAT,LNG')
  .transform((text) => text.split(','))
  .pipe(z.tuple([latitudeSchema, longitudeSchema], 'must be LAT,LNG'))
  .transform(([lat, lng]): Coordinate => ({ lat, lng }));

export function calculateDistanceKm(from: Coordinate, to: Coordinate): number {
  return distance(from.lng, from.lat, to.lng, to.lat);
}
