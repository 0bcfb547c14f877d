import { calculateDistanceKm } from '../coordinates';
import { endsWithStreetType } from './abbreviations';
import { createTownKey, findTowns, isInArea, parseTownKey } from './gazetteer';
import { type Locality, type Town } from './gazetteer-data';
import { listTypoCorrections } from './normalize';
import { type AreaSplit, dropLastWords, listAreaSplits, listSuffixes, type Segments } from './query-areas';

const MAJOR_TOWN_POPULATION = 100_000;
/** A town wins over its namesakes when it is this many times as large as the next. */
const DOMINANT_POPULATION_RATIO = 10;
/** A ZIP code this close to a town's centre serves it, whatever its postal name (Hollywood, 90028). */
const NEARBY_ZIP_DISTANCE_KM = 3;

/** One interpretation of a query. */
export interface ParsedQuery {
  /** The words before the town. */
  segments: Segments;
  /** A match must be in one of these towns and areas. An empty list is no restriction. */
  townKeys: string[];
  areaCodes: string[];
  /** The answer when no imported place matches. */
  centre?: Locality;
}

function findTownsAllowingTypo(townKey: string, split: AreaSplit): Town[] {
  const isInQueryArea = (town: Town) => isInArea(town.regionCode, split.areaCodes);
  const namesakes = findTowns(townKey);
  if (namesakes.length > 0) return namesakes.filter(isInQueryArea);

  const corrections = listTypoCorrections(townKey)
    .map((key) => findTowns(key).filter(isInQueryArea))
    .filter(([largest]) => largest && (isQualified(split) || largest.population >= MAJOR_TOWN_POPULATION));
  return corrections.length === 1 ? corrections.flat() : [];
}

function isQualified(split: AreaSplit): boolean {
  return split.areaCodes.length > 0 || split.zipCentre !== undefined;
}

/** Ignores a ZIP code that contradicts the area. */
function getZipCentre({ zipCentre, areaCodes }: AreaSplit): Locality | undefined {
  return zipCentre && isInArea(zipCentre.regionCode, areaCodes) ? zipCentre : undefined;
}

function isZipOfTown(zipCentre: Locality, town: Town): boolean {
  const hasSameName =
    zipCentre.regionCode === town.regionCode && parseTownKey(zipCentre.town) === parseTownKey(town.town);
  return hasSameName || calculateDistanceKm(zipCentre, town) <= NEARBY_ZIP_DISTANCE_KM;
}

/** Returns undefined when the query does not tell `towns` apart. */
function selectCentre(towns: Town[], zipCentre: Locality | undefined): Locality | undefined {
  if (zipCentre && towns.some((town) => isZipOfTown(zipCentre, town))) return zipCentre;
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
  return listSuffixes(split.segments).flatMap((townWords) => {
    const towns = findTownsAllowingTypo(createTownKey(townWords), split);
    const [largest] = towns;
    if (!largest) return [];

    const centre = selectCentre(towns, getZipCentre(split));
    const isCertain = isCertainlyTown(split, townWords.length);
    const query: ParsedQuery = {
      segments: dropLastWords(split.segments, townWords.length),
      townKeys: [largest, centre ?? largest].map(({ town }) => parseTownKey(town)),
      areaCodes: centre ? [centre.regionCode] : split.areaCodes,
      centre: isCertain ? centre : undefined,
    };
    return [{ query, isCertain, isMajor: largest.population >= MAJOR_TOWN_POPULATION }];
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

/** A ZIP code stands for its town. */
function parseWithoutTown(split: AreaSplit): ParsedQuery {
  const centre = getZipCentre(split);
  return centre
    ? {
        segments: split.segments,
        townKeys: [parseTownKey(centre.town)],
        areaCodes: [centre.regionCode],
        centre,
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
    if (unknownTown) return [...queries, unknownTown];
  }
  const bareArea = splits.find((split) => split.segments.length === 0);
  return bareArea ? [parseWithoutTown(bareArea)] : [...queries, ...splits.map(parseWithoutTown).reverse()];
}
