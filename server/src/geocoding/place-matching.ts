import { calculateDistanceKm, type Coordinate } from '../coordinates';
import { endsWithStreetType, isStreetType } from './abbreviations';
import { omitArticles } from './lexemes';
import { isHouseNumber } from './normalize';
import {
  type Candidate,
  findAddresses,
  findCorrections,
  findNamedPlaces,
  findStreetPoints,
  type PlaceSearch,
  type StreetAddress,
} from './place-queries';
import { type Segments } from './query-areas';
import { type ParsedQuery } from './query-towns';
import { type Database } from '../db/database';

/** Equally good candidates that are further apart than this are different places. */
const SAME_PLACE_DISTANCE_KM = 0.5;
// These two bound the database work of one request.
const MAX_SEARCH_WORD_COUNT = 20;
const MAX_ADDRESS_COUNT = 3;

export interface GeocodeMatch extends Coordinate {
  formattedAddress: string;
  matchPrecision: 'address' | 'place' | 'street' | 'postcode' | 'town';
}

function createMatch(candidate: Candidate, matchPrecision: 'address' | 'place' | 'street'): GeocodeMatch {
  const { lat, lng, name, houseLabel, street, locality } = candidate;
  const address = [houseLabel, street].filter(Boolean).join(' ');
  const parts = { address: [address], place: [name, address], street: [street] }[matchPrecision];
  return { lat, lng, formattedAddress: [...parts, locality].filter(Boolean).join(', '), matchPrecision };
}

/** Returns the best candidate, unless an equally good one is somewhere else. */
function selectUnambiguous(candidates: Candidate[]): Candidate | undefined {
  const [best] = candidates;
  const isAmbiguous = candidates.some(
    (other) => other.rank === best?.rank && calculateDistanceKm(best, other) > SAME_PLACE_DISTANCE_KM,
  );
  return isAmbiguous ? undefined : best;
}

function isStreetName(words: string[]): boolean {
  return words.length > 1 || (words.length === 1 && !isStreetType(words[0]));
}

/** Reads "Joe's 5 Main St" and "Torstrasse 5". There is one result for each number that could be the house's. */
function listStreetAddresses(words: string[]): StreetAddress[] {
  const isNumberLast = words.findIndex(isHouseNumber) === words.length - 1;
  return words.flatMap((word, index) => {
    const streetWords = isNumberLast ? words.slice(0, -1) : words.slice(index + 1);
    return isHouseNumber(word) && isStreetName(streetWords)
      ? [{ houseNumber: Number(word), streetWords }]
      : [];
  });
}

async function matchName(search: PlaceSearch, words: string[]): Promise<GeocodeMatch | undefined> {
  const candidates = await findNamedPlaces(search, words);
  // At least a third of the name must be typed: "Bimbo's" finds "Bimbo's 365 Club".
  const best = selectUnambiguous(
    candidates.filter(({ rank, nameWordCount }) => rank * 3 <= nameWordCount * 2),
  );
  return best && createMatch(best, 'place');
}

async function matchStreet(search: PlaceSearch, words: string[]): Promise<GeocodeMatch | undefined> {
  const [best] =
    isStreetName(words) && endsWithStreetType(words) ? await findStreetPoints(search, words) : [];
  return best && createMatch(best, 'street');
}

async function matchAddressInTown(
  search: PlaceSearch,
  address: StreetAddress,
): Promise<GeocodeMatch | undefined> {
  const [[exact], [nearest]] = await Promise.all([
    findAddresses(search, address),
    findStreetPoints(search, address.streetWords, address.houseNumber),
  ]);
  // A nearby number on the typed street is better than the same number on a street with a longer name.
  if (exact && exact.rank === nearest?.rank) return createMatch(exact, 'address');
  return nearest && createMatch(nearest, 'street');
}

/** Inside a town, a segment that does not match (a venue's name, a neighborhood) may be ignored. */
async function matchInTown(search: PlaceSearch, segments: Segments): Promise<GeocodeMatch | undefined> {
  // The last number comes first, since a name before the address may contain one too.
  const addresses = segments.flatMap(listStreetAddresses).reverse().slice(0, MAX_ADDRESS_COUNT);
  let nearestNumber: GeocodeMatch | undefined;
  for (const address of addresses) {
    const match = await matchAddressInTown(search, address);
    if (match?.matchPrecision === 'address') return match;
    nearestNumber ??= match;
  }
  const words = segments.flat();
  if (addresses.length > 0) return (await matchName(search, words)) ?? nearestNumber;

  const match = (await matchStreet(search, words)) ?? (await matchName(search, words));
  return match ?? (segments.length > 1 ? matchInTown(search, segments.slice(0, 1)) : undefined);
}

/** Without a town, every word must match, and in one location only. */
async function matchAnywhere(search: PlaceSearch, segments: Segments): Promise<GeocodeMatch | undefined> {
  const words = segments.flat();
  const address = listStreetAddresses(words).find(
    ({ streetWords }) => streetWords.length === words.length - 1,
  );
  const best = address && selectUnambiguous(await findAddresses(search, address));
  return best ? createMatch(best, 'address') : matchName(search, words);
}

/** Searches the imported places for `query` as typed, and then with typos corrected. */
export async function matchPlace(database: Database, query: ParsedQuery): Promise<GeocodeMatch | undefined> {
  const segments = query.segments.map(omitArticles).filter((segment) => segment.length > 0);
  const words = segments.flat();
  if (words.length === 0 || words.length > MAX_SEARCH_WORD_COUNT) return undefined;

  const matchSegments = query.townKeys.length > 0 ? matchInTown : matchAnywhere;
  const match = await matchSegments({ database, query, corrections: new Map() }, segments);
  if (match) return match;

  const corrections = await findCorrections(database, words);
  return corrections.size > 0 ? matchSegments({ database, query, corrections }, segments) : undefined;
}
