import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '@/lib/collections';

import type { Db } from './database';

/** Keeps a statement small, and below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 200;

function toDriverValue(column: SQLiteColumn, value: unknown): unknown {
  return value === null || value === undefined ? null : column.mapToDriverValue(value);
}

/** Inserts `rows`, updating in place those whose `id` exists, so that their child rows are kept. */
export async function upsertRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
) {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`);
  const selection = sql.raw(names.map((_, index) => `value ->> ${index}`).join());
  const assignments = sql.raw(
    names
      .filter((name) => name !== '"id"')
      .map((name) => `${name} = excluded.${name}`)
      .join(),
  );

  for (const chunk of splitIntoChunks<Record<string, unknown>>(rows, ROWS_PER_STATEMENT)) {
    // The rows travel as one JSON parameter, because Drizzle renders a parameter per cell slowly without a JIT.
    const json = JSON.stringify(
      chunk.map((row) => columns.map(([key, column]) => toDriverValue(column, row[key]))),
    );
    // SQLite needs the WHERE clause to tell ON CONFLICT from a join's ON.
    await db.run(sql`insert into ${table} (${sql.raw(names.join())})
      select ${selection} from json_each(${json}) where true
      on conflict (id) do update set ${assignments}`);
  }
}
