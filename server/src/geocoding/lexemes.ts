import { isStreetType } from './abbreviations';

/** A lexeme carries its field, so that Sacramento Street never matches the town of Sacramento. */
const FIELD_PREFIXES = { name: 'n', category: 'c', houseNumber: 'h', street: 's', town: 't', area: 'a' };

export type Field = keyof typeof FIELD_PREFIXES;

/** `values` are normalized words or area codes, so they contain no tsquery or tsvector syntax. */
export function createLexemes(field: Field, values: string[]): string[] {
  return values.map((value) => `${FIELD_PREFIXES[field]}_${value}`);
}

export function omitArticles(words: string[]): string[] {
  return words.filter((word) => word !== 'the');
}

/** Counts the words that identify a street: 1 for "Pine St", 3 for "S Van Ness Ave". */
export function countStreetWords(words: string[]): number {
  return words.filter((word) => !isStreetType(word)).length;
}
