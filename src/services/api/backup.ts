import { z } from 'zod';

import { type SnapshotDescription, snapshotDescriptionSchema } from '@/lib/backup/snapshot';

import type { ServiceContext } from '../context';
import { ignoreNotFound } from './api-error';
import { requestBytes, requestJson } from './client';

const snapshotListSchema = z.object({ snapshots: z.array(snapshotDescriptionSchema) });
const photoListSchema = z.object({ photos: z.array(z.object({ id: z.string(), sizeBytes: z.number() })) });

/** The size of a list of 10,000 photos. */
const PHOTO_LIST_SIZE_BYTES = 700_000;

function getPhotoPath(photoId: string): string {
  return `/backup/photos/${encodeURIComponent(photoId)}`;
}

/** Newest first. */
export async function fetchSnapshotList(
  context: ServiceContext,
  token: string,
): Promise<SnapshotDescription[]> {
  return (await requestJson(context, { path: '/backup/snapshots', token }, snapshotListSchema)).snapshots;
}

export function fetchSnapshot(
  context: ServiceContext,
  token: string,
  { revision, sizeBytes }: SnapshotDescription,
) {
  const request = { path: `/backup/snapshots/${revision}`, token, responseSizeBytes: sizeBytes };
  return requestBytes(context, request).catch(ignoreNotFound);
}

export function putSnapshot(
  context: ServiceContext,
  upload: { ciphertext: Uint8Array; replacedRevision: number; idempotencyKey: string },
): Promise<SnapshotDescription> {
  const headers = { 'If-Match': `"${upload.replacedRevision}"`, 'Idempotency-Key': upload.idempotencyKey };
  return requestJson(
    context,
    { method: 'PUT', path: '/backup/data', headers, body: upload.ciphertext },
    snapshotDescriptionSchema,
  );
}

/** The size in bytes of each stored photo, by id. */
export async function fetchPhotoSizes(context: ServiceContext): Promise<Map<string, number>> {
  const request = { path: '/backup/photos', responseSizeBytes: PHOTO_LIST_SIZE_BYTES };
  const { photos } = await requestJson(context, request, photoListSchema);
  return new Map(photos.map((photo) => [photo.id, photo.sizeBytes]));
}

export function fetchPhoto(context: ServiceContext, photoId: string, responseSizeBytes: number) {
  return requestBytes(context, { path: getPhotoPath(photoId), responseSizeBytes }).catch(ignoreNotFound);
}

export async function putPhoto(context: ServiceContext, photoId: string, ciphertext: Uint8Array) {
  await requestBytes(context, { method: 'PUT', path: getPhotoPath(photoId), body: ciphertext });
}

export async function deleteServerPhoto(context: ServiceContext, photoId: string) {
  await requestBytes(context, { method: 'DELETE', path: getPhotoPath(photoId) });
}

export async function deleteServerBackup(context: ServiceContext) {
  await requestBytes(context, { method: 'DELETE', path: '/backup' });
}
