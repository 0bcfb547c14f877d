export interface ImageSize {
  width: number;
  height: number;
}

export const MAX_PHOTO_MEGABYTES = 25;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;

/** 1,500 by 2,000. A limit on the area, not on the longer side, keeps a long receipt legible. */
const REDUCED_PIXEL_COUNT = 3_000_000;

/** The size at which a photo is stored and read. A smaller photo keeps its size. */
export function getReducedSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, Math.sqrt(REDUCED_PIXEL_COUNT / (width * height)));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
