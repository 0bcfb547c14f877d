import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { deleteRestoreMarker, insertRestoreMarker, selectRestoreMarker } from '@/db/backup';
import { replacePhotoDownloads } from '@/db/backup-photos';
import { selectPersonIds } from '@/db/backup-records';
import { type Db, openDatabase } from '@/db/database';
import { copyDeviceTables } from '@/db/database-copy';
import { copyInvoiceNumbers } from '@/db/invoices';
import { decodeContainer, encodeContainer } from '@/lib/backup/container';
import { parseSettings } from '@/lib/settings';
import type { SqlConnection } from '@/ports/sqlite';

import { replaceInstallSecret } from '../api/install-secret';
import type { ServiceContext } from '../context';
import { updateSettings } from '../settings';
import { writeTaxId } from '../tax-id-store';
import { decryptLocally, encryptLocally } from './local-copies';
import { loadPhotoPresence } from './photo-transfers';
import { externalValuesSchema, runOnDatabaseCopy, type UserData } from './user-data';

export const installValuesSchema = externalValuesSchema.extend({ secret: z.string() });

type InstallValues = z.output<typeof installValuesSchema>;

export interface DatabaseSwitch {
  appConnection: SqlConnection;
  appDb: Db;
  /** The copy that is about to replace the app's database. */
  stagingDb: Db;
}

/** Applies the values that a restore has yet to write outside SQLite. It is safe to repeat. */
export async function applyRestoreMarker(context: ServiceContext) {
  const marker = await context.database.runQuery(selectRestoreMarker);
  if (marker === null) return;

  const plaintext = await decryptLocally(context, hexToBytes(marker));
  if (plaintext !== null) {
    const { secret, settings, taxIds } = installValuesSchema.parse(decodeContainer(plaintext).manifest);
    await replaceInstallSecret(context, secret);
    for (const [personId, taxId] of Object.entries(taxIds)) await writeTaxId(context, personId, taxId);
    await updateSettings(context, parseSettings(settings, context.ports.device.getLocale()));
  }
  await context.database.runTransaction(deleteRestoreMarker, 'device');
}

async function writeRestoreMarker(
  context: ServiceContext,
  { appDb, stagingDb }: DatabaseSwitch,
  values: InstallValues,
) {
  const removedTaxIds = Object.fromEntries(
    (await selectPersonIds(appDb)).map((personId) => [personId, null]),
  );
  const plaintext = encodeContainer({ ...values, taxIds: { ...removedTaxIds, ...values.taxIds } });
  await insertRestoreMarker(stagingDb, bytesToHex(await encryptLocally(context, plaintext)));
}

/**
 * Replaces the records, settings, tax IDs and install secret, and keeps the `device_` tables and the
 * used invoice numbers. When it rejects, nothing has changed. The caller holds the backup mutex.
 */
export async function replaceInstallData(
  context: ServiceContext,
  { databaseBytes, ...values }: UserData & InstallValues,
  prepareSwitch: (databases: DatabaseSwitch) => Promise<void>,
) {
  await applyRestoreMarker(context);
  await context.database.runExclusive(async (appConnection, appDb) => {
    const stagedBytes = await runOnDatabaseCopy(context, databaseBytes, async (stagingConnection) => {
      const staging = await openDatabase(stagingConnection);
      await copyDeviceTables(appConnection, stagingConnection);
      await staging.runTransaction(async (stagingDb) => {
        const databases = { appConnection, appDb, stagingDb };
        await copyInvoiceNumbers(appDb, stagingDb);
        await replacePhotoDownloads(stagingDb, (await loadPhotoPresence(context, stagingDb)).missingIds);
        await writeRestoreMarker(context, databases, values);
        await prepareSwitch(databases);
      });
      return stagingConnection.serializeDatabase();
    });
    await appConnection.restoreDatabase(stagedBytes);
  });

  try {
    // The empty commit makes the screens reload, and the jobs rebuild reminders and calendar events.
    await context.database.runTransaction(async () => undefined);
    await applyRestoreMarker(context);
  } catch (error) {
    // The switch has happened. The marker is applied again at launch and before every upload.
    console.warn(error);
  }
}
