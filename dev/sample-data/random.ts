import seedrandom from 'seedrandom';

export type Random = ReturnType<typeof createRandom>;

/** Returns the item at `index`, starting over after the last one. `items` must not be empty. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function createRandom(seed: number) {
  const getFraction = seedrandom.alea(String(seed));

  /** Both bounds are included. */
  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  return {
    getFraction,
    getInteger,
    getBoolean: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => getCyclicItem(items, getInteger(0, items.length - 1)),
  };
}
