import type { SqlValue } from '@/ports/sqlite';

import { createTestSqlite } from './sqlite';

/** The calls of expo-sqlite that a launch makes, on sql.js. */
export async function openDatabaseAsync() {
  const connection = await (await createTestSqlite()).openAppDatabase();
  return {
    prepareAsync: async (sql: string) => ({
      async executeForRawResultAsync(parameters: SqlValue[]) {
        const rows = await connection.executeSql(sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
    closeAsync: connection.closeDatabase,
  };
}
