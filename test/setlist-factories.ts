import { upsertSetlist } from '@/db/setlists';
import { upsertSongs } from '@/db/songs';
import type { Setlist } from '@/lib/setlists/setlist';
import { buildSong, type Song, type SongInput, type SongSummary } from '@/lib/songs/song';
import type { ServiceContext } from '@/services/context';

export async function addSong(context: ServiceContext, overrides: Partial<SongInput> = {}): Promise<Song> {
  const song = buildSong(context.ports.device.createId(), { title: 'Shenandoah', ...overrides });
  await context.database.runTransaction((db) => upsertSongs(db, [song]));
  return song;
}

/** Adds a setlist whose one section, "Set 1", holds `songs`. */
export async function addSetlist(
  context: ServiceContext,
  { name = 'Friday night', songs = [] }: { name?: string; songs?: SongSummary[] } = {},
): Promise<Setlist> {
  const { device } = context.ports;
  const entries = songs.map((song) => ({ id: device.createId(), song }));
  const sections = [{ id: device.createId(), name: 'Set 1', isCollapsed: false, entries }];
  const setlist = { id: device.createId(), name, updatedAtMs: device.getNowMs(), sections };
  await context.database.runTransaction((db) => upsertSetlist(db, setlist));
  return setlist;
}
