import { canonicalizeWord } from './abbreviations';

const UNIT =
  /(?:\b(?:suite|ste|unit|apt|apartment|room|floor)\b\.?\s*#?|#)\s*(?:[a-z]?-?\d+[a-z]?|[a-z])\b|\b\d+(?:st|nd|rd|th) (?:floor|fl)\b/g;
const DOTTED_INITIALS = /\b(?:[a-z]\.)+[a-z]\b/g;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const MIN_TYPO_WORD_LENGTH = 4;
const MAX_TYPO_WORD_LENGTH = 30;

/** Splits `text` into canonical words of letters and digits. Import and query both use it. */
export function normalizeWords(text: string): string[] {
  const words = text
    .replace(/['’‘`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('&', ' and ')
    .replace(UNIT, ' ')
    .replace(DOTTED_INITIALS, (initials) => initials.replaceAll('.', ''))
    // "767B" and "767 1/2" are at number 767.
    .replace(/\b(\d+)(?:[a-z]| 1\/2)\b/g, '$1')
    .match(/[\p{L}\p{N}]+/gu);
  return (words ?? []).map(canonicalizeWord);
}

export function isHouseNumber(word = ''): boolean {
  return /^\d{1,6}$/.test(word);
}

/** Lists, in canonical form, the strings that differ from `word` by one missing, extra, wrong or transposed letter. */
export function listTypoCorrections(word: string, minLength = MIN_TYPO_WORD_LENGTH): string[] {
  if (/\d/.test(word) || word.length > MAX_TYPO_WORD_LENGTH) return [];
  const corrections = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    corrections.add(head + tail.slice(1));
    corrections.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      corrections.add(head + letter + tail);
      corrections.add(head + letter + tail.slice(1));
    }
  }
  return [...corrections]
    .filter((correction) => correction !== word && correction.length >= minLength)
    .map(canonicalizeWord);
}
