import { createHash } from 'node:crypto';

import type { SqlValue } from '@/ports/sqlite';

import type { TestContext } from '../test-context';

/** Reads every record, setting and tax ID. It lists the tables itself, and shares no code with backup. */
export function dumpUserData({ database, ports, settingsStore }: TestContext) {
  return database.runExclusive(async (connection) => {
    const schema = await connection.executeSql('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
    const tables: Record<string, SqlValue[][]> = {};
    for (const [type, name] of schema) {
      if (type !== 'table' || String(name).startsWith('device_')) continue;
      tables[String(name)] = await connection.executeSql(`SELECT * FROM "${name}" ORDER BY rowid`);
    }
    const taxIds = Object.fromEntries([...ports.secrets.values].filter(([key]) => key.startsWith('tax-id.')));
    return { schema, tables, taxIds, settings: settingsStore.getState() };
  });
}

/** The SHA-256 of each photo, by file name. */
export function dumpPhotoHashes({ ports }: TestContext): Record<string, string> {
  return Object.fromEntries(
    [...ports.photoFiles.files].map(([fileName, bytes]) => [
      fileName,
      createHash('sha256').update(bytes).digest('hex'),
    ]),
  );
}
