import { randomBytes, randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { moneyEntries } from '@/db/schema/money';
import { summarizeBackupStatus } from '@/lib/backup/backup-status';
import { recoveryCodeField } from '@/lib/backup/recovery-code';
import { getPhotoFileName } from '@/lib/file-name';
import { findBackupBySecret, previewSnapshot } from '@/services/backup/find-backup';
import { getBackupStatus } from '@/services/backup/manage-backup';
import { restoreBackup } from '@/services/backup/restore-backup';
import type { ServiceContext } from '@/services/context';

import { addEntry } from '../factories';

/** Adds an expense with a photo, and returns the photo's id. */
export async function addReceipt(context: ServiceContext, photoSizeBytes = 2_000): Promise<string> {
  const receiptPhotoId = randomUUID();
  const entryId = await addEntry(context);
  await context.ports.photoFiles.writeFile(
    getPhotoFileName(receiptPhotoId),
    new Uint8Array(randomBytes(photoSizeBytes)),
  );
  await context.database.runTransaction(async (db) => {
    await db.update(moneyEntries).set({ receiptPhotoId }).where(eq(moneyEntries.id, entryId));
  });
  return receiptPhotoId;
}

export function removeReceipts(context: ServiceContext): Promise<void> {
  return context.database.runTransaction(async (db) => void (await db.delete(moneyEntries)));
}

/** `snapshotIndex` counts from the latest snapshot, or from the oldest when it is negative. */
export async function previewFromCode(context: ServiceContext, recoveryCode: string, snapshotIndex = 0) {
  const backup = await findBackupBySecret(context, recoveryCodeField.parse(recoveryCode));
  return { backup, preview: await previewSnapshot(context, backup, backup.snapshots.at(snapshotIndex)!) };
}

/** The restore screen's steps, without the photo downloads. */
export async function restoreFromCode(context: ServiceContext, recoveryCode: string, snapshotIndex = 0) {
  const { backup, preview } = await previewFromCode(context, recoveryCode, snapshotIndex);
  if (preview.status !== 'ready') throw new Error(`The snapshot has status "${preview.status}".`);
  await restoreBackup(context, backup, preview.data);
}

export async function getBackupSummary(context: ServiceContext) {
  return summarizeBackupStatus(await getBackupStatus(context), false);
}
