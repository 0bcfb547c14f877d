import { useEffect, useImperativeHandle } from 'react';

import type { ImageSize } from '@/lib/receipts/photo-size';
import type { CameraPreviewProps, PhotoCapture } from '@/ports/photo-capture';

import { createFakePermission } from './permission';

interface FakePhoto extends ImageSize {
  sizeBytes: number;
  isImage: boolean;
}

/**
 * The camera and the picker both deliver `nextPhoto`, whose fields a test can assign. An encoded photo is its
 * size as text: "1500x2000".
 */
export function createFakePhotoCapture() {
  const nextPhoto: FakePhoto = { width: 3000, height: 4000, sizeBytes: 3_000_000, isImage: true };
  const temporaryPhotos = new Map<string, FakePhoto>();
  let photoCount = 0;

  async function createTemporaryPhoto(): Promise<string> {
    const uri = `file:///cache/photo-${++photoCount}.heic`;
    temporaryPhotos.set(uri, { ...nextPhoto });
    return uri;
  }

  function CameraPreview({ ref, onReady }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: createTemporaryPhoto }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  const photoCapture = {
    cameraPermission: createFakePermission('granted'),
    CameraPreview,
    pickPhoto: createTemporaryPhoto,
    getSizeBytes: async (uri) => temporaryPhotos.get(uri)!.sizeBytes,
    async encodeJpeg(uri, { getSize }): Promise<Uint8Array> {
      const photo = temporaryPhotos.get(uri)!;
      if (!photo.isImage) throw new Error(`${uri} is not an image.`);
      const { width, height } = getSize?.(photo) ?? photo;
      return new TextEncoder().encode(`${width}x${height}`);
    },
    deleteTemporaryPhoto: async (uri) => void temporaryPhotos.delete(uri),
  } satisfies PhotoCapture;
  return { ...photoCapture, nextPhoto, temporaryPhotos };
}
