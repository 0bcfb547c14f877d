import { and, inArray, isNotNull, notInArray, type SQL, sql } from 'drizzle-orm';

import { splitIntoChunks } from '@/lib/collections';

import type { Db } from './database';
import { photoDownloads, uploadedPhotos } from './schema/backup';
import { moneyEntries } from './schema/money';
import { ROWS_PER_STATEMENT } from './upsert';

async function insertPhotoIds(db: Db, table: typeof uploadedPhotos | typeof photoDownloads, ids: string[]) {
  for (const chunk of splitIntoChunks(ids, ROWS_PER_STATEMENT)) {
    await db
      .insert(table)
      .values(chunk.map((id) => ({ id })))
      .onConflictDoNothing();
  }
}

/** The photos that money entries refer to. */
export async function selectPhotoIds(db: Db, condition?: SQL): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: sql<string>`${moneyEntries.receiptPhotoId}` })
    .from(moneyEntries)
    .where(and(isNotNull(moneyEntries.receiptPhotoId), condition));
  return rows.map((row) => row.id);
}

export function selectPhotoIdsNotUploaded(db: Db): Promise<string[]> {
  return selectPhotoIds(db, notInArray(moneyEntries.receiptPhotoId, db.select().from(uploadedPhotos)));
}

export function insertUploadedPhotos(db: Db, ids: string[]) {
  return insertPhotoIds(db, uploadedPhotos, ids);
}

export async function replaceUploadedPhotos(db: Db, ids: string[]) {
  await db.delete(uploadedPhotos);
  await insertUploadedPhotos(db, ids);
}

export async function selectPhotoDownloads(db: Db): Promise<string[]> {
  return (await db.select().from(photoDownloads)).map((row) => row.id);
}

export function countPhotoDownloads(db: Db): Promise<number> {
  return db.$count(photoDownloads);
}

export async function replacePhotoDownloads(db: Db, ids: string[]) {
  await db.delete(photoDownloads);
  await insertPhotoIds(db, photoDownloads, ids);
}

export async function deletePhotoDownloads(db: Db, ids: string[]) {
  await db.delete(photoDownloads).where(inArray(photoDownloads.id, ids));
}
