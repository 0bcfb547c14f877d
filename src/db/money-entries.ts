import { and, eq, getTableColumns, inArray } from 'drizzle-orm';

import { splitIntoChunks } from '@/lib/collections';
import {
  EXPENSE_CATEGORY_LABELS,
  getMoneyEntryName,
  type MoneyEntry,
  type MoneyEntryKind,
} from '@/lib/money-entry';

import type { Db } from './database';
import { moneyEntries } from './schema/money';
import { buildSearchText, omitSearchText } from './search-text';
import { ROWS_PER_STATEMENT, upsertRows } from './upsert';

export const moneyEntryColumns = omitSearchText(getTableColumns(moneyEntries));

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
