import { requireOptionalNativeModule } from 'expo';

import { straightenQuads, type TextQuad } from '@/lib/receipts/ocr/text-quads';
import type { TextRecognizer } from '@/ports/text-recognizer';

import { createTesseractRecognizer } from './receipts/tesseract-recognizer';
import { uriFiles } from './receipts/uri-files';

/** Implemented in modules/text-recognizer, for iOS only. */
interface VisionModule {
  recognizeText(imageUri: string): Promise<TextQuad[]>;
}

const visionModule = requireOptionalNativeModule<VisionModule>('TextRecognizer');

export const textRecognizer: TextRecognizer = visionModule
  ? { recognizeText: async (imageUri) => straightenQuads(await visionModule.recognizeText(imageUri)) }
  : createTesseractRecognizer(uriFiles);
