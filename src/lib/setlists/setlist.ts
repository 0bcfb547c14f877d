import { sumBy } from '../collections';
import { formatTotalDuration } from '../songs/duration';
import type { SongSummary } from '../songs/song';
import { formatCount, joinParts } from '../text';

/** One occurrence of a song. It has its own `id`, because a setlist can repeat a song. */
export interface SetlistEntry {
  id: string;
  song: SongSummary;
}

export interface SetlistSection {
  id: string;
  name: string;
  isCollapsed: boolean;
  entries: SetlistEntry[];
}

export interface Setlist {
  id: string;
  name: string;
  updatedAtMs: number;
  sections: SetlistSection[];
}

interface SetlistTotals {
  songCount: number;
  /** The sum over the songs that have a duration. */
  durationSeconds: number;
  untimedSongCount: number;
}

export interface SetlistSummary extends SetlistTotals {
  id: string;
  name: string;
}

export function buildEntries(songs: SongSummary[], createId: () => string): SetlistEntry[] {
  return songs.map((song) => ({ id: createId(), song }));
}

export function buildSection(name: string, songs: SongSummary[], createId: () => string): SetlistSection {
  return { id: createId(), name, isCollapsed: false, entries: buildEntries(songs, createId) };
}

export function getEntries(sections: SetlistSection[]): SetlistEntry[] {
  return sections.flatMap((section) => section.entries);
}

export function calculateTotals(entries: SetlistEntry[]): SetlistTotals {
  return {
    songCount: entries.length,
    durationSeconds: sumBy(entries, ({ song }) => song.durationSeconds ?? 0),
    untimedSongCount: entries.filter(({ song }) => song.durationSeconds === null).length,
  };
}

/** "17 songs · 1 hr 9 min · 2 untimed". */
export function formatTotals({ songCount, durationSeconds, untimedSongCount }: SetlistTotals): string {
  if (songCount === 0) return 'No songs yet';
  return joinParts([
    formatCount(songCount, 'song'),
    durationSeconds > 0 && formatTotalDuration(durationSeconds),
    untimedSongCount > 0 && `${untimedSongCount} untimed`,
  ]);
}
