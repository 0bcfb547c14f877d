import { count, desc, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import { groupBy } from '@/lib/collections';
import type { Page } from '@/lib/page';
import type { Setlist, SetlistSection, SetlistSummary } from '@/lib/setlists/setlist';

import type { Db } from './database';
import { setlistEntries, setlists, setlistSections, songs } from './schema/setlists';
import { buildSearchText, matchSearchText, omitSearchText } from './search-text';
import { songSummaryColumns } from './songs';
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

export function matchSetlistName(searchText: string): SQL | undefined {
  return matchSearchText(setlists.searchText, searchText);
}

export async function countSetlists(db: Db, condition: SQL): Promise<number> {
  return db.$count(setlists, condition);
}

export async function selectSetlist(db: Db, id: string): Promise<Setlist | null> {
  const setlist = await db
    .select(omitSearchText(getTableColumns(setlists)))
    .from(setlists)
    .where(eq(setlists.id, id))
    .get();
  if (!setlist) return null;
  const sectionRows = await db
    .select({ id: setlistSections.id, name: setlistSections.name, isCollapsed: setlistSections.isCollapsed })
    .from(setlistSections)
    .where(eq(setlistSections.setlistId, id))
    .orderBy(setlistSections.sortIndex);
  const entryRows = await db
    .select({ entryId: setlistEntries.id, sectionId: setlistEntries.sectionId, ...songSummaryColumns })
    .from(setlistEntries)
    .innerJoin(setlistSections, eq(setlistSections.id, setlistEntries.sectionId))
    .innerJoin(songs, eq(songs.id, setlistEntries.songId))
    .where(eq(setlistSections.setlistId, id))
    .orderBy(setlistEntries.sortIndex);
  const entryRowsBySectionId = groupBy(entryRows, (row) => row.sectionId);
  const sections = sectionRows.map((section) => ({
    ...section,
    entries: (entryRowsBySectionId.get(section.id) ?? []).map(({ entryId, sectionId, ...song }) => ({
      id: entryId,
      song,
    })),
  }));
  return { ...setlist, sections };
}

function buildEntryRows(sections: SetlistSection[]) {
  return sections.flatMap((section) =>
    section.entries.map(({ id, song }, sortIndex) => ({
      id,
      sectionId: section.id,
      songId: song.id,
      sortIndex,
    })),
  );
}

function listRemovedIds(storedRecords: { id: string }[], records: { id: string }[]): string[] {
  const keptIds = new Set(records.map(({ id }) => id));
  return storedRecords.map(({ id }) => id).filter((id) => !keptIds.has(id));
}

/** `storedSections` are the sections that the database holds now. Only the entries that differ are written. */
export async function upsertSetlist(
  db: Db,
  { sections, ...setlist }: Setlist,
  storedSections: SetlistSection[] = [],
) {
  const storedRows = buildEntryRows(storedSections);
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const entryRows = buildEntryRows(sections);
  const changedRows = entryRows.filter(({ id, sectionId, sortIndex }) => {
    const storedRow = storedRowsById.get(id);
    return storedRow?.sectionId !== sectionId || storedRow.sortIndex !== sortIndex;
  });
  const sectionRows = sections.map((section, sortIndex) => ({
    ...section,
    setlistId: setlist.id,
    sortIndex,
  }));

  await upsertRows(db, setlists, [{ ...setlist, searchText: buildSearchText(setlist.name) }]);
  await upsertRows(db, setlistSections, sectionRows);
  await upsertRows(db, setlistEntries, changedRows);
  await db.delete(setlistEntries).where(inArray(setlistEntries.id, listRemovedIds(storedRows, entryRows)));
  await db
    .delete(setlistSections)
    .where(inArray(setlistSections.id, listRemovedIds(storedSections, sections)));
}

export async function updateSection(
  db: Db,
  id: string,
  changes: Partial<Pick<SetlistSection, 'name' | 'isCollapsed'>>,
) {
  await db.update(setlistSections).set(changes).where(eq(setlistSections.id, id));
}

export async function deleteSetlistRow(db: Db, id: string) {
  await db.delete(setlists).where(eq(setlists.id, id));
}
