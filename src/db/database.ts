import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/ports/sqlite';

import { markBackupsChanged } from './backup';
import { migrateDatabase, runInTransaction } from './migrate';

/** The handle that query modules take. It is valid only inside the callback that received it. */
export type Db = SqliteRemoteDatabase;

/** `records` is the user's data. `device` is a cache or this phone's own state, which needs no backup. */
export type CommitScope = 'records' | 'device';

/** The methods share one mutex, which is not reentrant: a callback must not call any of them. */
export interface Database {
  runQuery<Result>(query: (db: Db) => Promise<Result>): Promise<Result>;
  runTransaction<Result>(mutation: (db: Db) => Promise<Result>, scope?: CommitScope): Promise<Result>;
  /** Lends the connection, outside a transaction, to serialize or replace the whole database. */
  runExclusive<Result>(task: (connection: SqlConnection, db: Db) => Promise<Result>): Promise<Result>;
  /** Returns the function that removes `listener`. */
  addCommitListener(listener: (scope: CommitScope) => void): () => void;
}

/** Holds ten times a busy performer's records. SQLite's default of 2 MB makes every search read the file again. */
const PAGE_CACHE_KIBIBYTES = 32_768;

/** Migrates the database behind `connection` and returns the only way to query it. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection);
  await connection.executeSql(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`);

  const mutex = new Mutex();
  const listeners = new Set<(scope: CommitScope) => void>();
  const db = drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.executeSql(sql, parameters);
      // For `get`, drizzle expects the single row, or undefined, in place of the array.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // The proxy driver reads `casing` from its third argument only.
    undefined,
    { casing: 'snake_case' },
  );

  return {
    runQuery: (query) => mutex.runExclusive(() => query(db)),
    async runTransaction(mutation, scope = 'records') {
      const result = await mutex.runExclusive(() =>
        runInTransaction(connection, async () => {
          // In the same transaction, so that a change is backed up even if the app is killed right after it.
          if (scope === 'records') await markBackupsChanged(db);
          return mutation(db);
        }),
      );
      listeners.forEach((listener) => listener(scope));
      return result;
    },
    runExclusive: (task) => mutex.runExclusive(() => task(connection, db)),
    addCommitListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
