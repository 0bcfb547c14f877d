import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { SqlConnection, Sqlite, SqlValue } from '@/ports/sqlite';

const DATABASE_FILE_NAME = 'showtally.db';

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    async executeSql(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement repeats its error code, which would mask the original error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    serializeDatabase: () => database.serializeAsync(),
    async restoreDatabase(bytes) {
      const sourceDatabase = await deserializeDatabaseAsync(bytes);
      try {
        await backupDatabaseAsync({ sourceDatabase, destDatabase: database });
      } finally {
        await sourceDatabase.closeAsync();
      }
    },
    closeDatabase: () => database.closeAsync(),
  };
}

export const sqlite: Sqlite = {
  openAppDatabase: async () => createConnection(await openDatabaseAsync(DATABASE_FILE_NAME)),
  openMemoryDatabase: async (bytes) => createConnection(await deserializeDatabaseAsync(bytes)),
};
