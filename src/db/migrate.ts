import type { SqlConnection } from '@/ports/sqlite';

import bundledMigrations from './migrations/statements.json';

/** The database was written by a later release, whose schema this one does not know. */
export class NewerSchemaError extends Error {}

/** Commits after `runStatements` resolves, and rolls back when it or the commit rejects. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  runStatements: () => Promise<Result>,
): Promise<Result> {
  await connection.executeSql('BEGIN IMMEDIATE');
  try {
    const result = await runStatements();
    await connection.executeSql('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after errors such as a full disk, and ROLLBACK then fails.
    await connection.executeSql('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Applies the pending `migrations` in one transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(connection: SqlConnection, migrations: string[][] = bundledMigrations) {
  const versionRows = await connection.executeSql('PRAGMA user_version');
  const version = Number(versionRows[0]?.[0]);
  if (version > migrations.length) {
    throw new NewerSchemaError(`user_version ${version} exceeds the latest migration, ${migrations.length}.`);
  }

  if (version < migrations.length) {
    // With foreign keys on, a migration that rebuilds a table would cascade its DROP TABLE to child rows.
    await connection.executeSql('PRAGMA foreign_keys = OFF');
    await runInTransaction(connection, async () => {
      for (const statement of migrations.slice(version).flat()) await connection.executeSql(statement);
      const violations = await connection.executeSql('PRAGMA foreign_key_check');
      if (violations.length > 0)
        throw new Error(`Migration left ${violations.length} foreign key violations.`);
      await connection.executeSql(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  await connection.executeSql('PRAGMA foreign_keys = ON');
}
