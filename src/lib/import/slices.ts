import { splitIntoChunks } from '../collections';

export const ITEMS_PER_SLICE = 200;

/** Receives the completed fraction, from 0 to 1. It can throw to cancel the work. */
export type ProgressListener = (fraction: number) => void;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Processes `items` in slices, and lets the screen render and take touches between two slices. */
export async function processInSlices<Item>(
  items: Item[],
  processSlice: (slice: Item[]) => unknown,
  onProgress?: ProgressListener,
) {
  const slices = splitIntoChunks(items, ITEMS_PER_SLICE);
  for (const [index, slice] of slices.entries()) {
    if (index > 0) await yieldToEventLoop();
    await processSlice(slice);
    onProgress?.((index + 1) / slices.length);
  }
}

/** Returns the listener of a step that covers `startFraction` to `endFraction` of `onProgress`. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => onProgress?.(startFraction + fraction * (endFraction - startFraction));
}
