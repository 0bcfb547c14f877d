import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import sampleCases from '@test/fixtures/setlist-cases.json';

import { UserError } from './errors';
import { parseSetlistText } from './setlist-parser';

function parseSongs(text: string) {
  return parseSetlistText(text).sections.flatMap((section) => section.songs);
}

function parseTitles(text: string): string[] {
  return parseSongs(text).map((song) => song.title);
}

/** Each section as its name followed by its titles. */
function parseOutline(text: string) {
  return parseSetlistText(text).sections.map(({ name, songs }) => [name, ...songs.map((song) => song.title)]);
}

// The fixture's cases are model-labelled.
test.each(sampleCases)('parses the sample case $name', ({ text, expected }) => {
  expect(parseSetlistText(text)).toMatchObject(expected);
});

describe('list markers', () => {
  test.each([
    ['(1) ', '(2) '],
    ['[1] ', '[2] '],
    ['1: ', '2: '],
    ['1.) ', '2.) '],
    ['1 ', '2 '],
    ['7 - ', '8 - '],
    ['1-', '2-'],
    ['01 ', '05 '],
    ['#1 ', '#2 '],
    ['No. 1 ', 'No. 2 '],
    ['1\t', '2\t'],
    ['1.\t', '2.\t'],
    ['1. ', '2 '],
    ['a) ', 'b) '],
    ['0:00 - ', '4:17 - '],
    ['[58:10] ', '[1:02:30] '],
    ['9.15-9.20pm ', '9.20-9.25pm '],
    ['0:00 4:10 ', '4:11 8:02 '],
    ['A. ', 'B. '],
    ['III. ', 'IV. '],
    ['① ', '② '],
    ['1️⃣ ', '2️⃣ '],
    ['１．', '２．'],
    ['1、', '2、'],
    ['١ - ', '٢ - '],
    ['१ ', '२ '],
    ['• ', '◦ '],
    ['+ ', '> '],
    ['-> ', '→ '],
    ['o\t', '\uf0b7\t'],
    ['☐ ', '☑ '],
    ['[ ] ', '[X] '],
    ['✅ ', '👨‍🎤 '],
    ['1. [x] ', '- 2. '],
  ])('removes %j and %j', (first, second) => {
    expect(parseTitles(`${first}Misty\n${second}Caravan`)).toEqual(['Misty', 'Caravan']);
  });

  test.each([
    '7 Rings',
    '#9 Dream',
    '5:15',
    '3:10 to Yuma',
    '2.5 Children',
    '1-800-273-8255',
    '50 Ways',
    '$100 Fine',
    'B. B. Boogie',
    '4 Minutes',
    '007',
    '3 A.M.',
    '(I Can’t Get No) Satisfaction',
  ])('keeps the title %j whole', (title) => {
    expect(parseTitles(`Misty\n${title}\nCaravan`)[1]).toBe(title);
  });

  test('keeps consecutive numbers that start titles in an unnumbered list', () => {
    const titles = ['1 Thing', '2 Become 1', 'Africa', 'Angie', 'Bad'];

    expect(parseTitles(titles.join('\n'))).toEqual(titles);
  });

  test('keeps catalog numbers', () => {
    expect(parseTitles('204 Waltz\n205 Reel\n317 Jig')).toEqual(['204 Waltz', '205 Reel', '317 Jig']);
  });

  test('keeps a number that is out of sequence in a numbered list', () => {
    expect(parseTitles('1 Misty\n2 Caravan\n99 Luftballons')).toEqual(['Misty', 'Caravan', '99 Luftballons']);
  });

  test('removes the bare number of a section with one song', () => {
    expect(parseTitles('1 Misty\n2 Caravan\nEncore\n1 Shout')).toEqual(['Misty', 'Caravan', 'Shout']);
  });

  test('skips a number that has no song', () => {
    expect(parseTitles('1. Misty\n2.\n3. Caravan')).toEqual(['Misty', 'Caravan']);
  });
});

describe('title and artist', () => {
  test.each([
    ' - ',
    ' – ',
    ' — ',
    '—',
    '–',
    ' ― ',
    ' − ',
    ' ‐ ',
    ' -- ',
    '- ',
    ' -',
    ' | ',
    '\t',
    '\t\t',
    '\u3000－\u3000',
    '\u2009–\u2009',
  ])('splits at %j', (separator) => {
    expect(parseSongs(`Anti-Hero${separator}Jay-Z`)).toMatchObject([{ title: 'Anti-Hero', artist: 'Jay-Z' }]);
  });

  test.each([
    ['Layla (Live - 1992) - Eric Clapton', 'Layla (Live - 1992)', 'Eric Clapton'],
    ['Help! - Remastered 2009 - The Beatles', 'Help! - Remastered 2009', 'The Beatles'],
    ['“Jolene” by Dolly Parton', 'Jolene', 'Dolly Parton'],
    ['1. **Jolene** - Dolly Parton', 'Jolene', 'Dolly Parton'],
    ['- [Jolene](https://example.com/a_(b)) - Dolly Parton', 'Jolene', 'Dolly Parton'],
    ['Jolene - https://example.com/chords?id=1', 'Jolene', null],
    ['Song - Artist\nJolene - Dolly Parton', 'Jolene', 'Dolly Parton'],
    ['Artist - Title\nDolly Parton - Jolene', 'Jolene', 'Dolly Parton'],
    ['Stand by Me', 'Stand by Me', null],
    ['Jolene - ', 'Jolene', null],
    ['1914–1918', '1914–1918', null],
    ['John 3:16 - Keith Urban', 'John 3:16', 'Keith Urban'],
    ['"John 3:16"', 'John 3:16', null],
    ['Dammit - blink-182', 'Dammit', 'blink-182'],
    ['\u200fهيا بنا - فيروز', 'هيا بنا', 'فيروز'],
    ['「上を向いて歩こう」 - 坂本九', '上を向いて歩こう', '坂本九'],
  ])('reads %j', (line, title, artist) => {
    expect(parseSongs(line)).toEqual([{ title, artist, durationSeconds: null }]);
  });
});

describe('annotations', () => {
  test.each([
    ['Misty 3:45', 225],
    ['Misty (3:45) ✅', 225],
    ['Misty - 3:45', 225],
    ['Misty, 03:45', 225],
    ['Misty [1:02:00]', 3_720],
    ['Misty (4 minutes)', 240],
    ['Misty 5 min', 300],
    ['Misty 3m45s', 225],
    ['Misty 3:45 (slow intro)', 225],
    ['Misty\t\t3:45', 225],
    ['Misty（3：45）', 225],
  ])('reads the duration of %j', (line, durationSeconds) => {
    expect(parseSongs(line)).toEqual([{ title: 'Misty', artist: null, durationSeconds }]);
  });

  test.each([
    'Misty (Eb) - Garner 3:45',
    'Misty - Garner - 3:45 - Eb',
    'Misty\tGarner\tEb\t3:45',
    'Misty - Garner [Eb] (3:45)',
    'Misty (3:45) - Garner (in Eb)',
    'Misty - Garner 3:45 (key: Eb)',
  ])('reads the key and duration of %j', (line) => {
    expect(parseSongs(line)).toEqual([{ title: 'Misty', artist: 'Garner', durationSeconds: 225, key: 'Eb' }]);
  });
});

describe('headings', () => {
  test.each([
    ['SET 2', 'SET 2'],
    ['Set Two', 'Set Two'],
    ['Set II', 'Set II'],
    ['Set #2', 'Set #2'],
    ['2nd set', '2nd set'],
    ['Set 2 (45 min)', 'Set 2'],
    ['Set 2 - 9:30 PM', 'Set 2'],
    ['Set 2: Acoustic', 'Set 2: Acoustic'],
    ['Cocktail Hour', 'Cocktail Hour'],
    ['First dance:', 'First dance'],
    ['## Slow ones', 'Slow ones'],
    ['**Slow ones:**', 'Slow ones'],
    ['[Slow ones]', 'Slow ones'],
    ['--- Slow ones', 'Slow ones'],
    ['\nSlow ones\n---------', 'Slow ones'],
    ['Set 2: Friday, June 5, 9 PM', 'Set 2: Friday, June 5, 9 PM'],
    ['🎸 Encore 🎸', 'Encore'],
    ['- Set 2 -', 'Set 2'],
    ['Set 2\t\t', 'Set 2'],
    ['Break (15 min)', null],
    ['15 minute break', null],
    ['--- intermission ---', null],
  ])('%j starts the section %j', (line, name) => {
    expect(parseOutline(`Misty\n${line}\nCaravan`)).toEqual([
      [null, 'Misty'],
      [name, 'Caravan'],
    ]);
  });

  test.each([
    ['1. Ceremony', 'Ceremony'],
    ['- Encore', 'Encore'],
    ['2. Intermission', 'Intermission'],
    ['Dancing Queen', 'Dancing Queen'],
    ['Set Adrift', 'Set Adrift'],
  ])('%j is a song', (line, title) => {
    expect(parseOutline(line)).toEqual([[null, title]]);
  });

  test('reads a song on the line of its encore heading', () => {
    expect(parseOutline('Encore: Shout')).toEqual([['Encore', 'Shout']]);
  });

  test('reads a set that is written on one line', () => {
    expect(parseOutline('Set 1: Misty, Caravan > Shout, Moonglow')).toEqual([
      ['Set 1', 'Misty', 'Caravan', 'Shout', 'Moonglow'],
    ]);
  });

  test('keeps the song above a rule that ends a set', () => {
    expect(parseTitles('Caravan\nMisty\n-----\nShout')).toEqual(['Caravan', 'Misty', 'Shout']);
  });

  test('drops a break between two headings', () => {
    expect(parseOutline('Set 1\nMisty\nBreak\nSet 2\nShout')).toEqual([
      ['Set 1', 'Misty'],
      ['Set 2', 'Shout'],
    ]);
  });
});

test.each(['\r', '\r\n', '\u2028', '\u2029', '\u0085', '\v'])('splits lines at %j', (lineEnding) => {
  expect(parseTitles(`Misty${lineEnding}Caravan`)).toEqual(['Misty', 'Caravan']);
});

test('ignores a byte order mark and zero-width spaces', () => {
  expect(parseTitles('\ufeff1. Misty\u200b')).toEqual(['Misty']);
});

test('ignores YAML front matter', () => {
  expect(parseTitles('---\ntitle: Friday\n---\nMisty')).toEqual(['Misty']);
});

test('keeps the songs between two rules at the start', () => {
  expect(parseTitles('---\nMisty\n---\nShout')).toEqual(['Misty', 'Shout']);
});

describe('bad input', () => {
  test.each([
    ['blank text', ' \n\t', 'The list is empty'],
    ['only headings', 'Set 1\n---\nEncore', 'There are no song titles here'],
    ['a table without titles', 'Artist\tKey\nGarner\tEb', 'no Title column'],
    ['1,001 lines', 'Misty\n'.repeat(1_001), 'That’s 1,001 lines. Paste up to 1,000 at a time.'],
    ['a 201-character title', `Misty\n\n${'a'.repeat(201)}`, 'Line 3 is too long'],
    ['a megabyte on one line', 'la '.repeat(350_000), 'Line 1 is too long'],
  ])('names the cause for %s', (_, text, message) => {
    expect(() => parseSetlistText(text)).toThrow(message);
  });

  test('accepts 1,000 songs between blank lines', () => {
    expect(parseSongs('Misty\n\n'.repeat(1_000))).toHaveLength(1_000);
  });

  test('returns titled songs or a UserError for any text', () => {
    const unit = fc.constantFrom(...'a1 .-–:()[]*#"\t\n🎸', 'Set 1', '3:45');
    const isHandled = (text: string) => {
      try {
        return parseTitles(text).every((title) => title.trim() !== '');
      } catch (error) {
        return error instanceof UserError;
      }
    };

    fc.assert(fc.property(fc.string({ unit, maxLength: 40 }), isHandled), { seed: 4, numRuns: 2_000 });
  });
});
