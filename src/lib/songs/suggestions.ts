import Fuse from 'fuse.js';

import type { UsedSongMode } from '../setlists/setlist-settings';
import { normalizeText } from '../text';
import type { SongChoice } from './song';

export const MAX_SUGGESTION_COUNT = 6;

/** Fuse searches a longer pattern in several passes, and the start of a title identifies it. */
const MAX_QUERY_LENGTH = 32;
const MAX_ERROR_RATIO = 0.35;

function normalizeQuery(query: string): string {
  return normalizeText(query).slice(0, MAX_QUERY_LENGTH);
}

/** The two-character substrings of `query`. A misspelled title still contains most of them. */
export function listBigrams(query: string): string[] {
  const characters = Array.from(normalizeQuery(query));
  return [...new Set(characters.slice(1).map((character, index) => `${characters[index]}${character}`))];
}

/** Returns the `candidates` that resemble `query`: titles that start with it, then the closest others. */
export function rankSuggestions(
  candidates: SongChoice[],
  query: string,
  usedSongMode: UsedSongMode,
): SongChoice[] {
  const pattern = normalizeQuery(query);
  const documents = candidates.map((song) => ({ song, text: normalizeText(`${song.title} ${song.artist}`) }));
  const fuse = new Fuse(documents, { keys: ['text'], threshold: MAX_ERROR_RATIO, ignoreLocation: true });
  const matches = new Set([
    ...documents.filter(({ text }) => text.startsWith(pattern)),
    ...documents.filter(({ text }) => pattern.split(' ').every((word) => text.includes(word))),
    ...fuse.search(pattern).map((result) => result.item),
  ]);
  const songs = [...matches].slice(0, MAX_SUGGESTION_COUNT).map(({ song }) => song);
  if (usedSongMode !== 'last') return songs;
  return [...songs.filter((song) => !song.isInSetlist), ...songs.filter((song) => song.isInSetlist)];
}
