import { Asset } from 'expo-asset';
import { get, set, type UseStore } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Sqlite } from '@/ports/sqlite';

import { createSqlJsConnection } from './sql-js-connection';
import { simulateFault } from './sqlite-fault';

const DATABASE_KEY = 'database';

/** Saves the database to IndexedDB before each commit resolves. */
export async function createBrowserSqlite(store: UseStore): Promise<Sqlite> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  return {
    openMemoryDatabase: async (bytes) => createSqlJsConnection(sqlJs, bytes),
    async openAppDatabase() {
      const connection = createSqlJsConnection(sqlJs, await get<Uint8Array>(DATABASE_KEY, store));
      return {
        ...connection,
        async executeSql(sql, parameters) {
          await simulateFault();
          const rows = await connection.executeSql(sql, parameters);
          if (sql === 'COMMIT') await set(DATABASE_KEY, await connection.serializeDatabase(), store);
          return rows;
        },
        async restoreDatabase(bytes) {
          await set(DATABASE_KEY, bytes, store);
          await connection.restoreDatabase(bytes);
        },
      };
    },
  };
}
