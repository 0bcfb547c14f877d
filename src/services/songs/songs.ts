import { countSetlists, matchSetlistsWithSong, selectSetlistSummaries } from '@/db/setlists';
import {
  countSongs,
  deleteSongRows,
  matchSongIds,
  selectFacetOptions,
  selectSong,
  selectSongChoices,
  selectSongIds,
  selectSongsByBigrams,
  selectSongsByTitles,
  selectSongsContaining,
  type SongTarget,
  upsertSongs,
} from '@/db/songs';
import { requireRecord } from '@/lib/errors';
import type { Page } from '@/lib/page';
import { buildSong, type Song, type SongInput } from '@/lib/songs/song';
import type { SongFacet, SongFilter } from '@/lib/songs/song-filter';
import { listBigrams, MAX_SUGGESTION_COUNT, rankSuggestions } from '@/lib/songs/suggestions';

import type { ServiceContext } from '../context';

/** SQLite narrows the library to these candidates, because Fuse is too slow for thousands of songs. */
const CANDIDATE_PAGE: Page = { offset: 0, limit: 20 };
const NAMED_SETLIST_PAGE: Page = { offset: 0, limit: 8 };

function getSongTarget({ settingsStore }: ServiceContext, setlistId: string | undefined): SongTarget {
  return { setlistId, usedSongMode: settingsStore.getState().usedSongMode };
}

/** With `setlistId`, the songs of that setlist are marked, last or left out, as the user's setting says. */
export function listSongs(context: ServiceContext, filter: SongFilter, page: Page, setlistId?: string) {
  return context.database.runQuery((db) =>
    selectSongChoices(db, filter, page, getSongTarget(context, setlistId)),
  );
}

export function listSongIds(context: ServiceContext, filter: SongFilter, setlistId?: string) {
  return context.database.runQuery((db) => selectSongIds(db, filter, getSongTarget(context, setlistId)));
}

export function getSongCount(context: ServiceContext, filter: SongFilter, setlistId?: string) {
  return context.database.runQuery((db) => countSongs(db, filter, getSongTarget(context, setlistId)));
}

export function listFacetOptions(
  { database }: ServiceContext,
  facet: SongFacet,
  searchText: string,
  page: Page,
) {
  return database.runQuery((db) => selectFacetOptions(db, facet, searchText, page));
}

/** Returns the songs that resemble `query`, and whether the library lacks a song with that title. */
export function suggestSongs(context: ServiceContext, setlistId: string, query: string) {
  const target = getSongTarget(context, setlistId);
  const bigrams = listBigrams(query);
  return context.database.runQuery(async (db) => {
    const candidates = await selectSongsContaining(db, query, CANDIDATE_PAGE, target);
    if (candidates.length < MAX_SUGGESTION_COUNT && bigrams.length > 1) {
      const similarSongs = await selectSongsByBigrams(db, bigrams, CANDIDATE_PAGE, target);
      candidates.push(...similarSongs.filter((song) => !candidates.some(({ id }) => id === song.id)));
    }
    return {
      songs: rankSuggestions(candidates, query, target.usedSongMode),
      isNewTitle: (await selectSongsByTitles(db, [query])).length === 0,
    };
  });
}

export function getSong({ database }: ServiceContext, id: string) {
  return database.runQuery((db) => selectSong(db, id));
}

export function listSongSetlists({ database }: ServiceContext, songId: string, page: Page) {
  return database.runQuery((db) =>
    selectSetlistSummaries(db, matchSetlistsWithSong(db, matchSongIds([songId])), page),
  );
}

/** Creates a song, or updates the song with `id`. */
export function saveSong({ database, ports }: ServiceContext, input: SongInput, id?: string): Promise<Song> {
  return database.runTransaction(async (db) => {
    if (id) requireRecord(await selectSong(db, id), 'song');
    const song = buildSong(id ?? ports.device.createId(), input);
    await upsertSongs(db, [song]);
    return song;
  });
}

/** Counts the setlists that contain any of `songIds`, and names the most recently edited. */
export function getSongDeletionImpact({ database }: ServiceContext, songIds: string[]) {
  return database.runQuery(async (db) => {
    const condition = matchSetlistsWithSong(db, matchSongIds(songIds));
    const setlists = await selectSetlistSummaries(db, condition, NAMED_SETLIST_PAGE);
    return {
      setlistNames: setlists.map(({ name }) => name),
      setlistCount: await countSetlists(db, condition),
    };
  });
}

export function deleteSongs({ database }: ServiceContext, ids: string[]) {
  return database.runTransaction((db) => deleteSongRows(db, ids));
}
