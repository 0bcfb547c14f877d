import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { selectPhotoIds } from '@/db/backup-photos';
import { selectRecordCounts } from '@/db/backup-records';
import { openDatabase } from '@/db/database';
import { assertIntegrity, clearDeviceTables, dropIndexes } from '@/db/database-copy';
import { NewerSchemaError } from '@/db/migrate';
import { compressBytes, decompressBytes } from '@/lib/backup/compression';
import { decodeContainer, encodeContainer } from '@/lib/backup/container';
import type { RecordCounts } from '@/lib/backup/snapshot';
import { parseSettings } from '@/lib/settings';

import type { ServiceContext } from '../context';
import { externalValuesSchema, loadExternalValues, runOnDatabaseCopy, type UserData } from './user-data';

const FORMAT_VERSION = 1;
const ADDITIONAL_DATA = utf8ToBytes('snapshot');

const manifestSchema = externalValuesSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  indexStatements: z.array(z.string()),
});

export type OpenedSnapshot =
  { status: 'ready'; data: UserData; counts: RecordCounts } | { status: 'damaged' | 'newer' };

/** Returns the encrypted snapshot, and the ids of the photos that it refers to. */
export async function createSnapshot(context: ServiceContext, key: Uint8Array) {
  const { backgroundTasks, crypto } = context.ports;
  const appDatabaseBytes = await context.database.runExclusive((connection) =>
    connection.serializeDatabase(),
  );

  return runOnDatabaseCopy(context, appDatabaseBytes, async (connection) => {
    const copy = await openDatabase(connection);
    const values = await copy.runQuery((db) => loadExternalValues(context, db));
    const photoIds = await copy.runQuery(selectPhotoIds);

    await clearDeviceTables(connection);
    // SQLite rebuilds an index much faster than JavaScript compresses it.
    const indexStatements = await dropIndexes(connection);
    // VACUUM also erases deleted rows, which free pages would otherwise carry into the snapshot.
    await connection.executeSql('VACUUM');

    const body = await compressBytes(await connection.serializeDatabase(), backgroundTasks.waitUntilIdle);
    const plaintext = encodeContainer({ formatVersion: FORMAT_VERSION, indexStatements, ...values }, body);
    return { ciphertext: await crypto.encryptBytes(key, plaintext, ADDITIONAL_DATA), photoIds };
  });
}

async function stageSnapshot(context: ServiceContext, key: Uint8Array, ciphertext: Uint8Array) {
  const { backgroundTasks, crypto, device } = context.ports;
  const container = decodeContainer(await crypto.decryptBytes(key, ciphertext, ADDITIONAL_DATA));
  const manifest = manifestSchema.parse(container.manifest);
  const settings = parseSettings(manifest.settings, device.getLocale());
  const storedBytes = await decompressBytes(container.body, backgroundTasks.waitUntilIdle);

  return runOnDatabaseCopy(context, storedBytes, async (connection) => {
    await assertIntegrity(connection);
    for (const statement of manifest.indexStatements) await connection.executeSql(statement);
    const migratedCopy = await openDatabase(connection);
    return {
      counts: await migratedCopy.runQuery(selectRecordCounts),
      data: { settings, taxIds: manifest.taxIds, databaseBytes: await connection.serializeDatabase() },
    };
  });
}

/** Decrypts, verifies and migrates a snapshot in memory. It changes nothing on the phone. */
export async function openSnapshot(
  context: ServiceContext,
  key: Uint8Array,
  ciphertext: Uint8Array,
): Promise<OpenedSnapshot> {
  try {
    return { status: 'ready', ...(await stageSnapshot(context, key, ciphertext)) };
  } catch (error) {
    // The manifest is authenticated, so a format or a setting that does not parse is from a later release.
    const isNewer = error instanceof NewerSchemaError || error instanceof z.ZodError;
    return { status: isNewer ? 'newer' : 'damaged' };
  }
}
