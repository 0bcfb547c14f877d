import { selectBackupState, upsertBackupState } from '@/db/backup';
import type { Db } from '@/db/database';
import { type BackupState, getLocalCopyExpiryMs, type ReplacedSnapshot } from '@/lib/backup/backup-state';

import { hasFeature } from '../access';
import { getInstallCredentials } from '../api/install-secret';
import type { ServiceContext } from '../context';

export function isBackupActive(context: ServiceContext): boolean {
  return hasFeature(context, 'backup') && context.settingsStore.getState().isDataBackupOn;
}

export async function loadBackupState(context: ServiceContext, db: Db): Promise<BackupState> {
  return selectBackupState(db, (await getInstallCredentials(context)).backupId);
}

export function getBackupState(context: ServiceContext): Promise<BackupState> {
  return context.database.runQuery((db) => loadBackupState(context, db));
}

export async function updateBackupState(context: ServiceContext, changes: Partial<BackupState>) {
  const { backupId } = await getInstallCredentials(context);
  await context.database.runTransaction((db) => upsertBackupState(db, backupId, changes), 'device');
}

/** Only the first change after an upload costs a write. */
export async function queueSnapshot(context: ServiceContext) {
  if (!(await getBackupState(context)).hasChanges) await updateBackupState(context, { hasChanges: true });
}

/** Null once the local copy has expired. */
export function getReplacedSnapshot(
  { ports }: ServiceContext,
  { replacedSnapshot }: BackupState,
): ReplacedSnapshot | null {
  const isKept =
    replacedSnapshot && ports.device.getNowMs() < getLocalCopyExpiryMs(replacedSnapshot.replacedAtMs);
  return isKept ? replacedSnapshot : null;
}
