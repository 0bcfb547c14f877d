import { type GrayImage, WHITE } from './gray-image';

/** Averages each pixel with the two that are `offset` away. */
function blurPixels(pixels: Uint8ClampedArray, offset: number): Uint8ClampedArray {
  return pixels.map(
    (value, index) => ((pixels[index - offset] ?? WHITE) + value + (pixels[index + offset] ?? WHITE)) / 3,
  );
}

/** Joins the separate dots that a till prints, and darkens faded ink. */
export function thickenStrokes(image: GrayImage): GrayImage {
  const blurredPixels = blurPixels(blurPixels(image.pixels, 1), image.width);
  return { ...image, pixels: blurredPixels.map((value) => (value * value) / WHITE) };
}
