import type { SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/ports/sqlite';

/** SQLite compiled to WebAssembly, for the preview, the tests and the benchmarks. */
export function createSqlJsConnection(sqlJs: SqlJsStatic, bytes?: Uint8Array): SqlConnection {
  // sql.js writes into the array that it is given.
  let database = new sqlJs.Database(bytes && Uint8Array.from(bytes));

  return {
    async executeSql(sql, parameters = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
    async serializeDatabase() {
      // export() reopens the database, which turns foreign keys off.
      const serializedBytes = database.export();
      database.run('PRAGMA foreign_keys = ON');
      return serializedBytes;
    },
    async restoreDatabase(restoredBytes) {
      database.close();
      database = new sqlJs.Database(Uint8Array.from(restoredBytes));
      database.run('PRAGMA foreign_keys = ON');
    },
    closeDatabase: async () => database.close(),
  };
}
