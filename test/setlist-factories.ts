import { requireRecord } from '@/lib/errors';
import {
  DEFAULT_PASTE_FORM_VALUES,
  pasteFormSchema,
  type PasteFormValues,
} from '@/lib/setlists/paste/paste-form';
import type { Setlist } from '@/lib/setlists/setlist';
import { buildSong, type Song, type SongInput, type SongSummary } from '@/lib/songs/song';
import type { ServiceContext } from '@/services/context';
import { importPastedList } from '@/services/setlists/paste-import';
import { getSetlist, writeNewSetlist } from '@/services/setlists/setlists';
import { saveSong } from '@/services/songs/songs';

export function addSong(context: ServiceContext, overrides: Partial<SongInput> = {}): Promise<Song> {
  return saveSong(context, buildSong('', { title: 'Shenandoah', ...overrides }));
}

/** Adds a setlist whose one section, "Set 1", holds `songs`. */
export function addSetlist(
  context: ServiceContext,
  { name = 'Friday night', songs = [] }: { name?: string; songs?: SongSummary[] } = {},
): Promise<Setlist> {
  return context.database.runTransaction((db) =>
    writeNewSetlist(context, db, { name, sections: [{ name: 'Set 1', songs }] }),
  );
}

export function buildPasteInput(list: string, overrides: Partial<PasteFormValues> = {}) {
  return pasteFormSchema.parse({ ...DEFAULT_PASTE_FORM_VALUES, list, ...overrides });
}

export async function reloadSetlist(context: ServiceContext, { id }: { id: string }): Promise<Setlist> {
  return requireRecord(await getSetlist(context, id), 'setlist');
}

/** Adds a setlist and its songs from the text of a pasted list. */
export async function addPastedSetlist(
  context: ServiceContext,
  list: string,
  overrides: Partial<PasteFormValues> = {},
): Promise<Setlist> {
  const { setlistId } = await importPastedList(context, buildPasteInput(list, overrides));
  return reloadSetlist(context, { id: requireRecord(setlistId, 'setlist') });
}

/** Returns each stored section as "Set 1: Misty, Caravan". */
export async function loadOutline(context: ServiceContext, setlist: { id: string }): Promise<string[]> {
  const { sections } = await reloadSetlist(context, setlist);
  return sections.map(({ name, entries }) => `${name}: ${entries.map(({ song }) => song.title).join(', ')}`);
}
