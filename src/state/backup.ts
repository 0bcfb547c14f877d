import { useStore } from 'zustand';

import type { SnapshotDescription } from '@/lib/backup/snapshot';
import { type BackupActivity, getBackupRuntime } from '@/services/backup/backup-runtime';
import { findOwnBackup, type FoundBackup, previewSnapshot } from '@/services/backup/find-backup';
import { getBackupStatus } from '@/services/backup/manage-backup';
import { getRecoveryCode } from '@/services/backup/recovery-code';
import { getRestoreStatus } from '@/services/backup/restore-backup';

import { useInitialValuesQuery, useServiceQuery } from './queries';
import { useServiceContext } from './service-context';

export function useBackupStatus() {
  return useServiceQuery(['backupStatus'], getBackupStatus);
}

export function useBackupActivity(): BackupActivity {
  return useStore(getBackupRuntime(useServiceContext()).activityStore);
}

export function useRestoreStatus() {
  return useServiceQuery(['restoreStatus'], getRestoreStatus);
}

export function useRecoveryCode() {
  return useServiceQuery(['recoveryCode'], getRecoveryCode);
}

// The next two call the server, so they load once per mount and not after every commit.

export function useOwnBackup() {
  return useInitialValuesQuery(findOwnBackup);
}

export function useSnapshotPreview(backup: FoundBackup, description: SnapshotDescription) {
  return useInitialValuesQuery((context) => previewSnapshot(context, backup, description));
}
