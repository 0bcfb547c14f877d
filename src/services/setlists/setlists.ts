import { selectUpcomingSetlistBookings } from '@/db/booking-setlists';
import type { Db } from '@/db/database';
import {
  deleteSetlistRow,
  matchSetlistName,
  selectSetlist,
  selectSetlistSummaries,
  upsertSetlist,
} from '@/db/setlists';
import { requireRecord } from '@/lib/errors';
import type { Page } from '@/lib/page';
import { buildSection, type Setlist } from '@/lib/setlists/setlist';
import { getCopyName, type SetlistInput, TEMPLATE_SECTION_NAMES } from '@/lib/setlists/setlist-form';
import type { SongSummary } from '@/lib/songs/song';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { writeBookingSetlist } from './booking-setlists';

export type ListedSetlist = Awaited<ReturnType<typeof listSetlists>>[number];

export function listSetlists({ database, ports }: ServiceContext, searchText: string, page: Page) {
  return database.runQuery(async (db) => {
    const setlists = await selectSetlistSummaries(db, matchSetlistName(searchText), page);
    const setlistIds = setlists.map(({ id }) => id);
    const bookings = await selectUpcomingSetlistBookings(db, setlistIds, ports.device.getNowMs());
    return setlists.map((setlist) => ({
      ...setlist,
      nextBooking: bookings.find((booking) => booking.setlistId === setlist.id),
    }));
  });
}

export function getSetlist({ database }: ServiceContext, id: string) {
  return database.runQuery((db) => selectSetlist(db, id));
}

export async function loadSetlist(db: Db, id: string): Promise<Setlist> {
  return requireRecord(await selectSetlist(db, id), 'setlist');
}

interface SetlistDraft {
  name: string;
  sections: { name: string; songs: SongSummary[] }[];
  bookingId?: string;
}

/** Every new setlist passes this tier check. Existing setlists stay usable on any tier. */
export async function writeNewSetlist(
  context: ServiceContext,
  db: Db,
  draft: SetlistDraft,
): Promise<Setlist> {
  assertFeature(context, 'setlists');
  const { device } = context.ports;
  const setlist = {
    id: device.createId(),
    name: draft.name,
    updatedAtMs: device.getNowMs(),
    sections: draft.sections.map(({ name, songs }) => buildSection(name, songs, device.createId)),
  };
  await upsertSetlist(db, setlist);
  if (draft.bookingId) await writeBookingSetlist(db, draft.bookingId, setlist.id);
  return setlist;
}

export function createSetlist(context: ServiceContext, input: SetlistInput, bookingId?: string) {
  const sections = TEMPLATE_SECTION_NAMES[input.template].map((name) => ({ name, songs: [] }));
  return context.database.runTransaction((db) =>
    writeNewSetlist(context, db, { name: input.name, sections, bookingId }),
  );
}

export function duplicateSetlist(context: ServiceContext, id: string) {
  return context.database.runTransaction(async (db) => {
    const source = await loadSetlist(db, id);
    const sections = source.sections.map(({ name, entries }) => ({
      name,
      songs: entries.map(({ song }) => song),
    }));
    return writeNewSetlist(context, db, { name: getCopyName(source.name), sections });
  });
}

export function renameSetlist(
  { database, ports }: ServiceContext,
  id: string,
  name: string,
): Promise<Setlist> {
  return database.runTransaction(async (db) => {
    const setlist = { ...(await loadSetlist(db, id)), name, updatedAtMs: ports.device.getNowMs() };
    await upsertSetlist(db, setlist, setlist.sections);
    return setlist;
  });
}

export function deleteSetlist({ database }: ServiceContext, id: string) {
  return database.runTransaction((db) => deleteSetlistRow(db, id));
}
