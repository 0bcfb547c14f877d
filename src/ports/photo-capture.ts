import type { ComponentType, Ref } from 'react';

import type { ImageSize } from '@/lib/receipts/photo-size';

import type { Permission } from './permission';

export interface CameraHandle {
  /** Resolves with the URI of a temporary photo. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface JpegOptions {
  /** Chooses the output's size from the upright photo's. Without it, the size is kept. */
  getSize?: (size: ImageSize) => ImageSize;
  /** From 0 to 1. */
  quality: number;
}

export interface PhotoCapture {
  cameraPermission: Permission;
  /** Fills its parent. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /**
   * Opens the system's photo picker, which needs no permission. Resolves with the URI of a temporary copy, or
   * null when it is dismissed.
   */
  pickPhoto(): Promise<string | null>;
  getSizeBytes(temporaryUri: string): Promise<number>;
  /** Encodes the pixels alone, without the photo's location or other metadata. Rejects for a file that is no image. */
  encodeJpeg(temporaryUri: string, options: JpegOptions): Promise<Uint8Array>;
  deleteTemporaryPhoto(temporaryUri: string): Promise<void>;
}
