import { describe, expect, test } from 'vitest';

import { FIRST_PAGE } from '@/lib/page';
import type { UsedSongMode } from '@/lib/setlists/setlist-settings';
import { getSongFormValues, type SongChoice, songFormSchema, type SongFormValues } from '@/lib/songs/song';
import { DEFAULT_SONG_FILTER } from '@/lib/songs/song-filter';
import { addSetlist, addSong, loadOutline } from '@test/setlist-factories';
import { createTestContext } from '@test/test-context';

import {
  deleteSongs,
  getSongDeletionImpact,
  listFacetOptions,
  listSongs,
  saveSong,
  suggestSongs,
} from './songs';

function parseForm(values: Partial<SongFormValues>) {
  return songFormSchema.safeParse({ ...getSongFormValues({ title: 'Misty' }), ...values });
}

/** Marks a song that is in the setlist with an asterisk. */
function listTitles(songs: SongChoice[]): string[] {
  return songs.map((song) => (song.isInSetlist ? `${song.title}*` : song.title));
}

async function setUpLibrary(usedSongMode: UsedSongMode = 'marked') {
  const context = await createTestContext({ settings: { usedSongMode } });
  const song = await addSong(context, {
    title: 'Blue Bayou',
    artist: 'Roy Orbison',
    key: 'F',
    genre: 'Pop',
    durationSeconds: 179,
  });
  await addSong(context, {
    title: 'Blue Moon',
    artist: 'roy orbison',
    key: 'Eb',
    genre: 'Jazz',
    durationSeconds: 180,
  });
  await addSong(context, { title: 'Shenandoah', key: 'F' });
  return { context, song, setlist: await addSetlist(context, { songs: [song] }) };
}

describe('the song form', () => {
  test.each([
    ['3:45', 225],
    ['1:02:00', 3_720],
    ['4', 240],
    [' 4.5 min ', 270],
    ['', null],
  ])('reads the duration %j', (text, expected) => {
    expect(parseForm({ durationSeconds: text }).data?.durationSeconds).toBe(expected);
  });

  test.each(['3.45', '3:75', '3:5', '-4', '0', 'long'])('explains the duration %j', (text) => {
    expect(parseForm({ durationSeconds: text }).error?.issues[0]?.message).toContain('like 3:45');
  });

  test.each([
    ['f sharp minor', 'F#m'],
    ['bb', 'Bb'],
    ['CM', 'C'],
    ['8A', '8A'],
  ])('stores the key %j as %j', (key, expected) => {
    expect(parseForm({ key }).data?.key).toBe(expected);
  });

  test('keeps the indentation of the first line of chords', () => {
    expect(parseForm({ lyrics: '\r\n   G\r\nAmazing\r\n' }).data?.lyrics).toBe('   G\nAmazing');
  });

  test('names the limit on lyrics', () => {
    expect(parseForm({ lyrics: 'a'.repeat(50_001) }).error?.issues[0]?.message).toContain('50,000');
  });
});

describe('the library', () => {
  test.each([
    ['artist', 'orbison', ['Blue Bayou', 'Blue Moon']],
    ['key', 'f', ['Blue Bayou', 'Shenandoah']],
    ['genre', 'jazz', ['Blue Moon']],
  ] as const)('filters by %s', async (facet, searchText, expected) => {
    const { context } = await setUpLibrary();
    const [option] = await listFacetOptions(context, facet, searchText, FIRST_PAGE);

    expect(
      listTitles(await listSongs(context, { ...DEFAULT_SONG_FILTER, [facet]: option }, FIRST_PAGE)),
    ).toEqual(expected);
  });

  test.each([
    ['short', 'Blue Bayou'],
    ['medium', 'Blue Moon'],
    ['untimed', 'Shenandoah'],
  ] as const)('filters by the duration %s', async (duration, title) => {
    const { context } = await setUpLibrary();

    expect(listTitles(await listSongs(context, { ...DEFAULT_SONG_FILTER, duration }, FIRST_PAGE))).toEqual([
      title,
    ]);
  });

  test('an edited song stays in its setlists', async () => {
    const { context, song, setlist } = await setUpLibrary();

    await saveSong(context, { ...song, title: 'Crying' }, song.id);

    expect(await loadOutline(context, setlist)).toEqual(['Set 1: Crying']);
  });

  test('names the setlists that a deletion changes', async () => {
    const { context, song } = await setUpLibrary();
    await addSetlist(context, { name: 'Without it' });

    expect(await getSongDeletionImpact(context, [song.id])).toEqual({
      setlistNames: ['Friday night'],
      setlistCount: 1,
    });
  });

  test('a deleted song leaves its setlists', async () => {
    const { context, song, setlist } = await setUpLibrary();

    await deleteSongs(context, [song.id]);

    expect(await loadOutline(context, setlist)).toEqual(['Set 1: ']);
  });
});

describe('suggestions', () => {
  test.each(['shenandoa', 'shenendoah', 'sehnandoah'])('finds a song from %j', async (query) => {
    const { context, setlist } = await setUpLibrary();

    expect(listTitles((await suggestSongs(context, setlist.id, query)).songs)).toEqual(['Shenandoah']);
  });

  test.each([
    ['BLUE MOON', false],
    ['Blue', true],
  ])('%j is a new title: %s', async (query, isNewTitle) => {
    const { context, setlist } = await setUpLibrary();

    expect(await suggestSongs(context, setlist.id, query)).toMatchObject({ isNewTitle });
  });
});

describe.each([
  ['marked', ['Blue Bayou*', 'Blue Moon']],
  ['last', ['Blue Moon', 'Blue Bayou*']],
  ['hidden', ['Blue Moon']],
] as const)('a song that is already in the setlist is %s', (usedSongMode, expected) => {
  test('among the suggestions', async () => {
    const { context, setlist } = await setUpLibrary(usedSongMode);

    expect(listTitles((await suggestSongs(context, setlist.id, 'blue')).songs)).toEqual(expected);
  });

  test('in the picker', async () => {
    const { context, setlist } = await setUpLibrary(usedSongMode);

    expect(
      listTitles(
        await listSongs(context, { ...DEFAULT_SONG_FILTER, searchText: 'blue' }, FIRST_PAGE, setlist.id),
      ),
    ).toEqual(expected);
  });
});
