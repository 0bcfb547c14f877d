// Operations on a whole copy of the database. They read its catalog, so they cover tables added later.
import { splitIntoChunks } from '@/lib/collections';
import type { SqlConnection } from '@/ports/sqlite';

import { ROWS_PER_STATEMENT } from './upsert';

async function selectDeviceTableNames(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.executeSql(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name GLOB 'device_*'`,
  );
  return rows.map(([name]) => String(name));
}

export async function clearDeviceTables(connection: SqlConnection) {
  for (const tableName of await selectDeviceTableNames(connection)) {
    await connection.executeSql(`DELETE FROM "${tableName}"`);
  }
}

/** Both databases have the same schema. Rows that refer to a record which `target` lacks are left out. */
export async function copyDeviceTables(source: SqlConnection, target: SqlConnection) {
  await target.executeSql('PRAGMA foreign_keys = OFF');
  await clearDeviceTables(target);
  for (const tableName of await selectDeviceTableNames(source)) {
    const rows = await source.executeSql(`SELECT * FROM "${tableName}"`);
    for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
      const placeholders = chunk.map((row) => `(${row.map(() => '?').join()})`).join();
      await target.executeSql(`INSERT INTO "${tableName}" VALUES ${placeholders}`, chunk.flat());
    }
    await target.executeSql(
      `DELETE FROM "${tableName}" WHERE rowid IN (SELECT "rowid" FROM pragma_foreign_key_check(?))`,
      [tableName],
    );
  }
  await target.executeSql('PRAGMA foreign_keys = ON');
}

/** Drops the declared indexes, and returns the statements that create them again. */
export async function dropIndexes(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.executeSql(
    `SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL`,
  );
  for (const [name] of rows) await connection.executeSql(`DROP INDEX "${name}"`);
  return rows.map(([, statement]) => String(statement));
}

export async function assertIntegrity(connection: SqlConnection) {
  const [result] = (await connection.executeSql('PRAGMA integrity_check(1)')).flat();
  if (result !== 'ok') throw new Error(`integrity_check returned "${result}".`);
}
