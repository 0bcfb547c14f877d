import { eq } from 'drizzle-orm';

import { deleteBlobs } from './blobs';
import { applyRetention } from './retention';
import { describeSnapshot, listSnapshots, type Snapshot } from './snapshots';
import { type ReceivedBlob } from './uploads';
import { type Database, getOnlyRow } from '../db/database';
import { blobs, snapshots } from '../db/schema';
import { ApiError } from '../http/api-error';

interface SnapshotUpload {
  tokenHash: string;
  replacedRevision: number;
  idempotencyKey: string;
}

/** Returns the latest snapshot, or throws a conflict if `upload` would overwrite one that it has not seen. */
export async function findReplacedSnapshot(
  database: Database,
  upload: SnapshotUpload,
): Promise<Snapshot | undefined> {
  const [latest] = await listSnapshots(database, upload.tokenHash);
  if (
    latest &&
    latest.revision !== upload.replacedRevision &&
    latest.idempotencyKey !== upload.idempotencyKey
  ) {
    throw new ApiError(
      'revision_conflict',
      `If-Match names revision ${upload.replacedRevision}, but the latest is ${latest.revision}.`,
      { latest: describeSnapshot(latest) },
    );
  }
  return latest;
}

/** Makes `blob` the latest snapshot. An exact repeat of the latest upload adds no revision. */
export async function commitSnapshot(
  transaction: Database,
  upload: SnapshotUpload,
  blob: ReceivedBlob,
): Promise<Snapshot> {
  const { tokenHash, idempotencyKey } = upload;
  const replaced = await findReplacedSnapshot(transaction, upload);
  if (replaced?.idempotencyKey === idempotencyKey && replaced.sha256 === blob.sha256) {
    await deleteBlobs(transaction, tokenHash, eq(blobs.id, blob.blobId));
    return replaced;
  }
  await transaction.insert(snapshots).values({ ...blob, idempotencyKey });
  const storedSnapshots = await listSnapshots(transaction, tokenHash);
  await applyRetention(transaction, tokenHash);
  return getOnlyRow(storedSnapshots.filter((snapshot) => snapshot.blobId === blob.blobId));
}
