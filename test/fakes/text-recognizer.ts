import type { TextLine } from '@/lib/receipts/text-line';
import type { TextRecognizer } from '@/ports/text-recognizer';

interface OpenRequest {
  resolveRequest: (lines: TextLine[]) => void;
  rejectRequest: (error: Error) => void;
}

/** A request stays in `openRequests` until the test answers it. */
export function createFakeTextRecognizer(): TextRecognizer & { openRequests: OpenRequest[] } {
  const openRequests: OpenRequest[] = [];
  return {
    openRequests,
    recognizeText: () =>
      new Promise((resolveRequest, rejectRequest) => openRequests.push({ resolveRequest, rejectRequest })),
  };
}
