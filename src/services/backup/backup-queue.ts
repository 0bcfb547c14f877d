import { countPhotoDownloads } from '@/db/backup-photos';
import { getRetryDelayMs, isSnapshotWaiting } from '@/lib/backup/backup-state';

import { ApiError, isApiError } from '../api/api-error';
import type { ServiceContext } from '../context';
import { getBackupRuntime } from './backup-runtime';
import { getBackupState, isBackupActive, updateBackupState } from './backup-state';
import { downloadQueuedPhotos, listWaitingPhotoIds } from './photo-transfers';
import { applyRestoreMarker } from './replace-data';
import { uploadBackup } from './upload-backup';

async function hasQueuedUploads(context: ServiceContext): Promise<boolean> {
  if (!isBackupActive(context)) return false;
  const state = await getBackupState(context);
  if (state.hasConflict) return false;
  return (
    isSnapshotWaiting(state) || state.failure !== null || (await listWaitingPhotoIds(context)).length > 0
  );
}

async function hasQueuedDownloads(context: ServiceContext): Promise<boolean> {
  return (await context.database.runQuery(countPhotoDownloads)) > 0;
}

export async function hasQueuedTransfers(context: ServiceContext): Promise<boolean> {
  return (await hasQueuedUploads(context)) || hasQueuedDownloads(context);
}

async function recordUploadError(context: ServiceContext, error: unknown) {
  if (isApiError(error, 'conflict')) return updateBackupState(context, { hasConflict: true, failure: null });

  const sinceMs = (await getBackupState(context)).failure?.sinceMs ?? context.ports.device.getNowMs();
  const cause =
    error instanceof ApiError
      ? { code: error.details.code ?? error.kind, limit: error.details.limit }
      : { code: 'local' };
  await updateBackupState(context, { failure: { ...cause, sinceMs } });
}

/** Resolves with whether it succeeded. */
async function attemptUploads(context: ServiceContext): Promise<boolean> {
  getBackupRuntime(context).activityStore.setState('uploading');
  try {
    await uploadBackup(context);
    await updateBackupState(context, { failure: null });
    return true;
  } catch (error) {
    await recordUploadError(context, error);
    return false;
  }
}

/** Resolves with whether it succeeded. */
async function attemptDownloads(context: ServiceContext): Promise<boolean> {
  getBackupRuntime(context).activityStore.setState('downloading');
  try {
    await downloadQueuedPhotos(context);
    return true;
  } catch {
    return false;
  }
}

async function updateBackoff(context: ServiceContext, hasSucceeded: boolean) {
  if (hasSucceeded) return updateBackupState(context, { failedRunCount: 0, retryAtMs: 0 });

  const failedRunCount = (await getBackupState(context)).failedRunCount + 1;
  const retryAtMs = context.ports.device.getNowMs() + getRetryDelayMs(failedRunCount);
  await updateBackupState(context, { failedRunCount, retryAtMs });
}

/** Attempts every queued transfer once. A failed one stays queued, and is reported in the backup's state. */
export function runBackupQueue(context: ServiceContext): Promise<void> {
  const { mutex, activityStore } = getBackupRuntime(context);
  return mutex.runExclusive(async () => {
    await applyRestoreMarker(context);
    try {
      const outcomes: boolean[] = [];
      if (await hasQueuedUploads(context)) outcomes.push(await attemptUploads(context));
      if (await hasQueuedDownloads(context)) outcomes.push(await attemptDownloads(context));
      if (outcomes.length > 0) await updateBackoff(context, outcomes.every(Boolean));
    } finally {
      activityStore.setState('idle');
    }
  });
}
