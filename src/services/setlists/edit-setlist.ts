import type { Db } from '@/db/database';
import { countSetlists, matchSetlistsWithSong, updateSection, upsertSetlist } from '@/db/setlists';
import { deleteSongRows, matchSongIds, selectSongsByIds, upsertSongs } from '@/db/songs';
import { parseUserInput, requireRecord, UserError } from '@/lib/errors';
import { insertEntries, removeEntries, restoreOrder, type SectionEdit } from '@/lib/setlists/section-edits';
import { buildEntries, buildSection, getEntries, type SetlistSection } from '@/lib/setlists/setlist';
import { buildSong, songFormSchema, type SongSummary } from '@/lib/songs/song';

import type { ServiceContext } from '../context';
import { loadSetlist } from './setlists';

const MAX_ENTRY_COUNT = 1_000;

/** What `undoSetlistChange` needs to reverse an edit. */
export interface SetlistChange {
  setlistId: string;
  previousSections: SetlistSection[];
  createdSongId?: string;
}

export interface SectionReference {
  setlistId: string;
  sectionId: string;
}

async function applyEdit(
  { ports }: ServiceContext,
  db: Db,
  setlistId: string,
  editSections: SectionEdit,
): Promise<SetlistChange> {
  const setlist = await loadSetlist(db, setlistId);
  const sections = editSections(setlist.sections);
  if (getEntries(sections).length > MAX_ENTRY_COUNT)
    throw new UserError(`A setlist holds up to ${MAX_ENTRY_COUNT.toLocaleString('en-US')} songs.`);
  await upsertSetlist(db, { ...setlist, sections, updatedAtMs: ports.device.getNowMs() }, setlist.sections);
  return { setlistId, previousSections: setlist.sections };
}

function applyAddition(
  context: ServiceContext,
  db: Db,
  { setlistId, sectionId }: SectionReference,
  songs: SongSummary[],
) {
  return applyEdit(context, db, setlistId, (sections) => {
    requireRecord(
      sections.find(({ id }) => id === sectionId),
      'section',
    );
    return insertEntries(sections, buildEntries(songs, context.ports.device.createId), { sectionId });
  });
}

/** Applies `editSections` to the stored sections, so that an edit from a stale screen loses nothing. */
export function editSetlist(context: ServiceContext, setlistId: string, editSections: SectionEdit) {
  return context.database.runTransaction((db) => applyEdit(context, db, setlistId, editSections));
}

/** Appends the songs in the order of `songIds`. */
export function addSongsToSection(context: ServiceContext, section: SectionReference, songIds: string[]) {
  return context.database.runTransaction(async (db) => {
    const songs = await selectSongsByIds(db, songIds);
    requireRecord(songs[0], 'song');
    return applyAddition(context, db, section, songs);
  });
}

export function createSongInSection(
  context: ServiceContext,
  section: SectionReference,
  title: string,
): Promise<SetlistChange> {
  return context.database.runTransaction(async (db) => {
    const song = buildSong(context.ports.device.createId(), {
      title: parseUserInput(songFormSchema.shape.title, title),
    });
    await upsertSongs(db, [song]);
    return { ...(await applyAddition(context, db, section, [song])), createdSongId: song.id };
  });
}

export function addSection(context: ServiceContext, setlistId: string, name: string) {
  const section = buildSection(name, [], context.ports.device.createId);
  return editSetlist(context, setlistId, (sections) => [...sections, section]);
}

export function renameSection({ database }: ServiceContext, sectionId: string, name: string) {
  return database.runTransaction((db) => updateSection(db, sectionId, { name }));
}

export function setSectionCollapsed({ database }: ServiceContext, sectionId: string, isCollapsed: boolean) {
  return database.runTransaction((db) => updateSection(db, sectionId, { isCollapsed }));
}

async function removeDeletedSongs(db: Db, sections: SetlistSection[]): Promise<SetlistSection[]> {
  const entries = getEntries(sections);
  const songs = await selectSongsByIds(
    db,
    entries.map(({ song }) => song.id),
  );
  const songIds = new Set(songs.map(({ id }) => id));
  return removeEntries(
    sections,
    entries.filter(({ song }) => !songIds.has(song.id)).map(({ id }) => id),
  );
}

async function deleteSongIfUnused(db: Db, songId: string) {
  const setlistCount = await countSetlists(db, matchSetlistsWithSong(db, matchSongIds([songId])));
  if (setlistCount === 0) await deleteSongRows(db, [songId]);
}

/** Restores every entry's position, and deletes the song that the change created. */
export function undoSetlistChange(context: ServiceContext, change: SetlistChange) {
  return context.database.runTransaction(async (db) => {
    const previousSections = await removeDeletedSongs(db, change.previousSections);
    await applyEdit(context, db, change.setlistId, (sections) => restoreOrder(sections, previousSections));
    if (change.createdSongId) await deleteSongIfUnused(db, change.createdSongId);
  });
}
