import { count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Page } from '@/lib/page';
import type { Setlist, SetlistSummary } from '@/lib/setlists/setlist';

import type { Db } from './database';
import { setlistEntries, setlists, setlistSections, songs } from './schema/setlists';
import { buildSearchText } from './search-text';
import { upsertRows } from './upsert';

/** Matches the setlists that contain a song for which `songCondition` holds. */
export function matchSetlistsWithSong(db: Db, songCondition: SQL | undefined): SQL {
  const songIds = db.select({ id: songs.id }).from(songs).where(songCondition);
  const setlistIds = db
    .select({ id: setlistSections.setlistId })
    .from(setlistEntries)
    .innerJoin(setlistSections, eq(setlistSections.id, setlistEntries.sectionId))
    .where(inArray(setlistEntries.songId, songIds));
  return inArray(setlists.id, setlistIds);
}

/** Returns one page of the setlists that match `condition`, most recently edited first. */
export function selectSetlistSummaries(
  db: Db,
  condition: SQL | undefined,
  page: Page,
): Promise<SetlistSummary[]> {
  const order = [desc(setlists.updatedAtMs), setlists.id];
  const pageIds = db
    .select({ id: setlists.id })
    .from(setlists)
    .where(condition)
    .orderBy(...order)
    .limit(page.limit)
    .offset(page.offset);
  return db
    .select({
      id: setlists.id,
      name: setlists.name,
      songCount: count(songs.id),
      durationSeconds: sql<number>`coalesce(sum(${songs.durationSeconds}), 0)`,
      untimedSongCount: sql<number>`${count(songs.id)} - ${count(songs.durationSeconds)}`,
    })
    .from(setlists)
    .leftJoin(setlistSections, eq(setlistSections.setlistId, setlists.id))
    .leftJoin(setlistEntries, eq(setlistEntries.sectionId, setlistSections.id))
    .leftJoin(songs, eq(songs.id, setlistEntries.songId))
    .where(inArray(setlists.id, pageIds))
    .groupBy(setlists.id)
    .orderBy(...order);
}

export async function upsertSetlist(db: Db, { sections, ...setlist }: Setlist) {
  await upsertRows(db, setlists, [{ ...setlist, searchText: buildSearchText(setlist.name) }]);
  await db.delete(setlistSections).where(eq(setlistSections.setlistId, setlist.id));
  await upsertRows(
    db,
    setlistSections,
    sections.map((section, sortIndex) => ({ ...section, setlistId: setlist.id, sortIndex })),
  );
  await upsertRows(
    db,
    setlistEntries,
    sections.flatMap((section) =>
      section.entries.map(({ id, song }, sortIndex) => ({
        id,
        sectionId: section.id,
        songId: song.id,
        sortIndex,
      })),
    ),
  );
}
