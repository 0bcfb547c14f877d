import { upsertSongs } from '@/db/songs';
import { buildSong, type Song, type SongInput } from '@/lib/songs/song';

import type { Generation } from './generation';
import {
  AMAZING_GRACE_LYRICS,
  buildOriginalLyrics,
  SHENANDOAH_LYRICS,
  WAYFARING_STRANGER_LYRICS,
} from './lyrics';
import { getPersonDetails } from './names';
import { getCyclicItem, type Random } from './random';

type SongRow = [title: string, artist: string, key: string, genre: string, durationSeconds: number | null];

const REPERTOIRE: SongRow[] = [
  ['Wayfaring Stranger', 'Traditional', 'Am', 'Folk', 250],
  ['Porch Light', '', 'G', 'Americana', 215],
  ['Shenandoah', 'Traditional', 'D', 'Folk', 260],
  ['St. Louis Blues', 'W. C. Handy', 'G', 'Blues', 285],
  ['Last Train Home', 'The Night Owls', 'E', 'Americana', 190],
  ['House of the Rising Sun', 'Traditional', 'Am', 'Blues', 270],
  ['Hard Times Come Again No More', 'Stephen Foster', 'D', 'Folk', 255],
  ['After You’ve Gone', 'Turner Layton', 'Bb', 'Jazz', 200],
  ['Midnight Special', 'Traditional', 'A', 'Blues', 235],
  ['The Water Is Wide', 'Traditional', 'G', 'Folk', 245],
  ['Gravel and Gold', 'The Night Owls', 'F#m', 'Rock', 228],
  ['St. James Infirmary', 'Traditional', 'Dm', 'Jazz', 320],
  ['Red River Valley', 'Traditional', 'G', 'Country', 175],
  ['Careless Love', 'Traditional', 'E', 'Blues', 240],
  ['Down by the Riverside', 'Traditional', 'G', 'Gospel', 290],
  ['Amazing Grace', 'John Newton', 'G', 'Gospel', 265],
  ['The Parting Glass', 'Traditional', 'Em', 'Folk', 205],
  ['Canon in D', 'Johann Pachelbel', 'D', 'Classical', 310],
  ['Ave Maria', 'Franz Schubert', 'Bb', 'Classical', 280],
  ['Simple Gifts', 'Joseph Brackett', 'F', 'Folk', 130],
  ['Beautiful Dreamer', 'Stephen Foster', 'C', 'Folk', 185],
  ['Cielito Lindo', 'Quirino Mendoza y Cortés', 'A', 'Folk', 195],
  ['Band introductions', '', '', '', null],
];

const DETAILS_BY_TITLE: Record<string, Partial<SongInput>> = {
  'Wayfaring Stranger': { lyrics: WAYFARING_STRANGER_LYRICS, tempoBpm: 76, notes: 'Capo 2. Dana counts in.' },
  'Porch Light': { lyrics: buildOriginalLyrics('Porch light'), tempoBpm: 104 },
  Shenandoah: { lyrics: SHENANDOAH_LYRICS, tuning: 'Drop D' },
  'St. Louis Blues': {
    tempoBpm: 112,
    tuning: 'Open G',
    notes: 'Two solos, then stop time on the last chorus.',
  },
  'Amazing Grace': { lyrics: AMAZING_GRACE_LYRICS, tempoBpm: 68 },
};

// The three lengths (19, 23 and 13) are coprime, so 5,681 consecutive indexes give distinct titles.
const TITLE_ADJECTIVES =
  'Lonesome Golden Midnight Restless Silver Broken Sweet Wild Faded Electric Quiet Northern Crooked Neon Dusty Velvet Rolling Paper Winter'.split(
    ' ',
  );
const TITLE_NOUNS =
  'River Highway Heart Moon Harbor Rose Train Sparrow Canyon Letter Morning Radio Garden Thunder Lantern Avenue Angel Motel Tide Orchard Mountain Carousel Skyline'.split(
    ' ',
  );
const TITLE_PATTERNS = [
  '_',
  '_ Blues',
  'My _',
  '_ Waltz',
  'Goodbye, _',
  'Ballad of the _',
  '_ Serenade',
  'One More _',
  '_ Shuffle',
  'That _',
  '_ Lullaby',
  'Hello, _',
  'Song for a _',
];

const KEYS = ['C', 'G', 'D', 'A', 'E', 'F', 'Bb', 'Eb', 'Am', 'Em', 'Bm', 'Dm', 'F#m', ''];
const GENRES = ['Americana', 'Blues', 'Country', 'Folk', 'Jazz', 'Pop', 'Rock', 'Soul', ''];
const SONGS_PER_ARTIST = 12;

function generateSongFields(random: Random, index: number, artistCount: number) {
  const subject = `${getCyclicItem(TITLE_ADJECTIVES, index)} ${getCyclicItem(TITLE_NOUNS, index)}`;
  const title = getCyclicItem(TITLE_PATTERNS, index).replace('_', subject);
  return {
    title,
    artist: random.getBoolean(0.85) ? getPersonDetails(random.getInteger(1, artistCount) + 30).name : '',
    key: random.pickItem(KEYS),
    genre: random.pickItem(GENRES),
    tuning: random.getBoolean(0.15) ? random.pickItem(['Drop D', 'DADGAD', 'Open G']) : '',
    durationSeconds: random.getBoolean(0.95) ? random.getInteger(130, 380) : null,
    tempoBpm: random.getBoolean(0.5) ? random.getInteger(60, 160) : null,
    lyrics: random.getBoolean(0.6) ? buildOriginalLyrics(subject) : '',
  };
}

export async function generateSongs({ db, random, size, adjustName }: Generation): Promise<Song[]> {
  const repertoire = REPERTOIRE.map(([title, artist, key, genre, durationSeconds]) => ({
    title,
    artist,
    key,
    genre,
    durationSeconds,
    ...DETAILS_BY_TITLE[title],
  }));
  const originals = Array.from({ length: size.songCount - repertoire.length }, (_, index) =>
    generateSongFields(random, index, Math.ceil(size.songCount / SONGS_PER_ARTIST)),
  );
  const songs = [...repertoire, ...originals].map((fields, index) =>
    buildSong(`song-${index}`, {
      ...fields,
      title: adjustName(fields.title),
      artist: fields.artist && adjustName(fields.artist),
    }),
  );
  await upsertSongs(db, songs);
  return songs;
}
