import { createParsedField } from './fields';
import { convertFromMiles, type DistanceUnit } from './locale';
import { parseHundredths } from './money';

const MAX_DISTANCE = 10_000;

/** Returns null for `text` that is not a number from 0 to `MAX_DISTANCE`. */
export function parseDistance(text: string): number | null {
  const hundredths = parseHundredths(text);
  return hundredths !== null && hundredths <= MAX_DISTANCE * 100 ? hundredths / 100 : null;
}

/** Outputs the distance in the unit that it was typed in, and 0 for empty text. */
export const distanceField = createParsedField(
  parseDistance,
  () => 'Enter a distance up to 10,000, like 24 or 12.5.',
).transform((distance) => distance ?? 0);

export function formatDistanceInput(distanceMiles: number, unit: DistanceUnit): string {
  return distanceMiles === 0 ? '' : String(Math.round(convertFromMiles(distanceMiles, unit) * 100) / 100);
}
