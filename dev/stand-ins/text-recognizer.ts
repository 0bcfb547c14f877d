import { createTesseractRecognizer } from '@/adapters/receipts/tesseract-recognizer';

import { uriFiles } from './uri-files';

/** Android's recognizer. It shares the page's thread here, so the preview pauses while it reads. */
export const textRecognizer = createTesseractRecognizer(uriFiles);
