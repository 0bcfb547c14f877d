import Fuse from 'fuse.js';

import type { SearchSource } from './results';
import type { SearchTerm } from './terms';

const WORST_SCORE = 1;
const MAX_ERROR_RATIO = 0.5;
/** The name, and the field after it: a song's artist, or a venue's address. */
const RANKED_LINE_COUNT = 2;

export interface Candidate {
  source: SearchSource;
  id: string;
  /** The start of the record's search text. */
  text: string;
  /** For a setlist that matched through one of its songs. */
  songTitle?: string;
}

export interface RankedCandidate extends Candidate {
  /** 0 is a perfect match. */
  score: number;
}

/** The leading space makes a match at the start of a word score better than one inside a word. */
function toRankedText(text: string): string {
  return ` ${text.replace(/^the /, '')}`;
}

export function compareByScore(first: { score: number }, second: { score: number }): number {
  return first.score - second.score;
}

/** Best first. Candidates with equal scores keep their order. */
export function rankCandidates(candidates: Candidate[], terms: SearchTerm[]): RankedCandidate[] {
  const documents = candidates.map((candidate) => ({
    candidate,
    lines: candidate.text.split('\n', RANKED_LINE_COUNT).map(toRankedText),
  }));
  const fuse = new Fuse([...new Set(documents.flatMap(({ lines }) => lines))], {
    includeScore: true,
    ignoreLocation: true,
    isCaseSensitive: true,
    shouldSort: false,
    threshold: MAX_ERROR_RATIO,
  });
  const matches = fuse.search(toRankedText(terms.map((term) => term.word).join(' ')));
  const scoresByLine = new Map(matches.map(({ item, score }) => [item, score]));

  return documents
    .map(({ candidate, lines }) => ({
      ...candidate,
      score: Math.min(...lines.map((line) => scoresByLine.get(line) ?? WORST_SCORE)),
    }))
    .sort(compareByScore);
}
