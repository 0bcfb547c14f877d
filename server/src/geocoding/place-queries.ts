import { type SQL, sql } from 'drizzle-orm';

import { createLexemes, type Field } from './lexemes';
import { listTypoCorrections } from './normalize';
import { type ParsedQuery } from './query-towns';
import { type Database } from '../db/database';
import { places, placeWords } from '../db/schema';

const MAX_CANDIDATE_COUNT = 20;

export interface PlaceSearch {
  database: Database;
  query: ParsedQuery;
  /** Other spellings that a typed word also matches. */
  corrections: Map<string, string[]>;
}

export interface StreetAddress {
  houseNumber: number;
  streetWords: string[];
}

export type Candidate = Awaited<ReturnType<typeof selectCandidates>>[number];

/** Returns the places that have a lexeme of every term. `rank` is lower for a better match. */
function selectCandidates(
  { database, query }: PlaceSearch,
  terms: string[][],
  rank: SQL,
  tieBreakers: SQL[] = [],
) {
  const tsquery = [...terms, createLexemes('town', query.townKeys), createLexemes('area', query.areaCodes)]
    .filter((lexemes) => lexemes.length > 0)
    .map((lexemes) => `(${[...new Set(lexemes)].join(' | ')})`)
    .join(' & ');
  const { center } = query;
  const proximity = center
    ? [sql`point(${places.lng}, ${places.lat}) <-> point(${center.lng}, ${center.lat})`]
    : [];
  const { lat, lng, name, houseLabel, street, locality, nameWordCount } = places;
  return database
    .select({ lat, lng, name, houseLabel, street, locality, nameWordCount, rank: rank.mapWith(Number) })
    .from(places)
    .where(sql`${places.lexemes} @@ ${tsquery}::tsquery`)
    .orderBy(rank, ...tieBreakers, ...proximity, lat, lng)
    .limit(MAX_CANDIDATE_COUNT);
}

function createTerms({ corrections }: PlaceSearch, fields: Field[], words: string[]): string[][] {
  return words.map((word) =>
    fields.flatMap((field) => createLexemes(field, [word, ...(corrections.get(word) ?? [])])),
  );
}

/** Ranks by the length of the street's name, so "Van Ness" precedes "South Van Ness". */
export function findAddresses(search: PlaceSearch, { houseNumber, streetWords }: StreetAddress) {
  const terms = [
    createLexemes('houseNumber', [String(houseNumber)]),
    ...createTerms(search, ['street'], streetWords),
  ];
  return selectCandidates(search, terms, sql`${places.streetWordCount}`);
}

/** Ranks like `findAddresses`, then by the difference from `houseNumber`. */
export function findStreetPoints(search: PlaceSearch, streetWords: string[], houseNumber?: number) {
  const tieBreakers = houseNumber === undefined ? [] : [sql`abs(${places.houseNumber} - ${houseNumber})`];
  return selectCandidates(
    search,
    createTerms(search, ['street'], streetWords),
    sql`${places.streetWordCount}`,
    tieBreakers,
  );
}

/** Ranks by how many words of the name were not typed. A category or an address may follow the name. */
export function findNamedPlaces(search: PlaceSearch, words: string[]) {
  const nameLexemes = createTerms(search, ['name'], words).flat();
  const typedWordCount = sql`length(${places.lexemes}) - length(ts_delete(${places.lexemes}, ${sql.param(nameLexemes)}::text[]))`;
  const terms = [
    ...createTerms(search, ['name'], words.slice(0, 1)),
    ...createTerms(search, ['name', 'category', 'houseNumber', 'street'], words.slice(1)),
  ];
  return selectCandidates(search, terms, sql`${places.nameWordCount} - (${typedWordCount})`);
}

/** Maps each unknown word to the imported words that are one typo away, if there are any. */
export async function findCorrections(database: Database, words: string[]): Promise<Map<string, string[]>> {
  const variantsByWord = new Map(words.map((word) => [word, listTypoCorrections(word)]));
  const rows = await database
    .select()
    .from(placeWords)
    .where(sql`${placeWords.word} = ANY(${sql.param([words, ...variantsByWord.values()].flat())}::text[])`);
  const importedWords = new Set(rows.map((row) => row.word));

  const corrections = new Map<string, string[]>();
  for (const [word, variants] of variantsByWord) {
    const matches = variants.filter((variant) => importedWords.has(variant));
    if (!importedWords.has(word) && matches.length > 0) corrections.set(word, matches);
  }
  return corrections;
}
