import { sumBy } from '../collections';
import type { SearchTerm } from './terms';

// A typo is one inserted, deleted or substituted letter, or two adjacent letters transposed.

const MIN_CORRECTABLE_QUERY_LENGTH = 4;
const MIN_LONG_WORD_LENGTH = 7;
const MAX_SPELLING_COUNT = 8;

/** Numbers and words with symbols are taken as typed. */
const CORRECTABLE_WORD = /^[\p{L}-]{2,30}$/u;
const SEPARATORS = '\\s.,;:!?()"“”/@&-';

const MATCH_COSTS = { exact: 0, typoInWord: 2, typoInPrefix: 3 };

interface WordMatch {
  spelling: string;
  cost: number;
}

function transposeLetters(word: string, index: number): string {
  return word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
}

export function canCorrectTerms(terms: SearchTerm[]): boolean {
  const correctableTerms = terms.filter(({ word }) => CORRECTABLE_WORD.test(word));
  return sumBy(correctableTerms, ({ word }) => word.length) >= MIN_CORRECTABLE_QUERY_LENGTH;
}

/**
 * Returns a term that matches every text within one typo of `term`, and some others. A typo leaves
 * one half of the word intact, unless it transposes the two letters where the halves meet. A long
 * word's halves leave a letter out between them; a short word adds that transposition instead.
 */
export function widenTerm(term: SearchTerm): SearchTerm {
  const { word } = term;
  if (!CORRECTABLE_WORD.test(word)) return term;
  const middleIndex = Math.floor(word.length / 2);
  const firstHalf = word.slice(0, middleIndex);
  const spellings =
    word.length >= MIN_LONG_WORD_LENGTH
      ? [firstHalf, word.slice(middleIndex + 1)]
      : [firstHalf, word.slice(middleIndex), transposeLetters(word, middleIndex - 1)];
  return { ...term, spellings };
}

/** Regular expression alternatives for every text that one typo turns into `word`. */
function buildTypoPattern(word: string): string {
  const alternatives = word.split('').flatMap((letter, index) => {
    const before = word.slice(0, index);
    const after = word.slice(index + 1);
    const isInnerLetter = before !== '' && after !== '';
    const wildcard = isInnerLetter ? '.' : `[^${SEPARATORS}]`;
    return [
      before + wildcard + letter + after,
      before + wildcard + after,
      transposeLetters(word, index),
      before + after,
    ];
  });
  return alternatives.join('|');
}

function createWordMatcher(word: string): (text: string) => WordMatch | null {
  const exactMatch = { spelling: word, cost: MATCH_COSTS.exact };
  // `widenTerm` left such a word unchanged, so every text has already matched it.
  if (!CORRECTABLE_WORD.test(word)) return () => exactMatch;

  const typoPattern = buildTypoPattern(word);
  const wholeWord = new RegExp(`(?:^|[${SEPARATORS}])(${typoPattern})(?:$|[${SEPARATORS}])`);
  const wordPrefix = new RegExp(`(?:^|[${SEPARATORS}])((?:${typoPattern})[^${SEPARATORS}]*)`);
  return (text) => {
    if (text.includes(word)) return exactMatch;
    const prefixedWord = wordPrefix.exec(text)?.[1];
    if (!prefixedWord) return null;
    const spelling = wholeWord.exec(text)?.[1];
    if (spelling) return { spelling, cost: MATCH_COSTS.typoInWord };
    if (word.length < MIN_CORRECTABLE_QUERY_LENGTH) return null;
    return { spelling: prefixedWord, cost: MATCH_COSTS.typoInPrefix };
  };
}

/**
 * Respells `terms` with the words of those `texts` that need the fewest corrections. `texts` are the
 * matches of the widened terms. Returns null when none is within one typo per word.
 */
export function correctTerms(terms: SearchTerm[], texts: string[]): SearchTerm[] | null {
  const matchers = terms.map(({ word }) => createWordMatcher(word));
  let lowestCost = Infinity;
  let bestReadings: WordMatch[][] = [];

  for (const text of texts) {
    const reading: WordMatch[] = [];
    for (const matchWord of matchers) {
      const match = matchWord(text);
      if (!match) break;
      reading.push(match);
    }
    if (reading.length < terms.length) continue;

    const cost = sumBy(reading, (match) => match.cost);
    if (cost < lowestCost) {
      lowestCost = cost;
      bestReadings = [];
    }
    if (cost === lowestCost) bestReadings.push(reading);
  }
  if (bestReadings.length === 0) return null;

  return terms.map((term, index) => {
    const spellings = new Set(bestReadings.flatMap((reading) => reading[index]?.spelling ?? []));
    return { ...term, spellings: [...spellings].slice(0, MAX_SPELLING_COUNT) };
  });
}
