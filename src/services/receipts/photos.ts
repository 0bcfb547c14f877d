import { UserError } from '@/lib/errors';
import { getPhotoFileName } from '@/lib/file-name';
import { getReducedSize, MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@/lib/receipts/photo-size';
import type { JpegOptions } from '@/ports/photo-capture';

import type { ServiceContext } from '../context';

const REDUCED_JPEG: JpegOptions = { getSize: getReducedSize, quality: 0.75 };
const FULL_RESOLUTION_JPEG: JpegOptions = { quality: 0.9 };

/** An id can arrive in a link, and must not name a file outside the photo directory. */
const PHOTO_ID = /^[\w-]+$/;

function assertWithinSizeLimit(sizeBytes: number) {
  if (sizeBytes > MAX_PHOTO_BYTES)
    throw new UserError(
      `Photos can be up to ${MAX_PHOTO_MEGABYTES} MB. Use a smaller one, or type the expense in.`,
    );
}

function throwUnreadablePhoto(cause: unknown): never {
  throw new UserError('That photo couldn’t be opened. Try another, or type the expense in.', { cause });
}

function throwFailedWrite(cause: unknown): never {
  throw new UserError('The photo couldn’t be saved. Free up some space, or save the expense without it.', {
    cause,
  });
}

async function encodePhoto({ ports: { photoCapture }, settingsStore }: ServiceContext, temporaryUri: string) {
  assertWithinSizeLimit(await photoCapture.getSizeBytes(temporaryUri).catch(throwUnreadablePhoto));
  const options = settingsStore.getState().keepsFullResolution ? FULL_RESOLUTION_JPEG : REDUCED_JPEG;
  const bytes = await photoCapture.encodeJpeg(temporaryUri, options).catch(throwUnreadablePhoto);
  // A HEIC photo grows as a JPEG, and backup would refuse it.
  assertWithinSizeLimit(bytes.length);
  return bytes;
}

/**
 * Stores the photo at `temporaryUri` under `photoId`, which must be new. The temporary file is deleted in any
 * case, because it can hold the photo's location.
 */
export async function storeReceiptPhoto(context: ServiceContext, photoId: string, temporaryUri: string) {
  const { photoCapture, photoFiles } = context.ports;
  try {
    const bytes = await encodePhoto(context, temporaryUri);
    await photoFiles.writeFile(getPhotoFileName(photoId), bytes).catch(throwFailedWrite);
  } finally {
    await photoCapture.deleteTemporaryPhoto(temporaryUri).catch(console.warn);
  }
}

/** Resolves with null when the photo's file is not on this phone. */
export async function getReceiptPhotoUri({ ports }: ServiceContext, photoId: string): Promise<string | null> {
  return PHOTO_ID.test(photoId) ? ports.photoFiles.getFileUri(getPhotoFileName(photoId)) : null;
}
