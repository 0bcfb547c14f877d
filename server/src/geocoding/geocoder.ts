import { formatLocality } from './gazetteer';
import { type GeocodeMatch, matchPlace } from './place-matching';
import { parseQuery } from './query-towns';
import { type Database } from '../db/database';

/** Finds `text` among the imported places, or else the center of the ZIP code or town that it names. */
export async function geocodeText(database: Database, text: string): Promise<GeocodeMatch | undefined> {
  const queries = parseQuery(text);
  for (const query of queries) {
    const match = await matchPlace(database, query);
    if (match) return match;
  }
  const center = queries.find((query) => query.center)?.center;
  if (!center) return undefined;
  return {
    lat: center.lat,
    lng: center.lng,
    formattedAddress: formatLocality(center),
    matchPrecision: center.postcode ? 'postcode' : 'town',
  };
}
