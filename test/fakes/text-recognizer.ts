import type { TextRecognizer } from '@/ports/text-recognizer';

export function createFakeTextRecognizer(): TextRecognizer {
  return {};
}
