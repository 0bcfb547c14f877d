import { calculateDistanceKm } from '../coordinates';
import { endsWithStreetType } from './abbreviations';
import { createTownKey, findTowns, isInArea, parseTownKey } from './gazetteer';
import { type Locality, type Town } from './gazetteer-data';
import { listTypoCorrections } from './normalize';
import { type AreaSplit, dropLastWords, listAreaSplits, listSuffixes, type Segments } from './query-areas';

const MAJOR_TOWN_POPULATION = 100_000;
/** A town wins over its namesakes when it is this many times as large as the next. */
const DOMINANT_POPULATION_RATIO = 10;
/** A ZIP code this close to a town's center serves it, whatever its postal name (Hollywood, 90028). */
const NEARBY_ZIP_DISTANCE_KM = 3;
/** In a name of several words, a typo is also corrected in "San" or "New". */
const MIN_TOWN_WORD_LENGTH = 3;
const MAX_MISSPELLED_TOWN_LENGTH = 30;

/** One interpretation of a query. */
export interface ParsedQuery {
  /** The words before the town. */
  segments: Segments;
  /** A match must be in one of these towns and areas. An empty list is no restriction. */
  townKeys: string[];
  areaCodes: string[];
  /** The answer when no imported place matches. */
  center?: Locality;
}

function findTownsInArea(townWords: string[], split: AreaSplit): Town[] {
  return findTowns(createTownKey(townWords)).filter((town) => isInArea(town.regionCode, split.areaCodes));
}

/** Corrects one typo in a name that no town has. Returns no towns when the correction is ambiguous. */
function findMisspelledTowns(townWords: string[], split: AreaSplit): Town[] {
  const townKey = createTownKey(townWords);
  if (townKey.length > MAX_MISSPELLED_TOWN_LENGTH || findTowns(townKey).length > 0) return [];
  const minWordLength = townWords.length > 1 ? MIN_TOWN_WORD_LENGTH : undefined;
  const corrections = townWords
    .flatMap((word, index) =>
      listTypoCorrections(word, minWordLength).map((correction) => townWords.with(index, correction)),
    )
    .map((words) => findTownsInArea(words, split))
    .filter((towns) => towns.length > 0);
  if (corrections.length === 1 && isQualified(split)) return corrections.flat();

  const majorCorrections = corrections.filter((towns) => towns.some(isMajorTown));
  return majorCorrections.length === 1 ? majorCorrections.flat() : [];
}

/** Lists the endings of the last segment, longest first, with the towns that each names. */
function listTownSuffixes(split: AreaSplit): { townWords: string[]; towns: Town[] }[] {
  const suffixes = listSuffixes(split.segments).map((townWords) => ({
    townWords,
    towns: findTownsInArea(townWords, split),
  }));
  const hasExactTown = suffixes.some(({ towns }) => towns.length > 0);
  return suffixes.map(({ townWords, towns }) => {
    // "12 Worth Chicago" is in Chicago, but "12 Elm St, Worth Chicago" is in North Chicago.
    const followsComma = split.segments.length > 1 && townWords.length === split.segments.at(-1)?.length;
    const mayBeMisspelled = towns.length === 0 && (followsComma || !hasExactTown);
    return { townWords, towns: mayBeMisspelled ? findMisspelledTowns(townWords, split) : towns };
  });
}

function isMajorTown(town: Town): boolean {
  return town.population >= MAJOR_TOWN_POPULATION;
}

function isQualified(split: AreaSplit): boolean {
  return split.areaCodes.length > 0 || split.zipCenter !== undefined;
}

/** Ignores a ZIP code that contradicts the area. */
function getZipCenter({ zipCenter, areaCodes }: AreaSplit): Locality | undefined {
  return zipCenter && isInArea(zipCenter.regionCode, areaCodes) ? zipCenter : undefined;
}

function isZipOfTown(zipCenter: Locality, town: Town): boolean {
  const hasSameName =
    zipCenter.regionCode === town.regionCode && parseTownKey(zipCenter.town) === parseTownKey(town.town);
  return hasSameName || calculateDistanceKm(zipCenter, town) <= NEARBY_ZIP_DISTANCE_KM;
}

/** Returns undefined when the query does not tell `towns` apart. */
function selectCenter(towns: Town[], zipCenter: Locality | undefined): Locality | undefined {
  if (zipCenter && towns.some((town) => isZipOfTown(zipCenter, town))) return zipCenter;
  const [largest, next] = towns;
  if (!largest || !next) return largest;
  const requiredPopulation = Math.max(MAJOR_TOWN_POPULATION, next.population * DOMINANT_POPULATION_RATIO);
  return largest.population >= requiredPopulation ? largest : undefined;
}

/** Whether the last words can only be a town, unlike those of "Cafe Berlin" or "12 Hartford Ct". */
function isCertainlyTown(split: AreaSplit, townWordCount: number): boolean {
  const precedingWords = split.segments.at(-1)?.slice(0, -townWordCount) ?? [];
  const followsStreet = precedingWords.length >= 3 && endsWithStreetType(precedingWords);
  const precedesArea = split.areaWords.length > 0 && !endsWithStreetType(split.areaWords);
  return precedingWords.length === 0 || followsStreet || precedesArea;
}

/** Reads each ending of the last segment that names a known town. */
function parseKnownTowns(split: AreaSplit) {
  return listTownSuffixes(split).flatMap(({ townWords, towns }) => {
    const [largest] = towns;
    if (!largest) return [];

    const center = selectCenter(towns, getZipCenter(split));
    const isCertain = isCertainlyTown(split, townWords.length);
    const query: ParsedQuery = {
      segments: dropLastWords(split.segments, townWords.length),
      townKeys: [largest, center ?? largest].map(({ town }) => parseTownKey(town)),
      areaCodes: center ? [center.regionCode] : split.areaCodes,
      center: isCertain ? center : undefined,
    };
    return [{ query, isCertain, isMajor: isMajorTown(largest) }];
  });
}

/** Reads the last segment as a town that only OpenStreetMap may know, unless it looks like a street. */
function parseUnknownTown(split: AreaSplit): ParsedQuery | undefined {
  const words = split.segments.at(-1) ?? [];
  if (split.segments.length < 2 || endsWithStreetType(words) || /\d/.test(words.join())) return undefined;
  const query = parseWithoutTown(split);
  return {
    ...query,
    segments: split.segments.slice(0, -1),
    townKeys: [createTownKey(words), ...query.townKeys],
  };
}

/** Reads "Port Washington 11050" as the town that has this ZIP code, and not as Port in Washington. */
function findTownOfZipCode(splits: AreaSplit[]): ParsedQuery | undefined {
  return splits.flatMap(parseKnownTowns).find(({ query }) => query.center?.postcode)?.query;
}

/** A ZIP code stands for its town. */
function parseWithoutTown(split: AreaSplit): ParsedQuery {
  const center = getZipCenter(split);
  return center
    ? {
        segments: split.segments,
        townKeys: [parseTownKey(center.town)],
        areaCodes: [center.regionCode],
        center,
      }
    : { segments: split.segments, townKeys: [], areaCodes: split.areaCodes };
}

/** Lists the interpretations of `text`, most likely first. None omits a town that is certain. */
export function parseQuery(text: string): ParsedQuery[] {
  const splits = listAreaSplits(text);
  const endsWithArea = splits.some((split) => split.areaCodes.length > 0);
  const queries: ParsedQuery[] = [];
  for (const split of splits) {
    // "Texas" is the state and not the village in Australia, while "New York" may be the city.
    const readsAreaAsTown = endsWithArea && split.areaCodes.length === 0;
    for (const { query, isCertain, isMajor } of parseKnownTowns(split)) {
      if (readsAreaAsTown && !isMajor) continue;
      queries.push(query);
      if (isCertain) return queries;
    }
    const unknownTown = readsAreaAsTown ? undefined : parseUnknownTown(split);
    if (unknownTown) return [...queries, findTownOfZipCode(splits) ?? unknownTown];
  }
  const bareArea = splits.find((split) => split.segments.length === 0);
  return bareArea ? [parseWithoutTown(bareArea)] : [...queries, ...splits.map(parseWithoutTown).reverse()];
}
