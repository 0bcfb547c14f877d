import { z } from 'zod';

import { selectSetlist } from '@/db/setlists';
import { selectSetlistSongs } from '@/db/songs';
import { HOUR_MS } from '@/lib/calendar-date';
import { requireRecord } from '@/lib/errors';
import { getEntries, type Setlist, type SetlistEntry } from '@/lib/setlists/setlist';
import type { StageEntry } from '@/lib/stage/stage';

import type { ServiceContext } from '../context';
import { readJsonPreference, writeJsonPreference } from '../json-preferences';

const LAST_ENTRY_KEY = 'lastStageEntry';
/** Longer than a set break, and shorter than the time until the next show. */
const RESUME_WINDOW_MS = 3 * HOUR_MS;

const lastEntrySchema = z.object({ entryId: z.string(), displayedAtMs: z.number() });

/** Loads every song's lyrics at once, so that changing songs needs no query. Null for a deleted setlist. */
export function getStageEntries(
  { database }: ServiceContext,
  setlistId: string,
): Promise<StageEntry[] | null> {
  return database.runQuery(async (db) => {
    const setlist = await selectSetlist(db, setlistId);
    if (!setlist) return null;
    const songsById = new Map((await selectSetlistSongs(db, setlistId)).map((song) => [song.id, song]));
    return setlist.sections.flatMap((section) =>
      section.entries.map((entry, index) => ({
        id: entry.id,
        sectionName: section.name,
        isFirstInSection: index === 0,
        song: requireRecord(songsById.get(entry.song.id), 'song'),
      })),
    );
  });
}

export function saveLastStageEntry(context: ServiceContext, entryId: string) {
  const displayedAtMs = context.ports.device.getNowMs();
  return writeJsonPreference(context, LAST_ENTRY_KEY, { entryId, displayedAtMs });
}

/** The entry at which a recent performance of `setlist` was interrupted. Null for its first and last entries. */
export async function getResumableEntry(
  context: ServiceContext,
  setlist: Setlist,
): Promise<SetlistEntry | null> {
  const lastEntry = await readJsonPreference(context, LAST_ENTRY_KEY, lastEntrySchema);
  if (!lastEntry || context.ports.device.getNowMs() - lastEntry.displayedAtMs > RESUME_WINDOW_MS) return null;
  const innerEntries = getEntries(setlist.sections).slice(1, -1);
  return innerEntries.find((entry) => entry.id === lastEntry.entryId) ?? null;
}
