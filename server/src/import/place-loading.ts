import type pg from 'pg';

import { insertRows, type LocatedFeature } from './feature-staging';
import { LocalityIndex } from './locality-index';
import { formatLocality, parseTownKey } from '../geocoding/gazetteer';
import { type Locality } from '../geocoding/gazetteer-data';
import { countStreetWords, createLexemes, omitArticles } from '../geocoding/lexemes';
import { isHouseNumber, normalizeWords } from '../geocoding/normalize';

function parseSearchWords(text = ''): string[] {
  return [...new Set(omitArticles(normalizeWords(text)))];
}

/** Returns one row of the places table for each house number of a feature, and its words. */
function createPlaceRows({ lat, lng, feature }: LocatedFeature, nearest: Locality) {
  // Only a tagged postcode is shown: the nearest ZIP center often belongs to a neighboring code.
  const { name, category, houseNumbers, street, postcode, town = nearest.town } = feature;
  const nameWords = parseSearchWords(name);
  const streetWords = parseSearchWords(street);
  const sharedLexemes = [
    ...createLexemes('name', nameWords),
    ...createLexemes('category', name ? parseSearchWords(category) : []),
    ...createLexemes('street', streetWords),
    // The nearest ZIP center may be across the town line, so it does not override a tagged town.
    ...createLexemes('town', (feature.postcode ? [town, nearest.town] : [town]).map(parseTownKey)),
    ...createLexemes('area', [nearest.regionCode, nearest.regionCode.slice(0, 2)]),
  ];
  const rows = (houseNumbers?.split(/\s*[;,]\s*(?=\d)/) ?? [undefined]).map((houseLabel) => {
    const numbers = parseSearchWords(houseLabel).filter(isHouseNumber).map(Number);
    return {
      lat,
      lng,
      name,
      house_label: houseLabel,
      house_number: numbers[0],
      street,
      locality: formatLocality({ town, regionCode: nearest.regionCode, postcode }),
      name_word_count: nameWords.length,
      street_word_count: countStreetWords(streetWords),
      lexemes: [...sharedLexemes, ...createLexemes('houseNumber', numbers.map(String))].join(' '),
    };
  });
  return { rows, words: [...nameWords, ...streetWords] };
}

/** Replaces the geocoder's data and returns the row count. Readers see the old data until the transaction commits. */
export async function replacePlaces(
  client: pg.Client,
  batches: AsyncIterable<LocatedFeature[]>,
  onProgress: (message: string) => void,
): Promise<number> {
  const localityIndex = new LocalityIndex();
  // TRUNCATE would block readers.
  await client.query('DELETE FROM places; DELETE FROM place_words');
  let rowCount = 0;
  for await (const batch of batches) {
    const places = batch.map((located) =>
      createPlaceRows(located, localityIndex.findLocality(located, located.feature.postcode)),
    );
    const rows = places.flatMap((place) => place.rows);
    const words = new Set(places.flatMap((place) => place.words));
    await insertRows(client, 'places', rows);
    await insertRows(
      client,
      'place_words',
      [...words].map((word) => ({ word })),
    );
    rowCount += rows.length;
    onProgress(`Indexing places: ${rowCount}`);
  }
  return rowCount;
}
