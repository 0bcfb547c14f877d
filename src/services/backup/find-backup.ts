import { selectBackupState } from '@/db/backup';
import { selectRecordCounts } from '@/db/backup-records';
import type { ReplacedSnapshot } from '@/lib/backup/backup-state';
import { type Credentials, deriveCredentials } from '@/lib/backup/credentials';
import type { RecordCounts, SnapshotDescription } from '@/lib/backup/snapshot';
import { UserError } from '@/lib/errors';

import { ApiError } from '../api/api-error';
import { fetchSnapshot, fetchSnapshotList } from '../api/backup';
import { getInstallCredentials } from '../api/install-secret';
import type { ServiceContext } from '../context';
import { getReplacedSnapshot } from './backup-state';
import { type OpenedSnapshot, openSnapshot } from './snapshot';

export interface FoundBackup {
  credentials: Credentials;
  latest: SnapshotDescription;
  /** Newest first. */
  snapshots: SnapshotDescription[];
  /** The one of `snapshots` that is stored on this phone. */
  localCopy: ReplacedSnapshot | null;
}

async function findBackup(context: ServiceContext, credentials: Credentials): Promise<FoundBackup | null> {
  const snapshots = await fetchSnapshotList(context, credentials.token);
  const [latest] = snapshots;
  if (!latest) return null;

  const state = await context.database.runQuery((db) => selectBackupState(db, credentials.backupId));
  const localCopy = getReplacedSnapshot(context, state);
  if (localCopy && !snapshots.some(({ revision }) => revision === localCopy.description.revision)) {
    snapshots.push(localCopy.description);
    snapshots.sort((first, second) => second.revision - first.revision);
  }
  return { credentials, latest, snapshots, localCopy };
}

/** Resolves with null only when the server answers that this install has no backup. */
export async function findOwnBackup(context: ServiceContext): Promise<FoundBackup | null> {
  return findBackup(context, await getInstallCredentials(context));
}

/** `secret` comes from `recoveryCodeField`. */
export async function findBackupBySecret(context: ServiceContext, secret: string): Promise<FoundBackup> {
  const backup = await findBackup(context, deriveCredentials(secret)).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    throw new UserError('Couldn’t reach the backup service. Check your connection and try again.');
  });
  if (!backup) throw new UserError('That code is typed correctly, but no backup was found for it.');
  return backup;
}

/** Resolves with null when the snapshot has expired since it was listed. */
export function readSnapshotCiphertext(
  context: ServiceContext,
  backup: FoundBackup,
  description: SnapshotDescription,
) {
  return backup.localCopy?.description.revision === description.revision
    ? context.ports.dataFiles.readFile(backup.localCopy.fileName)
    : fetchSnapshot(context, backup.credentials.token, description);
}

/** Downloads a snapshot and stages it for `restoreBackup`. It changes nothing on the phone. */
export async function previewSnapshot(
  context: ServiceContext,
  backup: FoundBackup,
  description: SnapshotDescription,
): Promise<OpenedSnapshot & { phoneCounts: RecordCounts }> {
  const ciphertext = await readSnapshotCiphertext(context, backup, description);
  const snapshot: OpenedSnapshot = ciphertext
    ? await openSnapshot(context, backup.credentials.key, ciphertext)
    : { status: 'damaged' };
  return { ...snapshot, phoneCounts: await context.database.runQuery(selectRecordCounts) };
}
