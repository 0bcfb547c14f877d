import { desc, eq } from 'drizzle-orm';

import { type StoredBlob } from './blobs';
import { type Database } from '../db/database';
import { blobs, snapshots } from '../db/schema';

export interface Snapshot extends StoredBlob {
  revision: number;
  createdAt: Date;
  idempotencyKey: string;
  sha256: string;
}

/** Returns the token's snapshots, newest first. Retention keeps the list short. */
export function listSnapshots(database: Database, tokenHash: string): Promise<Snapshot[]> {
  return database
    .select({
      blobId: blobs.id,
      sizeBytes: blobs.sizeBytes,
      createdAt: blobs.createdAt,
      revision: snapshots.revision,
      idempotencyKey: snapshots.idempotencyKey,
      sha256: snapshots.sha256,
    })
    .from(snapshots)
    .innerJoin(blobs, eq(blobs.id, snapshots.blobId))
    .where(eq(blobs.tokenHash, tokenHash))
    .orderBy(desc(snapshots.revision));
}

/** Returns the fields of a snapshot that the API exposes. */
export function describeSnapshot({ revision, createdAt, sizeBytes, idempotencyKey }: Snapshot) {
  return { revision, createdAt: createdAt.toISOString(), sizeBytes, idempotencyKey };
}
