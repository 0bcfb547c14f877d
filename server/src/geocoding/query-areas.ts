import { findAreaCodes, findZipCenter, isInArea } from './gazetteer';
import { type Locality } from './gazetteer-data';
import { normalizeWords } from './normalize';

const MAX_NAME_WORD_COUNT = 5;
const ZIP_EXTENSION = /(?<=\b\d{5})-\d{4}\b/g;
const CANADIAN_OR_BRITISH_POSTCODE = /\b(?:[a-z]\d[a-z] ?\d[a-z]\d|[a-z]{1,2}\d[a-z\d]? \d[a-z]{2})\b/gi;
/** Elsewhere many regions share a name with a town, so a region counts only before its country. */
const COUNTRIES_ADDRESSED_BY_REGION = ['US', 'CA', 'GB', 'AU'];

/** The words of a query, grouped by the commas and line breaks between them. */
export type Segments = string[][];

/** A query without its country, ZIP code and region. */
export interface AreaSplit {
  segments: Segments;
  areaCodes: string[];
  /** The words that were read as the area. */
  areaWords: string[];
  zipCenter?: Locality;
}

export function dropLastWords(segments: Segments, wordCount: number): Segments {
  const remainingWords = segments.at(-1)?.slice(0, -wordCount) ?? [];
  return [...segments.slice(0, -1), remainingWords].filter((words) => words.length > 0);
}

/** Lists the endings of the last segment that could be a name, longest first. */
export function listSuffixes(segments: Segments): string[][] {
  const words = segments.at(-1)?.slice(-MAX_NAME_WORD_COUNT) ?? [];
  return words.map((_, index) => words.slice(index));
}

function splitArea(split: AreaSplit, isAllowed: (areaCode: string) => boolean): AreaSplit | undefined {
  for (const areaWords of listSuffixes(split.segments)) {
    const areaCodes = findAreaCodes(areaWords).filter(isAllowed);
    if (areaCodes.length > 0) {
      return { ...split, segments: dropLastWords(split.segments, areaWords.length), areaCodes, areaWords };
    }
  }
  return undefined;
}

function splitCountry(split: AreaSplit): AreaSplit | undefined {
  return splitArea(split, (areaCode) => !areaCode.includes('.'));
}

function splitRegion(split: AreaSplit): AreaSplit | undefined {
  const countries = split.areaCodes.length > 0 ? split.areaCodes : COUNTRIES_ADDRESSED_BY_REGION;
  return splitArea(split, (areaCode) => areaCode.includes('.') && isInArea(areaCode, countries));
}

function splitZipCode(split: AreaSplit): AreaSplit {
  const lastWord = split.segments.at(-1)?.at(-1) ?? '';
  if (!/^\d{5}$/.test(lastWord)) return split;
  return { ...split, segments: dropLastWords(split.segments, 1), zipCenter: findZipCenter(lastWord) };
}

/**
 * Lists the ways to read the end of `text` as an area, most likely first. There are several because
 * "New York" is also a town, "Georgia" a country and "Ct" a street type.
 */
export function listAreaSplits(text: string): AreaSplit[] {
  const segments = text
    .replace(ZIP_EXTENSION, '')
    .replace(CANADIAN_OR_BRITISH_POSTCODE, '')
    .split(/[,;\n]/)
    .map(normalizeWords)
    .filter((words) => words.length > 0);
  const unsplit = { segments, areaCodes: [], areaWords: [] };

  const domestic = splitZipCode(unsplit);
  const country = splitCountry(domestic);
  const international = country && splitZipCode(country);
  return [splitRegion(domestic), international && splitRegion(international), international, domestic].filter(
    (split) => split !== undefined,
  );
}
