import { parseAmountCents } from '../money';
import { normalizeText } from '../text';

const MAX_QUERY_LENGTH = 200;
const MAX_TERM_COUNT = 12;

/** One word of a query. A record matches when it matches every term. */
export interface SearchTerm {
  word: string;
  /** The record's text must contain one of these: the word itself, or its corrections. */
  spellings: string[];
  /** Set for a word that reads as an amount, which then also matches by value. */
  amountRange: { minCents: number; maxCents: number } | null;
}

/** Digits that are not typed yet match anything, so "32" and "32.4" both find 32.48. */
function parseAmountRange(word: string): SearchTerm['amountRange'] {
  const minCents = parseAmountCents(word.replace(/^[-−+]/, ''));
  if (minCents === null || minCents === 0) return null;
  const decimalCount = /[.,](\d{1,2})\D*$/.exec(word)?.[1]?.length ?? 0;
  return { minCents, maxCents: minCents + 10 ** (2 - decimalCount) - 1 };
}

export function parseSearchTerms(query: string): SearchTerm[] {
  return normalizeText(query.slice(0, MAX_QUERY_LENGTH))
    .split(' ')
    .filter(Boolean)
    .slice(0, MAX_TERM_COUNT)
    .map((word) => word.replace(/[.,;:!?]+$/, '') || word)
    .map((word) => ({ word, spellings: [word], amountRange: parseAmountRange(word) }));
}

/** The terms that only a record's text can match. */
export function listTextTerms(terms: SearchTerm[]): SearchTerm[] {
  return terms.filter((term) => !term.amountRange);
}

export function hasSpelling(normalizedText: string, { spellings }: SearchTerm): boolean {
  return spellings.some((spelling) => normalizedText.includes(spelling));
}

export function containsAmount(query: string): boolean {
  return parseSearchTerms(query).some((term) => term.amountRange !== null);
}
