import { and, desc, eq, getTableColumns, inArray } from 'drizzle-orm';

import { splitIntoChunks } from '@/lib/collections';
import {
  EXPENSE_CATEGORY_LABELS,
  getMoneyEntryName,
  type MoneyEntry,
  type MoneyEntryKind,
} from '@/lib/money-entry';

import type { Db } from './database';
import { bookings } from './schema/bookings';
import { moneyEntries } from './schema/money';
import { buildSearchText, omitSearchText } from './search-text';
import { ROWS_PER_STATEMENT, upsertRows } from './upsert';

export const moneyEntryColumns = omitSearchText(getTableColumns(moneyEntries));

export async function selectMoneyEntry(db: Db, id: string): Promise<MoneyEntry | null> {
  return (await db.select(moneyEntryColumns).from(moneyEntries).where(eq(moneyEntries.id, id)).get()) ?? null;
}

export async function selectLastTripToVenue(db: Db, venueId: string): Promise<MoneyEntry | null> {
  // CROSS JOIN makes SQLite start from the venue's bookings, not from every trip ever logged.
  const [trip] = await db
    .select(moneyEntryColumns)
    .from(bookings)
    .crossJoin(moneyEntries)
    .where(
      and(
        eq(bookings.venueId, venueId),
        eq(moneyEntries.bookingId, bookings.id),
        eq(moneyEntries.kind, 'mileage'),
      ),
    )
    .orderBy(desc(moneyEntries.date))
    .limit(1);
  return trip ?? null;
}

/** Excludes automatic commission entries, which count toward no limit. */
export async function countTypedEntries(db: Db, kinds: MoneyEntryKind[]): Promise<number> {
  return db.$count(moneyEntries, and(inArray(moneyEntries.kind, kinds), eq(moneyEntries.isAutomatic, false)));
}

export async function upsertMoneyEntries(db: Db, records: MoneyEntry[]) {
  const rows = records.map((entry) => ({
    ...entry,
    searchText: buildSearchText(
      getMoneyEntryName(entry),
      entry.category && EXPENSE_CATEGORY_LABELS[entry.category],
      entry.destination,
      entry.note,
    ),
  }));
  await upsertRows(db, moneyEntries, rows);
}

export async function deleteMoneyEntryRows(db: Db, ids: string[]) {
  for (const chunk of splitIntoChunks(ids, ROWS_PER_STATEMENT)) {
    await db.delete(moneyEntries).where(inArray(moneyEntries.id, chunk));
  }
}
