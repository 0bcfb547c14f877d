import { replacePhotoDownloads, replaceUploadedPhotos } from '@/db/backup-photos';
import { INITIAL_BACKUP_STATE } from '@/lib/backup/backup-state';
import type { BackupStatus } from '@/lib/backup/backup-status';

import { assertFeature, hasFeature } from '../access';
import { deleteServerBackup } from '../api/backup';
import type { ServiceContext } from '../context';
import { updateSettings } from '../settings';
import { runBackupQueue } from './backup-queue';
import { runBackupCommand } from './backup-runtime';
import { getBackupState, queueSnapshot, updateBackupState } from './backup-state';
import { type FoundBackup, readSnapshotCiphertext } from './find-backup';
import { writeLocalCopy } from './local-copies';
import { listWaitingPhotoIds } from './photo-transfers';

export async function getBackupStatus(context: ServiceContext): Promise<BackupStatus> {
  return {
    ...(await getBackupState(context)),
    isUnlocked: hasFeature(context, 'backup'),
    isOn: context.settingsStore.getState().isDataBackupOn,
    waitingPhotoCount: (await listWaitingPhotoIds(context)).length,
  };
}

/** Uploads at once, also without changes. A failure or a conflict is reported by `getBackupStatus`. */
export async function runBackupNow(context: ServiceContext) {
  assertFeature(context, 'backup');
  await updateBackupState(context, { hasChanges: true, hasConflict: false });
  await runBackupQueue(context);
}

/** Ends a conflict by letting the next upload replace `backup.latest`, of which the phone keeps a copy. */
export async function keepPhoneData(context: ServiceContext, backup: FoundBackup) {
  assertFeature(context, 'backup');
  await runBackupCommand(context, async () => {
    const ciphertext = await readSnapshotCiphertext(context, backup, backup.latest);
    const replacedSnapshot = ciphertext && {
      description: backup.latest,
      replacedAtMs: context.ports.device.getNowMs(),
      fileName: await writeLocalCopy(context, ciphertext),
    };
    await updateBackupState(context, {
      revision: backup.latest.revision,
      hasChanges: true,
      hasConflict: false,
      replacedSnapshot,
    });
  });
}

/** Deletes every snapshot and photo on the server, and turns backup off. The phone's records stay. */
export function deleteBackup(context: ServiceContext): Promise<void> {
  return runBackupCommand(context, async () => {
    // If the response is lost, the phone must not go on reporting that it is backed up.
    await queueSnapshot(context);
    await deleteServerBackup(context);
    await updateSettings(context, { isDataBackupOn: false });

    const { isRecoveryCodeSaved } = await getBackupState(context);
    await updateBackupState(context, { ...INITIAL_BACKUP_STATE, isRecoveryCodeSaved });
    await context.database.runTransaction(async (db) => {
      await replaceUploadedPhotos(db, []);
      await replacePhotoDownloads(db, []);
    }, 'device');
  });
}
