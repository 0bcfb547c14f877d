import { eq, inArray } from 'drizzle-orm';

import { splitIntoChunks } from '@/lib/collections';
import type { Song, SongSummary } from '@/lib/songs/song';
import { normalizeText } from '@/lib/text';

import type { Db } from './database';
import { songs } from './schema/setlists';
import { buildSearchText } from './search-text';
import { ROWS_PER_STATEMENT, upsertRows } from './upsert';

export const songSummaryColumns = {
  id: songs.id,
  title: songs.title,
  artist: songs.artist,
  key: songs.key,
  genre: songs.genre,
  tuning: songs.tuning,
  durationSeconds: songs.durationSeconds,
  tempoBpm: songs.tempoBpm,
};

const songColumns = { ...songSummaryColumns, notes: songs.notes, lyrics: songs.lyrics };

export async function selectSong(db: Db, id: string): Promise<Song | null> {
  return (await db.select(songColumns).from(songs).where(eq(songs.id, id)).get()) ?? null;
}

/** Returns the songs that have one of `titles`, ignoring case, accents and apostrophes. */
export async function selectSongsByTitles(db: Db, titles: string[]): Promise<SongSummary[]> {
  const normalizedTitles = [...new Set(titles.map(normalizeText))];
  const matches: SongSummary[] = [];
  for (const chunk of splitIntoChunks(normalizedTitles, ROWS_PER_STATEMENT)) {
    matches.push(
      ...(await db.select(songSummaryColumns).from(songs).where(inArray(songs.normalizedTitle, chunk))),
    );
  }
  return matches;
}

export async function upsertSongs(db: Db, records: Song[]) {
  const rows = records.map((song) => ({
    ...song,
    normalizedTitle: normalizeText(song.title),
    normalizedArtist: normalizeText(song.artist),
    normalizedGenre: normalizeText(song.genre),
    searchText: buildSearchText(song.title, song.artist, song.genre),
  }));
  await upsertRows(db, songs, rows);
}
