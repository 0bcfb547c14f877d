import type { ComponentType } from 'react';

import type { TextLine } from '@/lib/receipts/text-line';

/** Reads text on the phone. No image leaves it. */
export interface TextRecognizer {
  /** Resolves with the lines of the JPEG file at `imageUri`, positioned as if the text were upright. */
  recognizeText(imageUri: string): Promise<TextLine[]>;
  /** An invisible view in which the engine runs. Where there is one, `recognizeText` needs it mounted. */
  EngineHost?: ComponentType;
}
