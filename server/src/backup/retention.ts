import { and, eq, exists, inArray, isNotNull, lt, or } from 'drizzle-orm';

import { type Database } from '../db/database';
import { blobs, photos } from '../db/schema';
import { REQUEST_TIMEOUT_MS } from '../http/http-server';
import { DAY_MS } from '../time';
import { runWithBackupLock } from './backup-lock';
import { deleteBlobs, IS_UNCOMMITTED } from './blobs';
import { listSnapshots } from './snapshots';

const LATEST_SNAPSHOT_COUNT = 5;
const DAILY_RETENTION_MS = 30 * DAY_MS;
const ABANDONED_UPLOAD_AGE_MS = 2 * REQUEST_TIMEOUT_MS;

function getUtcDay(date: Date): number {
  return Math.floor(date.getTime() / DAY_MS);
}

/** Keeps the latest 5 of `newestFirst`, and the last of each UTC day for 30 days. */
export function selectRetainedSnapshots<T extends { createdAt: Date }>(newestFirst: T[], nowMs: number): T[] {
  return newestFirst.filter(({ createdAt }, index) => {
    const successor = newestFirst[index - 1];
    const isLastOfDay = !successor || getUtcDay(successor.createdAt) !== getUtcDay(createdAt);
    return index < LATEST_SNAPSHOT_COUNT || (isLastOfDay && nowMs - createdAt.getTime() < DAILY_RETENTION_MS);
  });
}

/** Deletes expired snapshots, photos deleted before the oldest retained one, and abandoned uploads. */
export async function applyRetention(transaction: Database, tokenHash: string): Promise<void> {
  const stored = await listSnapshots(transaction, tokenHash);
  const retained = selectRetainedSnapshots(stored, Date.now());
  const expiredBlobIds = stored
    .filter((snapshot) => !retained.includes(snapshot))
    .map(({ blobId }) => blobId);

  const oldest = retained.at(-1);
  const isUnreferenced = oldest ? lt(photos.deletedAt, oldest.createdAt) : isNotNull(photos.deletedAt);
  const isExpiredPhoto = exists(
    transaction
      .select()
      .from(photos)
      .where(and(eq(photos.blobId, blobs.id), isUnreferenced)),
  );

  const isAbandonedUpload = and(
    lt(blobs.createdAt, new Date(Date.now() - ABANDONED_UPLOAD_AGE_MS)),
    IS_UNCOMMITTED,
  );

  await deleteBlobs(
    transaction,
    tokenHash,
    or(inArray(blobs.id, expiredBlobIds), isExpiredPhoto, isAbandonedUpload),
  );
}

/** Covers the backups that receive no further uploads. */
export async function applyRetentionToAllBackups(database: Database, signal: AbortSignal): Promise<void> {
  for (const { tokenHash } of await database.selectDistinct({ tokenHash: blobs.tokenHash }).from(blobs)) {
    if (signal.aborted) return;
    await runWithBackupLock(database, tokenHash, (transaction) => applyRetention(transaction, tokenHash));
  }
}
