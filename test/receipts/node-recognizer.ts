import { readFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import { decode } from 'jpeg-js';

import type { RgbaImage } from '@/lib/receipts/ocr/gray-image';
import { createEngine, recognizeLines } from '@/lib/receipts/ocr/tesseract';
import { getReducedSize } from '@/lib/receipts/photo-size';

export const ENGINE_PATH = 'node_modules/tesseract-wasm/dist/tesseract-core.wasm';
export const MODEL_PATH = 'node_modules/@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';

/** Does the work of the canvas in `TesseractPage`. */
function decodeJpeg(jpeg: Buffer): RgbaImage {
  const image = decode(jpeg, { maxMemoryUsageInMB: 2048 });
  const { width, height } = getReducedSize(image);
  if (width === image.width) return image;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <image width="${width}" height="${height}" href="data:image/jpeg;base64,${jpeg.toString('base64')}" />
  </svg>`;
  return { data: new Resvg(svg, { font: { loadSystemFonts: false } }).render().pixels, width, height };
}

/** Returns a function that runs the app's Tesseract pipeline on a JPEG file. */
export async function createNodeRecognizer() {
  const engine = await createEngine(readFileSync(ENGINE_PATH), readFileSync(MODEL_PATH));
  return (jpeg: Buffer) => recognizeLines(engine, decodeJpeg(jpeg));
}
