import initSqlJs from 'sql.js';

import type { Sqlite } from '@/ports/sqlite';
import { createSqlJsConnection } from '@dev/stand-ins/sql-js-connection';

const sqlJsPromise = initSqlJs();

export interface TestSqlite extends Sqlite {
  /** Statements of the app's database that match it fail, as they would on a full disk. */
  failingPattern: RegExp | null;
}

/** Real SQLite in memory. The app's database outlives a close, as a file does. */
export async function createTestSqlite(bytes?: Uint8Array): Promise<TestSqlite> {
  const sqlJs = await sqlJsPromise;
  const connection = createSqlJsConnection(sqlJs, bytes);
  const sqlite: TestSqlite = {
    failingPattern: null,
    openMemoryDatabase: async (memoryBytes) => createSqlJsConnection(sqlJs, memoryBytes),
    openAppDatabase: async () => ({
      ...connection,
      async executeSql(sql, parameters) {
        if (sqlite.failingPattern?.test(sql)) throw new Error('database or disk is full');
        return connection.executeSql(sql, parameters);
      },
      closeDatabase: async () => undefined,
    }),
  };
  return sqlite;
}
