import { formatCount, formatList } from '../text';
import { type BackupFailure, type BackupState, isSnapshotWaiting } from './backup-state';

export interface BackupStatus extends BackupState {
  isUnlocked: boolean;
  isOn: boolean;
  waitingPhotoCount: number;
}

export type BackupStatusKind =
  'locked' | 'off' | 'running' | 'conflict' | 'failing' | 'waiting' | 'empty' | 'current';

interface BackupSummary {
  kind: BackupStatusKind;
  title: string;
  message: string;
}

function formatSize(sizeBytes: number): string {
  const megabytes = sizeBytes / 1024 ** 2;
  return megabytes < 1024
    ? `${Number(megabytes.toFixed(1))} MB`
    : `${Number((megabytes / 1024).toFixed(1))} GB`;
}

function describeFailure({ code, limit = 0 }: BackupFailure): string {
  switch (code) {
    case 'unreachable':
    case 'malformed':
      return 'No connection to the backup service. Your changes are safe on this phone, and Showtally keeps trying.';
    case 'body_too_large':
      return `This backup is over the ${formatSize(limit)} limit for one upload.`;
    case 'quota_exceeded':
      return `Your ${formatSize(limit)} of backup space is full. Removing old receipt photos makes room.`;
    case 'too_many_new_tokens':
      return `Only ${formatCount(limit, 'new backup')} a day can start from this network. Showtally keeps trying.`;
    case 'local':
      return 'This phone couldn’t prepare the backup. Check that it has free storage.';
    default:
      return 'The backup service isn’t taking uploads right now. Your changes are safe on this phone, and Showtally keeps trying.';
  }
}

/** "Latest changes and 2 photos", or "" when nothing waits for an upload. */
export function describeWaitingItems(status: BackupStatus): string {
  const items = isSnapshotWaiting(status) ? ['Latest changes'] : [];
  if (status.waitingPhotoCount > 0) items.push(formatCount(status.waitingPhotoCount, 'photo'));
  return formatList(items);
}

/** A phone that has never uploaded or restored this backup is a reinstall. */
export function describeConflict({ revision }: BackupState): Omit<BackupSummary, 'kind'> {
  return revision === 0
    ? { title: 'Your backup was found', message: 'Restore it, or keep what’s on this phone.' }
    : { title: 'Backup is paused', message: 'Another phone changed your backup. Choose which to keep.' };
}

export function summarizeBackupStatus(status: BackupStatus, isUploading: boolean): BackupSummary {
  if (!status.isUnlocked) {
    const message = 'Premium keeps an encrypted copy of every gig, dollar and setlist. No account needed.';
    return { kind: 'locked', title: 'Lose your phone, keep your gigs', message };
  }
  if (!status.isOn)
    return { kind: 'off', title: 'Backup is off', message: 'New changes stay on this phone only.' };
  if (isUploading) return { kind: 'running', title: 'Backing up…', message: 'You can keep using Showtally.' };
  if (status.hasConflict) return { kind: 'conflict', ...describeConflict(status) };
  if (status.failure)
    return { kind: 'failing', title: 'Couldn’t back up', message: describeFailure(status.failure) };
  if (describeWaitingItems(status) !== '') {
    return { kind: 'waiting', title: 'Backing up soon', message: 'It starts by itself in a moment.' };
  }
  if (status.lastSuccessAtMs === null) {
    return {
      kind: 'empty',
      title: 'Nothing to back up yet',
      message: 'It starts by itself with your first gig.',
    };
  }
  return { kind: 'current', title: 'You’re backed up', message: 'Encrypted, so only you can read it.' };
}

/** A free install that never had a backup has nothing for a code to recover. */
export function hasRecoveryCode(status: BackupStatus): boolean {
  return status.isUnlocked || status.lastSuccessAtMs !== null;
}
