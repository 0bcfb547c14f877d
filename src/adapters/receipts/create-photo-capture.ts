import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Permission } from '@/ports/permission';
import type { JpegOptions, PhotoCapture } from '@/ports/photo-capture';

import { CameraPreview } from './CameraPreview';
import type { UriFiles } from './uri-files';

/** Resolves with the URI of a new file in the cache. */
async function saveJpeg(sourceUri: string, { getSize, quality }: JpegOptions): Promise<string> {
  const manipulation = ImageManipulator.manipulate(sourceUri);
  const original = await manipulation.renderAsync();
  if (getSize) manipulation.resize(getSize(original));
  const output = await manipulation.renderAsync();
  const { uri } = await output.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  // Each holds a decoded bitmap of tens of megabytes.
  [output, original, manipulation].forEach((sharedObject) => sharedObject.release());
  return uri;
}

export function createPhotoCapture(files: UriFiles, cameraPermission: Permission): PhotoCapture {
  return {
    cameraPermission,
    CameraPreview,
    async pickPhoto() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      return assets?.[0]?.uri ?? null;
    },
    getSizeBytes: files.getSizeBytes,
    async encodeJpeg(temporaryUri, options) {
      const jpegUri = await saveJpeg(temporaryUri, options);
      const bytes = await files.readBytes(jpegUri);
      await files.deleteFile(jpegUri);
      return bytes;
    },
    deleteTemporaryPhoto: files.deleteFile,
  };
}
