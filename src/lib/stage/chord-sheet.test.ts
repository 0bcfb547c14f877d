import { expect, test } from 'vitest';

import { parseChordSheet } from './chord-sheet';

/** The words of the first line, with each chord in brackets. */
function parseWords(lyrics: string): string[] {
  const [line] = parseChordSheet(lyrics);
  if (line?.kind !== 'chordedLyric') return [];
  return line.words.map((word) =>
    word.map(({ chord, text }) => (chord ? `[${chord}]${text}` : text)).join(''),
  );
}

test('attaches each chord to the syllable beneath it', () => {
  expect(parseWords(' G      D/F#\nAmazing grace, how')).toEqual(['A[G]mazing ', '[D/F#]grace, ', 'how']);
});

test('attaches a chord in brackets to the syllable after it', () => {
  expect(parseWords('A[G]mazing [Cmaj7]grace')).toEqual(['A[G]mazing ', '[Cmaj7]grace']);
});

test('keeps chords that lie past the end of the words', () => {
  expect(parseWords('G      C  D\nHome')).toEqual(['[G]Home[C]', '[D]']);
});

test('counts a tab as the spaces up to the next tab stop', () => {
  expect(parseWords('\tC\nAmazing grace')).toEqual(['Amazing ', '[C]grace']);
});

test.each([
  ['A long way down', 'lyric'],
  ['Am I blue', 'lyric'],
  ['Wait for it [pause] and go', 'lyric'],
  ['Intro: Am Dm | E7sus4 (x2)', 'chords'],
  ['[G] [C] [D]', 'chords'],
  ['[Chorus]', 'heading'],
  ['Verse 2:', 'heading'],
  ['{start_of_chorus}', 'heading'],
])('%j is of the kind %s', (text, kind) => {
  expect(parseChordSheet(text)).toMatchObject([{ kind }]);
});

test('shows an unknown directive by its name, also one that names a property of every object', () => {
  expect(parseChordSheet('{constructor}')).toEqual([{ kind: 'heading', text: 'constructor' }]);
});

test('keeps the strings of tablature in one block', () => {
  const text = 'e|---0---2-|\nB|-1---3---|';

  expect(parseChordSheet(text)).toEqual([{ kind: 'tablature', text }]);
});

test('reduces a run of blank lines to one', () => {
  expect(parseChordSheet('One\n\n\n\nTwo').map((line) => line.kind)).toEqual(['lyric', 'blank', 'lyric']);
});
