import { formatLocality } from './gazetteer';
import { type GeocodeMatch, matchPlace } from './place-matching';
import { parseQuery } from './query-towns';
import { type Database } from '../db/database';

/** Finds `text` among the imported places, or else the centre of the ZIP code or town that it names. */
export async function geocodeText(database: Database, text: string): Promise<GeocodeMatch | undefined> {
  const queries = parseQuery(text);
  for (const query of queries) {
    const match = await matchPlace(database, query);
    if (match) return match;
  }
  const centre = queries.find((query) => query.centre)?.centre;
  if (!centre) return undefined;
  return {
    lat: centre.lat,
    lng: centre.lng,
    formattedAddress: formatLocality(centre),
    matchPrecision: centre.postcode ? 'postcode' : 'town',
  };
}
