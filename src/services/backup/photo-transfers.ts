import { utf8ToBytes } from '@noble/hashes/utils.js';

import {
  deletePhotoDownloads,
  insertUploadedPhotos,
  selectPhotoDownloads,
  selectPhotoIds,
  selectPhotoIdsNotUploaded,
} from '@/db/backup-photos';
import type { Db } from '@/db/database';
import { splitIntoChunks } from '@/lib/collections';
import { getPhotoFileName } from '@/lib/file-name';

import { fetchPhoto, fetchPhotoSizes, putPhoto } from '../api/backup';
import { getInstallCredentials } from '../api/install-secret';
import type { ServiceContext } from '../context';
import { getBackupRuntime } from './backup-runtime';
import { isBackupActive } from './backup-state';

/** Each commit reloads the visible screen, so progress is not saved after every photo. */
const PHOTOS_PER_COMMIT = 5;
/** Sets the timeout for a deleted photo, which the server still holds but does not list. */
const UNLISTED_PHOTO_SIZE_BYTES = 5_000_000;

/** Binds a ciphertext to its photo id, so that the server cannot exchange two photos. */
function getAdditionalData(photoId: string): Uint8Array {
  return utf8ToBytes(`photo:${photoId}`);
}

function isPhotoBackupActive(context: ServiceContext): boolean {
  return isBackupActive(context) && context.settingsStore.getState().isPhotoBackupOn;
}

async function partitionPhotoIds({ ports }: ServiceContext, photoIds: string[]) {
  const fileNames = new Set(photoIds.length > 0 ? await ports.photoFiles.listFileNames() : []);
  return {
    presentIds: photoIds.filter((photoId) => fileNames.has(getPhotoFileName(photoId))),
    missingIds: photoIds.filter((photoId) => !fileNames.has(getPhotoFileName(photoId))),
  };
}

/** Splits the photos that the records of `db` refer to by whether their file is on this phone. */
export async function loadPhotoPresence(context: ServiceContext, db: Db) {
  return partitionPhotoIds(context, await selectPhotoIds(db));
}

export async function listWaitingPhotoIds(context: ServiceContext): Promise<string[]> {
  if (!isPhotoBackupActive(context)) return [];
  const photoIds = await context.database.runQuery(selectPhotoIdsNotUploaded);
  return (await partitionPhotoIds(context, photoIds)).presentIds;
}

interface PhotoTransfer {
  photoIds: string[];
  isCancelled?: () => boolean;
  transferPhoto: (photoId: string) => Promise<void>;
  writeProgress: (db: Db, transferredIds: string[]) => Promise<void>;
}

async function runPhotoTransfer(context: ServiceContext, transfer: PhotoTransfer) {
  for (const chunk of splitIntoChunks(transfer.photoIds, PHOTOS_PER_COMMIT)) {
    for (const photoId of chunk) {
      if (getBackupRuntime(context).waitingCommandCount > 0 || transfer.isCancelled?.()) return;
      await transfer.transferPhoto(photoId);
    }
    await context.database.runTransaction((db) => transfer.writeProgress(db, chunk), 'device');
  }
}

export async function uploadWaitingPhotos(context: ServiceContext, maxPhotoCount = Infinity) {
  const { crypto, photoFiles } = context.ports;
  const { key } = await getInstallCredentials(context);
  await runPhotoTransfer(context, {
    photoIds: (await listWaitingPhotoIds(context)).slice(0, maxPhotoCount),
    isCancelled: () => !isPhotoBackupActive(context),
    async transferPhoto(photoId) {
      const photo = await photoFiles.readFile(getPhotoFileName(photoId));
      if (photo === null) return;
      await putPhoto(context, photoId, await crypto.encryptBytes(key, photo, getAdditionalData(photoId)));
    },
    writeProgress: insertUploadedPhotos,
  });
}

/** A photo that the server lacks, or that is damaged, leaves the queue and counts as missing. */
export async function downloadQueuedPhotos(context: ServiceContext) {
  const { crypto, photoFiles } = context.ports;
  const { key } = await getInstallCredentials(context);
  const photoSizes = await fetchPhotoSizes(context);
  await runPhotoTransfer(context, {
    photoIds: await context.database.runQuery(selectPhotoDownloads),
    async transferPhoto(photoId) {
      const fileName = getPhotoFileName(photoId);
      if ((await photoFiles.getFileUri(fileName)) !== null) return;
      const ciphertext = await fetchPhoto(
        context,
        photoId,
        photoSizes.get(photoId) ?? UNLISTED_PHOTO_SIZE_BYTES,
      );
      if (ciphertext === null) return;
      const photo = await crypto.decryptBytes(key, ciphertext, getAdditionalData(photoId)).catch(() => null);
      if (photo !== null) await photoFiles.writeFile(fileName, photo);
    },
    writeProgress: deletePhotoDownloads,
  });
}
