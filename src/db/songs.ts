import { and, between, count, desc, eq, inArray, isNull, ne, not, type SQL, sql } from 'drizzle-orm';

import type { Page } from '@/lib/page';
import type { UsedSongMode } from '@/lib/setlists/setlist-settings';
import type { Song, SongChoice, SongSummary } from '@/lib/songs/song';
import {
  DURATION_RANGES,
  type DurationFilter,
  type FacetOption,
  SONG_FACETS,
  type SongFacet,
  type SongFilter,
} from '@/lib/songs/song-filter';
import { normalizeText } from '@/lib/text';

import type { Db } from './database';
import { matchIds } from './match-ids';
import { setlistEntries, setlistSections, songs } from './schema/setlists';
import { buildSearchText, matchSearchText } from './search-text';
import { upsertRows } from './upsert';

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

const FACET_COLUMNS = { artist: songs.normalizedArtist, key: songs.key, genre: songs.normalizedGenre };

export interface SongTarget {
  /** The setlist that songs are being chosen for, if any. */
  setlistId: string | undefined;
  usedSongMode: UsedSongMode;
}

export function matchSongIds(ids: string[]): SQL {
  return matchIds(songs.id, ids);
}

function matchSetlist(db: Db, setlistId: string): SQL {
  const songIds = db
    .select({ id: setlistEntries.songId })
    .from(setlistEntries)
    .innerJoin(setlistSections, eq(setlistSections.id, setlistEntries.sectionId))
    .where(eq(setlistSections.setlistId, setlistId));
  return inArray(songs.id, songIds);
}

function omitHiddenSongs(
  db: Db,
  condition: SQL | undefined,
  { setlistId, usedSongMode }: SongTarget,
): SQL | undefined {
  return setlistId && usedSongMode === 'hidden'
    ? and(condition, not(matchSetlist(db, setlistId)))
    : condition;
}

function matchDuration(duration: DurationFilter): SQL | undefined {
  if (duration === 'any') return undefined;
  if (duration === 'untimed') return isNull(songs.durationSeconds);
  const { minSeconds, maxSeconds } = DURATION_RANGES[duration];
  return between(songs.durationSeconds, minSeconds, maxSeconds);
}

function matchFilter(filter: SongFilter): SQL | undefined {
  return and(
    matchSearchText(songs.searchText, filter.searchText),
    matchDuration(filter.duration),
    ...SONG_FACETS.map((facet) => (filter[facet] ? eq(FACET_COLUMNS[facet], filter[facet].id) : undefined)),
  );
}

export async function selectSong(db: Db, id: string): Promise<Song | null> {
  return (await db.select(songColumns).from(songs).where(eq(songs.id, id)).get()) ?? null;
}

export function selectSetlistSongs(db: Db, setlistId: string): Promise<Song[]> {
  return db.select(songColumns).from(songs).where(matchSetlist(db, setlistId));
}

/** Returns the songs in the order of `ids`, without those that no longer exist. */
export async function selectSongsByIds(db: Db, ids: string[]): Promise<SongSummary[]> {
  const rows = await db.select(songSummaryColumns).from(songs).where(matchSongIds(ids));
  const songsById = new Map(rows.map((song) => [song.id, song]));
  return ids.flatMap((id) => songsById.get(id) ?? []);
}

/** Returns the songs that have one of `titles`, ignoring case, accents and apostrophes. */
export function selectSongsByTitles(db: Db, titles: string[]): Promise<SongSummary[]> {
  return db
    .select(songSummaryColumns)
    .from(songs)
    .where(matchIds(songs.normalizedTitle, titles.map(normalizeText)));
}

interface ChoiceQuery {
  condition: SQL | undefined;
  /** Sorts ahead of the title, highest first. */
  relevance?: SQL;
  page: Page;
  target: SongTarget;
}

function selectChoices(db: Db, { condition, relevance, page, target }: ChoiceQuery): Promise<SongChoice[]> {
  const isInSetlist = target.setlistId ? matchSetlist(db, target.setlistId) : sql`0`;
  const order = [
    relevance && desc(relevance),
    target.setlistId && target.usedSongMode === 'last' ? isInSetlist : undefined,
    songs.searchText,
  ];
  return db
    .select({ ...songSummaryColumns, isInSetlist: sql`${isInSetlist}`.mapWith(Boolean) })
    .from(songs)
    .where(omitHiddenSongs(db, condition, target))
    .orderBy(...order.filter((term) => term !== undefined))
    .limit(page.limit)
    .offset(page.offset);
}

export function selectSongChoices(db: Db, filter: SongFilter, page: Page, target: SongTarget) {
  return selectChoices(db, { condition: matchFilter(filter), page, target });
}

/** Returns the songs that contain every word of `query`, with the titles that start with it first. */
export function selectSongsContaining(db: Db, query: string, page: Page, target: SongTarget) {
  const relevance = sql`instr(${songs.searchText}, ${normalizeText(query)}) = 1`;
  return selectChoices(db, { condition: matchSearchText(songs.searchText, query), relevance, page, target });
}

/** Returns the songs that contain at least half of `bigrams`, with those that contain the most first. */
export function selectSongsByBigrams(db: Db, bigrams: string[], page: Page, target: SongTarget) {
  const terms = bigrams.map((bigram) => sql`(instr(${songs.searchText}, ${bigram}) > 0)`);
  const relevance = sql`(${sql.join(terms, sql` + `)})`;
  return selectChoices(db, {
    condition: sql`${relevance} >= ${Math.floor(bigrams.length / 2)}`,
    relevance,
    page,
    target,
  });
}

export async function selectSongIds(db: Db, filter: SongFilter, target: SongTarget): Promise<string[]> {
  const rows = await db
    .select({ id: songs.id })
    .from(songs)
    .where(omitHiddenSongs(db, matchFilter(filter), target))
    .orderBy(songs.searchText);
  return rows.map((row) => row.id);
}

export async function countSongs(db: Db, filter: SongFilter, target: SongTarget): Promise<number> {
  return db.$count(songs, omitHiddenSongs(db, matchFilter(filter), target));
}

export function selectFacetOptions(
  db: Db,
  facet: SongFacet,
  searchText: string,
  page: Page,
): Promise<FacetOption[]> {
  const column = FACET_COLUMNS[facet];
  return db
    .select({ id: column, label: sql<string>`min(${songs[facet]})`, songCount: count() })
    .from(songs)
    .where(and(ne(column, ''), matchSearchText(sql`lower(${column})`, searchText)))
    .groupBy(column)
    .orderBy(column)
    .limit(page.limit)
    .offset(page.offset);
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

export async function deleteSongRows(db: Db, ids: string[]) {
  await db.delete(songs).where(matchSongIds(ids));
}
