import { getQuantile } from '../statistics';
import { type GrayImage, WHITE } from './gray-image';

/** Applied in turn, these distances cover a window of 27 pixels, which is wider than a stroke of text. */
const FILTER_DISTANCES = [1, 3, 9];
/** An area that is darker than this fraction of the paper is the table beneath it. */
const MIN_PAPER_BRIGHTNESS = 0.35;
/** A pixel that is brighter than this fraction of its surroundings is paper grain. */
const MAX_INK_BRIGHTNESS = 0.9;
const SAMPLING_STEP = 997;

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
 * shadow, and faint text on a dark table. The background is the morphological closing of `image`.
 */
export function removeBackground(image: GrayImage): GrayImage {
  const background = filterImage(filterImage(image, Math.max), Math.min).pixels;
  const samples = Array.from(
    { length: background.length / SAMPLING_STEP },
    (_, index) => background[index * SAMPLING_STEP] ?? 0,
  );
  const minPaperValue = getQuantile(samples, 0.95) * MIN_PAPER_BRIGHTNESS;

  const pixels = new Uint8ClampedArray(background.length).fill(WHITE);
  for (let index = 0; index < pixels.length; index++) {
    const paperValue = background[index] ?? 0;
    if (paperValue > minPaperValue)
      pixels[index] = (WHITE * (image.pixels[index] ?? 0)) / (paperValue * MAX_INK_BRIGHTNESS);
  }
  return { ...image, pixels };
}
