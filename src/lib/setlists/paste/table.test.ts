import { describe, expect, test } from 'vitest';

import { parseSetlistText } from '../../setlist-parser';

function parseSongs(text: string) {
  return parseSetlistText(text).sections[0]?.songs;
}

describe('spreadsheet cells', () => {
  test('follows the columns of a header row', () => {
    const text = '#\tArtist\tSong\tKey\tLength\n1\tGarner\tMisty\tEb\t3:45\n2\t\t22\t\t';

    expect(parseSongs(text)).toEqual([
      { title: 'Misty', artist: 'Garner', key: 'Eb', durationSeconds: 225 },
      { title: '22', artist: null, durationSeconds: null },
    ]);
  });

  test.each([
    ['commas', 'Title,Artist\nSing a Song,"Earth, Wind & Fire"'],
    ['database headers', 'id\tsong_title\tartist\n7\tSing a Song\tEarth, Wind & Fire'],
    ['semicolons', 'Title;Artist\nSing a Song;Earth, Wind & Fire'],
    ['Markdown', '| Title | Artist |\n|---|---|\n| Sing a Song | Earth, Wind & Fire |'],
    ['a code fence', '```tsv\nSing a Song\tEarth, Wind & Fire\n```'],
    ['export comments', '# Source: Numbers\nTitle\tArtist\nSing a Song\tEarth, Wind & Fire'],
    ['a caption', 'Our songs\nJune\n\nTitle\tArtist\nSing a Song\tEarth, Wind & Fire'],
    ['a line break in a cell', '"Sing\na Song"\tEarth, Wind & Fire'],
  ])('reads a table with %s', (_, text) => {
    expect(parseSetlistText(text).sections).toMatchObject([
      { name: null, songs: [{ title: 'Sing a Song', artist: 'Earth, Wind & Fire' }] },
    ]);
  });

  test('ignores remarks after a header and after a key', () => {
    expect(parseSongs('Song\tArtist Name(s)\tKey (live)\nMisty\tGarner\tG (capo 2)')).toMatchObject([
      { title: 'Misty', artist: 'Garner', key: 'G' },
    ]);
  });

  test('finds the duration among further cells without a header row', () => {
    expect(parseSongs('Misty\tGarner\t3:45\tJazz')).toEqual([
      { title: 'Misty', artist: 'Garner', durationSeconds: 225 },
    ]);
  });
});
