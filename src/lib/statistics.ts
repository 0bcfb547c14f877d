/** Returns the value that `fraction` of `values` lie below, or 0 when there are none. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length * fraction)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

/** Returns the first of the items with the highest score. */
export function findMaxBy<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Lists the multiples of `step` from `-limit` to `limit`, those nearest to zero first. */
export function listOffsets(limit: number, step: number): number[] {
  const magnitudes = Array.from({ length: Math.round(limit / step) }, (_, index) => (index + 1) * step);
  return [0, ...magnitudes.flatMap((magnitude) => [magnitude, -magnitude])];
}
