import type { TextRecognizer } from '@/ports/text-recognizer';

export const textRecognizer: TextRecognizer = {};
