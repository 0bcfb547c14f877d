import { replaceUploadedPhotos } from '@/db/backup-photos';
import { selectRecordCounts } from '@/db/backup-records';
import { type BackupState, isSnapshotWaiting } from '@/lib/backup/backup-state';
import { hasRecords, MAX_SNAPSHOT_BYTES } from '@/lib/backup/snapshot';

import { ApiError } from '../api/api-error';
import { deleteServerPhoto, fetchPhotoSizes, fetchSnapshotList, putSnapshot } from '../api/backup';
import { getInstallCredentials } from '../api/install-secret';
import type { ServiceContext } from '../context';
import { getBackupState, getReplacedSnapshot, updateBackupState } from './backup-state';
import { uploadWaitingPhotos } from './photo-transfers';
import { createSnapshot } from './snapshot';

const MAX_PHOTOS_BEFORE_SNAPSHOT = 10;

/** Returns the ids of the photos that the uploaded snapshot refers to. */
async function uploadSnapshot(context: ServiceContext, state: BackupState): Promise<Set<string>> {
  // The key keeps the snapshot queued until the server confirms it. A change made meanwhile sets
  // `hasChanges` again.
  const idempotencyKey = state.idempotencyKey ?? context.ports.device.createId();
  await updateBackupState(context, { hasChanges: false, idempotencyKey });

  const { key } = await getInstallCredentials(context);
  const { ciphertext, photoIds } = await createSnapshot(context, key);
  if (ciphertext.length > MAX_SNAPSHOT_BYTES) {
    const details = { code: 'body_too_large', limit: MAX_SNAPSHOT_BYTES };
    throw new ApiError('refused', `The snapshot has ${ciphertext.length} bytes.`, details);
  }

  const { revision } = await putSnapshot(context, {
    ciphertext,
    replacedRevision: state.revision,
    idempotencyKey,
  });
  await updateBackupState(context, {
    revision,
    idempotencyKey: null,
    lastSuccessAtMs: context.ports.device.getNowMs(),
  });
  return new Set(photoIds);
}

/** Brings the server up to date. Rejects with a `conflict` when another install has uploaded since this one. */
export async function uploadBackup(context: ServiceContext) {
  const state = await getBackupState(context);
  const [latest] = await fetchSnapshotList(context, (await getInstallCredentials(context)).token);
  // The server checks this again on upload. Checking first spares a stale phone the transfers.
  if (latest && latest.revision !== state.revision && latest.idempotencyKey !== state.idempotencyKey) {
    throw new ApiError('conflict', `The latest revision is ${latest.revision}; expected ${state.revision}.`);
  }
  // A new phone that is about to restore must not start a second backup with a second recovery code.
  if (!latest && !hasRecords(await context.database.runQuery(selectRecordCounts))) {
    return updateBackupState(context, { hasChanges: false, idempotencyKey: null });
  }

  const serverPhotoIds = [...(await fetchPhotoSizes(context)).keys()];
  await context.database.runTransaction((db) => replaceUploadedPhotos(db, serverPhotoIds), 'device');

  if (isSnapshotWaiting(state) || !latest) {
    // New photos go first, but neither a backlog nor a refused photo holds up the records. The last
    // step retries such a photo, and reports its error.
    await uploadWaitingPhotos(context, MAX_PHOTOS_BEFORE_SNAPSHOT).catch(() => undefined);
    const referencedPhotoIds = await uploadSnapshot(context, state);
    // The snapshot that a conflict replaced needs its photos for as long as it can be restored.
    if (!getReplacedSnapshot(context, state)) {
      const unreferencedIds = serverPhotoIds.filter((photoId) => !referencedPhotoIds.has(photoId));
      for (const photoId of unreferencedIds) await deleteServerPhoto(context, photoId);
    }
  }
  await uploadWaitingPhotos(context);
}
