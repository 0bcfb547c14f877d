import { createHash } from 'node:crypto';

import { and, eq, type SQL, sql, sum } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/database';
import { blobChunks, blobs, storageUsage } from '../db/schema';

/** A transfer holds one chunk in memory, whatever the size of its blob. */
const CHUNK_BYTES = 512 * 1024;

/** Matches the blobs that are neither a snapshot nor a photo yet. */
export const IS_UNCOMMITTED = sql`
  NOT EXISTS (SELECT FROM snapshots WHERE blob_id = blobs.id)
  AND NOT EXISTS (SELECT FROM photos WHERE blob_id = blobs.id)`;

export type BlobDescriptor = Pick<typeof blobs.$inferSelect, 'tokenHash' | 'kind' | 'sizeBytes'>;

export interface StoredBlob {
  blobId: number;
  sizeBytes: number;
}

/** Returns the new total. Every writer shares this row, so update it last in a transaction. */
async function addStorageUsage(transaction: Database, deltaBytes: number): Promise<number> {
  const rows = await transaction
    .insert(storageUsage)
    .values({ totalBytes: deltaBytes })
    .onConflictDoUpdate({
      target: storageUsage.id,
      set: { totalBytes: sql`${storageUsage.totalBytes} + ${deltaBytes}` },
    })
    .returning();
  return getOnlyRow(rows).totalBytes;
}

/** Returns the bytes of one kind that a token stores or has reserved. */
export async function getUsedBytes(database: Database, { tokenHash, kind }: BlobDescriptor): Promise<number> {
  const rows = await database
    .select({ usedBytes: sum(blobs.sizeBytes) })
    .from(blobs)
    .where(and(eq(blobs.tokenHash, tokenHash), eq(blobs.kind, kind)));
  return Number(getOnlyRow(rows).usedBytes ?? 0);
}

export async function createBlob(transaction: Database, descriptor: BlobDescriptor) {
  const { id } = getOnlyRow(await transaction.insert(blobs).values(descriptor).returning({ id: blobs.id }));
  return { blobId: id, totalStorageBytes: await addStorageUsage(transaction, descriptor.sizeBytes) };
}

/** Deletes the token's blobs that match `condition`, with their chunks and their snapshot or photo rows. */
export async function deleteBlobs(transaction: Database, tokenHash: string, condition?: SQL): Promise<void> {
  const deletedRows = await transaction
    .delete(blobs)
    .where(and(eq(blobs.tokenHash, tokenHash), condition))
    .returning({ sizeBytes: blobs.sizeBytes });
  const deletedBytes = deletedRows.reduce((total, row) => total + row.sizeBytes, 0);
  if (deletedBytes > 0) await addStorageUsage(transaction, -deletedBytes);
}

async function* groupIntoChunks(source: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let buffers: Buffer[] = [];
  let bufferedBytes = 0;
  for await (const buffer of source) {
    buffers.push(buffer);
    bufferedBytes += buffer.length;
    if (bufferedBytes >= CHUNK_BYTES) {
      yield Buffer.concat(buffers);
      buffers = [];
      bufferedBytes = 0;
    }
  }
  if (bufferedBytes > 0) yield Buffer.concat(buffers);
}

/** Stores `source` and returns its SHA-256. No connection is held while waiting for the client. */
export async function writeBlob(
  database: Database,
  blobId: number,
  source: AsyncIterable<Buffer>,
): Promise<string> {
  const hash = createHash('sha256');
  let offsetBytes = 0;
  for await (const bytes of groupIntoChunks(source)) {
    await database.insert(blobChunks).values({ blobId, offsetBytes, bytes });
    hash.update(bytes);
    offsetBytes += bytes.length;
  }
  return hash.digest('hex');
}

export async function* readBlob(
  database: Database,
  { blobId, sizeBytes }: StoredBlob,
): AsyncGenerator<Buffer> {
  let offsetBytes = 0;
  while (offsetBytes < sizeBytes) {
    const rows = await database
      .select({ bytes: blobChunks.bytes })
      .from(blobChunks)
      .where(and(eq(blobChunks.blobId, blobId), eq(blobChunks.offsetBytes, offsetBytes)));
    const { bytes } = getOnlyRow(rows);
    yield bytes;
    offsetBytes += bytes.length;
  }
}
