'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

import { createEngine, recognizeLines } from '@/lib/receipts/ocr/tesseract';
import { getReducedSize } from '@/lib/receipts/photo-size';
import type { TextLine } from '@/lib/receipts/text-line';

export type InputName = 'engine' | 'model' | 'image';

interface TesseractPageProps {
  dom?: DOMProps;
  /** The page cannot fetch local files, so the app passes each one as base64. */
  readInput: (name: InputName) => Promise<string>;
  onRecognized: (lines: TextLine[]) => Promise<void>;
  onError: (message: string) => Promise<void>;
}

async function decodeBase64(base64: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(`data:application/octet-stream;base64,${base64}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function decodeImage(bytes: Uint8Array<ArrayBuffer>): Promise<ImageData> {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const { width, height } = getReducedSize(bitmap);
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!context) throw new Error(`A canvas of ${width} by ${height} pixels has no 2D context.`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context.getImageData(0, 0, width, height);
}

async function recognizeImage(readInput: TesseractPageProps['readInput']): Promise<TextLine[]> {
  const [wasmBinary, gzippedModel, image] = await Promise.all([
    readInput('engine').then(decodeBase64),
    readInput('model').then(decodeBase64),
    readInput('image').then(decodeBase64).then(decodeImage),
  ]);
  return recognizeLines(await createEngine(wasmBinary, gzippedModel), image);
}

/** Reads one image when it is mounted. It runs in a web view, because Hermes has no WebAssembly. */
export default function TesseractPage({ readInput, onRecognized, onError }: TesseractPageProps) {
  const startRecognition = useEffectEvent(() => {
    recognizeImage(readInput).then(onRecognized, (error) => onError(String(error)));
  });
  useEffect(() => startRecognition(), []);
  return null;
}
