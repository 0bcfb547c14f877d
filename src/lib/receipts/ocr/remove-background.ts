import { type GrayImage, WHITE } from './gray-image';
import { findPaperArea } from './paper-area';

/** Applied in turn, these distances cover a window of 27 pixels, which is wider than a stroke of text. */
const FILTER_DISTANCES = [1, 3, 9];
/** A pixel that is brighter than this fraction of its surroundings is paper grain. */
const MAX_INK_BRIGHTNESS = 0.9;

/** Replaces each pixel with the one that `pickValue` chooses from the square around it. */
function filterImage({ pixels, width, height }: GrayImage, pickValue: typeof Math.max): GrayImage {
  let source = pixels.slice();
  let target = pixels.slice();
  for (const offset of FILTER_DISTANCES.flatMap((distance) => [distance, distance * width])) {
    for (let index = offset; index < source.length - offset; index++)
      target[index] = pickValue(source[index - offset] ?? 0, source[index] ?? 0, source[index + offset] ?? 0);
    [source, target] = [target, source];
  }
  return { pixels: source, width, height };
}

/**
 * Leaves dark text on white. Tesseract applies one threshold to the whole image, so it loses text in a
 * shadow, and it reads the grain of a table as text. The background is the morphological closing of `image`.
 */
export function removeBackground(image: GrayImage): GrayImage {
  const background = filterImage(filterImage(image, Math.max), Math.min);
  const isPaper = findPaperArea(background);
  const pixels = image.pixels.map((value, index) => {
    if (!isPaper(index % image.width, Math.floor(index / image.width))) return WHITE;
    return (WHITE * value) / ((background.pixels[index] ?? WHITE) * MAX_INK_BRIGHTNESS);
  });
  return { ...image, pixels };
}
