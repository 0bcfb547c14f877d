import { and, eq, isNull, sql } from 'drizzle-orm';

import { deleteBlobs, type StoredBlob } from './blobs';
import { applyRetention } from './retention';
import { type Database } from '../db/database';
import { blobs, photos } from '../db/schema';

interface PhotoKey {
  tokenHash: string;
  photoId: string;
}

/** Lists the photos that are not deleted. */
export function listPhotos(database: Database, tokenHash: string) {
  return database
    .select({ id: photos.photoId, sizeBytes: blobs.sizeBytes })
    .from(photos)
    .innerJoin(blobs, eq(blobs.id, photos.blobId))
    .where(and(eq(blobs.tokenHash, tokenHash), isNull(photos.deletedAt)))
    .orderBy(blobs.id);
}

/** Also finds a deleted photo that retention still keeps. */
export async function findPhoto(
  database: Database,
  { tokenHash, photoId }: PhotoKey,
): Promise<StoredBlob | undefined> {
  const [photo] = await database
    .select({ blobId: blobs.id, sizeBytes: blobs.sizeBytes })
    .from(photos)
    .innerJoin(blobs, eq(blobs.id, photos.blobId))
    .where(and(eq(blobs.tokenHash, tokenHash), eq(photos.photoId, photoId)));
  return photo;
}

/** Stores a blob as the photo, replacing an earlier or deleted one. */
export async function commitPhoto(transaction: Database, key: PhotoKey, blobId: number): Promise<void> {
  const replaced = await findPhoto(transaction, key);
  await transaction.insert(photos).values({ blobId, photoId: key.photoId });
  if (replaced) await deleteBlobs(transaction, key.tokenHash, eq(blobs.id, replaced.blobId));
}

export async function deletePhoto(transaction: Database, key: PhotoKey): Promise<void> {
  const photo = await findPhoto(transaction, key);
  if (!photo) return;
  await transaction
    .update(photos)
    .set({ deletedAt: sql`clock_timestamp()` })
    .where(eq(photos.blobId, photo.blobId));
  await applyRetention(transaction, key.tokenHash);
}
