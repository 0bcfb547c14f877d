import { deleteRestore, insertRestore, selectLatestRestore, upsertBackupState } from '@/db/backup';
import { countPhotoDownloads } from '@/db/backup-photos';
import type { Db } from '@/db/database';
import { getLocalCopyExpiryMs, INITIAL_BACKUP_STATE } from '@/lib/backup/backup-state';
import { decodeContainer, encodeContainer } from '@/lib/backup/container';
import { deriveCredentials } from '@/lib/backup/credentials';
import { UserError } from '@/lib/errors';

import { getInstallCredentials } from '../api/install-secret';
import type { ServiceContext } from '../context';
import { runBackupCommand } from './backup-runtime';
import { loadBackupState } from './backup-state';
import type { FoundBackup } from './find-backup';
import { decryptLocally, encryptLocally, writeLocalCopy } from './local-copies';
import { loadPhotoPresence } from './photo-transfers';
import { type DatabaseSwitch, installValuesSchema, replaceInstallData } from './replace-data';
import { loadExternalValues, type UserData } from './user-data';

export interface RestoreStatus {
  /** Null when no restore can be undone. */
  undoDeadlineMs: number | null;
  photoCount: number;
  queuedPhotoCount: number;
  /** Photos without a file on this phone, whether queued or absent from the backup. */
  missingPhotoCount: number;
}

async function writeUndoCopy(context: ServiceContext, backup: FoundBackup, databases: DatabaseSwitch) {
  const { appConnection, appDb, stagingDb } = databases;
  const { secret } = await getInstallCredentials(context);
  const values = { secret, ...(await loadExternalValues(context, appDb)) };
  const plaintext = encodeContainer(values, await appConnection.serializeDatabase());
  const { revision } = await loadBackupState(context, appDb);
  await insertRestore(stagingDb, {
    restoredAtMs: context.ports.device.getNowMs(),
    undoFileName: await writeLocalCopy(context, await encryptLocally(context, plaintext)),
    staleRevision: revision === backup.latest.revision ? null : revision,
  });
}

/** Replaces the phone's data with `data`, from `previewSnapshot`, and continues `backup` from this phone. */
export function restoreBackup(context: ServiceContext, backup: FoundBackup, data: UserData): Promise<void> {
  const { secret, backupId } = backup.credentials;
  return runBackupCommand(context, () =>
    replaceInstallData(context, { ...data, secret }, async (databases) => {
      await writeUndoCopy(context, backup, databases);
      await upsertBackupState(databases.stagingDb, backupId, {
        ...INITIAL_BACKUP_STATE,
        revision: backup.latest.revision,
        lastSuccessAtMs: Date.parse(backup.latest.createdAt),
        isRecoveryCodeSaved: await isCodeKnownToUser(context, databases.appDb, secret),
        replacedSnapshot: backup.localCopy,
      });
    }),
  );
}

/** A `secret` other than the install's can only have been typed. */
async function isCodeKnownToUser(context: ServiceContext, db: Db, secret: string): Promise<boolean> {
  const isTyped = secret !== (await getInstallCredentials(context)).secret;
  return isTyped || (await loadBackupState(context, db)).isRecoveryCodeSaved;
}

async function loadUndoableRestore({ ports }: ServiceContext, db: Db) {
  const restore = await selectLatestRestore(db);
  return restore && ports.device.getNowMs() < getLocalCopyExpiryMs(restore.restoredAtMs) ? restore : null;
}

/** Returns to the records, settings, tax IDs and recovery code from before the latest restore. */
export function undoRestore(context: ServiceContext): Promise<void> {
  return runBackupCommand(context, async () => {
    const restore = await context.database.runQuery((db) => loadUndoableRestore(context, db));
    const ciphertext = restore && (await context.ports.dataFiles.readFile(restore.undoFileName));
    const plaintext = ciphertext && (await decryptLocally(context, ciphertext));
    if (!restore || !plaintext) throw new UserError('This restore can no longer be undone.');

    const { manifest, body } = decodeContainer(plaintext);
    const values = installValuesSchema.parse(manifest);
    await replaceInstallData(context, { ...values, databaseBytes: body }, async ({ stagingDb }) => {
      await deleteRestore(stagingDb, restore.id);
      await upsertBackupState(stagingDb, deriveCredentials(values.secret).backupId, {
        hasChanges: true,
        // Data that was behind the server is behind it again, so its next upload must be a conflict.
        ...(restore.staleRevision !== null && { revision: restore.staleRevision, idempotencyKey: null }),
      });
    });
  });
}

/** Null when there is nothing to report: no restore to undo and no photo to download. */
export function getRestoreStatus(context: ServiceContext): Promise<RestoreStatus | null> {
  return context.database.runQuery(async (db) => {
    const restore = await loadUndoableRestore(context, db);
    const queuedPhotoCount = await countPhotoDownloads(db);
    if (!restore && queuedPhotoCount === 0) return null;

    const { presentIds, missingIds } = await loadPhotoPresence(context, db);
    return {
      undoDeadlineMs: restore && getLocalCopyExpiryMs(restore.restoredAtMs),
      photoCount: presentIds.length + missingIds.length,
      queuedPhotoCount,
      missingPhotoCount: missingIds.length,
    };
  });
}
