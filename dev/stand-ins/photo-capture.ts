import type { PhotoCapture } from '@/ports/photo-capture';

export const photoCapture: PhotoCapture = {};
