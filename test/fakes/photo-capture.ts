import type { PhotoCapture } from '@/ports/photo-capture';

export function createFakePhotoCapture(): PhotoCapture {
  return {};
}
