import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable, SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '@/lib/collections';

import type { Db } from './database';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 200;

/** Inserts `rows`, updating in place those whose `id` exists, so that their child rows are kept. */
export async function upsertRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
) {
  const assignments = Object.keys(getTableColumns(table))
    .filter((key) => key !== 'id')
    .map((key) => [key, sql.raw(`excluded."${toSnakeCase(key)}"`)]);
  const set: SQLiteUpdateSetSource<Table> = Object.fromEntries(assignments);

  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await db.insert(table).values(chunk).onConflictDoUpdate({ target: table.id, set });
  }
}
