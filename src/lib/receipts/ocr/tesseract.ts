import { gunzipSync } from 'fflate';
import { createOCREngine, layoutFlags, type OCREngine, type TextItem } from 'tesseract-wasm';

import type { TextLine } from '../text-line';
import { eraseSurroundings } from './erase-surroundings';
import { convertToGray, convertToRgba, type GrayImage, type RgbaImage, transformImage } from './gray-image';
import { removeBackground } from './remove-background';
import { estimateSkewRadians } from './skew';
import { thickenStrokes } from './thicken-strokes';

/** Reads the page as one block. Automatic layout analysis drops a column of short amounts. */
const SINGLE_BLOCK_MODE = '6';
/** A smaller image is enlarged, because Tesseract misreads letters below about 20 pixels. */
const MIN_PIXEL_COUNT = 1_500_000;
const MAX_ENLARGEMENT = 2.5;
const MIN_WORD_CONFIDENCE = 0.3;
/** A doubtful number is dropped, because an empty field is better than a wrong one. */
const MIN_NUMBER_CONFIDENCE = 0.65;
/** In multiples of the text's height. */
const MAX_WORD_GAP = 2.5;
const LEGIBLE_CONFIDENCE = 0.75;
/** An attempt that finds fewer legible words has failed. */
const MIN_LEGIBLE_WORD_COUNT = 4;

/** The page as it is, without a pattern around it, turned to each side, and upside down. */
const ATTEMPTS: ((page: GrayImage) => GrayImage)[] = [
  (page) => page,
  eraseSurroundings,
  (page) => transformImage(page, Math.PI / 2),
  (page) => transformImage(page, -Math.PI / 2),
  (page) => transformImage(page, Math.PI),
];

export async function createEngine(wasmBinary: Uint8Array, gzippedModel: Uint8Array): Promise<OCREngine> {
  const engine = await createOCREngine({ wasmBinary });
  engine.loadModel(gunzipSync(gzippedModel));
  // The prepared image has no light text on dark, and looking for it reads doubtful lines twice.
  engine.setVariable('tessedit_do_invert', '0');
  return engine;
}

function recognizeWords(engine: OCREngine, image: GrayImage): TextItem[] {
  const enlargement = Math.sqrt(MIN_PIXEL_COUNT / image.pixels.length);
  const scale = Math.min(Math.max(enlargement, 1), MAX_ENLARGEMENT);
  const levelImage = transformImage(image, estimateSkewRadians(image), scale);
  engine.loadImage(convertToRgba(thickenStrokes(levelImage)) as ImageData);
  // loadImage resets the mode.
  engine.setVariable('tessedit_pageseg_mode', SINGLE_BLOCK_MODE);
  return engine.getTextBoxes('word');
}

function countLegibleWords(words: TextItem[]): number {
  return words.filter((word) => word.confidence >= LEGIBLE_CONFIDENCE && /[a-z]{4}|\d\.\d\d/i.test(word.text))
    .length;
}

/** Splits each of Tesseract's lines where the gap between two words is wider than a few spaces. */
function groupWords(words: TextItem[]): TextItem[][] {
  const groups: TextItem[][] = [];
  for (const word of words) {
    if (word.flags & layoutFlags.StartOfLine) groups.push([]);
    if (word.confidence < (/\d/.test(word.text) ? MIN_NUMBER_CONFIDENCE : MIN_WORD_CONFIDENCE)) continue;
    const previous = groups.at(-1)?.at(-1)?.rect;
    if (previous && word.rect.left - previous.right > MAX_WORD_GAP * (word.rect.bottom - word.rect.top))
      groups.push([]);
    groups.at(-1)?.push(word);
  }
  return groups;
}

function joinWords(words: TextItem[]): TextLine {
  const x = Math.min(...words.map((word) => word.rect.left));
  const y = Math.min(...words.map((word) => word.rect.top));
  return {
    text: words.map((word) => word.text).join(' '),
    x,
    y,
    width: Math.max(...words.map((word) => word.rect.right)) - x,
    height: Math.max(...words.map((word) => word.rect.bottom)) - y,
  };
}

/** Returns the lines of `image` as if it were upright, or none when it is illegible in every orientation. */
export function recognizeLines(engine: OCREngine, image: RgbaImage): TextLine[] {
  const page = removeBackground(convertToGray(image));
  for (const adjustPage of ATTEMPTS) {
    const words = recognizeWords(engine, adjustPage(page));
    if (countLegibleWords(words) >= MIN_LEGIBLE_WORD_COUNT) {
      // Specks and the paper's edge are read as one or two characters.
      return groupWords(words)
        .map(joinWords)
        .filter((line) => /\S{3}/.test(line.text));
    }
  }
  return [];
}
