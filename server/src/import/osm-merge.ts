import { type OsmElement, readOsmBlocks } from './osm-file';
import { writeOsmBatches } from './osm-writer';

interface MergeInput {
  blocks: AsyncGenerator<OsmElement[]>;
  pending: OsmElement[];
}

/** Yields the elements of one type from sorted files, each id once. Memory holds one block of each file. */
async function* mergeBlocks(filePaths: string[], type: OsmElement['type']): AsyncGenerator<OsmElement[]> {
  const inputs = filePaths.map((filePath): MergeInput => ({
    blocks: readOsmBlocks(filePath, type),
    pending: [],
  }));
  while (true) {
    for (const input of inputs) {
      if (input.pending.length === 0) input.pending = (await input.blocks.next()).value ?? [];
    }
    // No file has an unread element up to this id.
    const lastId = Math.min(...inputs.map(({ pending }) => pending.at(-1)?.id ?? Infinity));
    if (lastId === Infinity) return;

    const ready = inputs.flatMap(({ pending }) => pending.filter(({ id }) => id <= lastId));
    for (const input of inputs) input.pending = input.pending.filter(({ id }) => id > lastId);
    const elementsById = new Map(ready.map((element) => [element.id, element]));
    yield [...elementsById.values()].sort((first, second) => first.id - second.id);
  }
}

/** Writes the union of `filePaths` to `outputPath`. An element that several files have is taken from the last. */
export function mergeOsmFiles(
  filePaths: string[],
  outputPath: string,
  onProgress: (message: string) => void,
): Promise<void> {
  return writeOsmBatches(outputPath, (type) => {
    onProgress(`Merging ${type}s`);
    return mergeBlocks(filePaths, type);
  });
}
