import { and, eq, getTableColumns, not, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { AddedIds, ImportSummary, UndoLog } from '@/lib/import/undo-log';

import { deleteBookingRows } from './bookings';
import type { Db } from './database';
import { buildJsonObject, defineJsonSelection, readRecords } from './json-select';
import { matchIds } from './match-ids';
import { bookings, cuts } from './schema/bookings';
import { lastImports } from './schema/import';
import { invoices } from './schema/invoices';
import { bookingPayments, cutPayments, moneyEntries } from './schema/money';
import { bandMembers, people } from './schema/people';
import { bookingSetlists, setlistEntries, songs } from './schema/setlists';
import { contacts, outreachLogs, venues } from './schema/venues';
import { omitSearchText } from './search-text';
import { venueColumns } from './venues';

const venueSelection = defineJsonSelection(buildJsonObject(venueColumns));
const contactSelection = defineJsonSelection(buildJsonObject(omitSearchText(getTableColumns(contacts))));

export function selectAllVenues(db: Db) {
  return readRecords(db.select(venueSelection).from(venues).orderBy(venues.isArchived));
}

export function selectAllContacts(db: Db) {
  return readRecords(db.select(contactSelection).from(contacts));
}

export function selectPersonNames(db: Db) {
  return db.select({ id: people.id, name: people.name }).from(people);
}

/** Returns the `getSongMatchKey` of every song. */
export function selectSongKeys(db: Db): Promise<string[]> {
  const record = sql<string>`${songs.normalizedTitle} || char(10) || ${songs.normalizedArtist}`;
  return readRecords(db.select({ record }).from(songs));
}

export async function selectImportSummary(db: Db): Promise<ImportSummary | null> {
  return (await db.select({ summary: lastImports.summary }).from(lastImports).get())?.summary ?? null;
}

export async function selectUndoLog(db: Db): Promise<UndoLog | null> {
  return (await db.select({ undoLog: lastImports.undoLog }).from(lastImports).get())?.undoLog ?? null;
}

export async function deleteLastImport(db: Db) {
  await db.delete(lastImports);
}

export async function replaceLastImport(db: Db, summary: ImportSummary, undoLog: UndoLog) {
  await deleteLastImport(db);
  await db.insert(lastImports).values({ summary, undoLog });
}

/** Matches the rows that no row of `foreignKey`'s table refers to, among those that meet `condition`. */
function matchUnreferenced(id: SQLiteColumn, foreignKey: SQLiteColumn, condition?: SQL): SQL {
  return sql`not exists (select 1 from ${foreignKey.table} where ${and(eq(foreignKey, id), condition)})`;
}

function matchUntouchedBookings(addedIds: AddedIds): SQL | undefined {
  const isUntouchedCut = sql`(${matchIds(cuts.id, addedIds.cuts)}
    and ${matchUnreferenced(cuts.id, cutPayments.cutId, not(matchIds(cutPayments.id, addedIds.cutPayments)))})`;
  return and(
    matchIds(bookings.id, addedIds.bookings),
    matchUnreferenced(
      bookings.id,
      bookingPayments.bookingId,
      not(matchIds(bookingPayments.id, addedIds.payments)),
    ),
    matchUnreferenced(bookings.id, cuts.bookingId, not(isUntouchedCut)),
    matchUnreferenced(bookings.id, moneyEntries.bookingId, eq(moneyEntries.isAutomatic, false)),
    matchUnreferenced(bookings.id, invoices.bookingId),
    matchUnreferenced(bookings.id, bookingSetlists.bookingId),
  );
}

/** Deletes the imported records, except those that the user has since attached something to. */
export async function deleteImportedRows(db: Db, addedIds: AddedIds) {
  await db
    .delete(moneyEntries)
    .where(and(matchIds(moneyEntries.id, addedIds.entries), sql`${moneyEntries.receiptPhotoId} is null`));
  await deleteBookingRows(db, matchUntouchedBookings(addedIds));
  await db.delete(contacts).where(matchIds(contacts.id, addedIds.contacts));

  const parents = [
    {
      table: venues,
      ids: addedIds.venues,
      foreignKeys: [bookings.venueId, contacts.venueId, outreachLogs.venueId],
    },
    { table: people, ids: addedIds.people, foreignKeys: [cuts.personId, bandMembers.personId] },
    { table: songs, ids: addedIds.songs, foreignKeys: [setlistEntries.songId] },
  ];
  for (const { table, ids, foreignKeys } of parents) {
    const conditions = foreignKeys.map((foreignKey) => matchUnreferenced(table.id, foreignKey));
    await db.delete(table).where(and(matchIds(table.id, ids), ...conditions));
  }
}

export async function countImportedRows(db: Db, addedIds: AddedIds): Promise<number> {
  return (
    (await db.$count(venues, matchIds(venues.id, addedIds.venues))) +
    (await db.$count(bookings, matchIds(bookings.id, addedIds.bookings))) +
    (await db.$count(moneyEntries, matchIds(moneyEntries.id, addedIds.entries))) +
    (await db.$count(people, matchIds(people.id, addedIds.people))) +
    (await db.$count(songs, matchIds(songs.id, addedIds.songs)))
  );
}
