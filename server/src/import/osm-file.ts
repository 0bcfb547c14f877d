import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';

import { OSMTransform } from 'osm-pbf-parser-node';

import { OperatorError } from '../command';

/** In the order in which a sorted file holds them. */
export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;

export type OsmTags = Record<string, string | undefined>;
export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: (typeof ELEMENT_TYPES)[number]; ref: number; role: string }[] }
);

const PROGRESS_STEP_PERCENT = 20;

async function* readChunks(filePath: string, onProgress: (percent: number) => void): AsyncGenerator<Buffer> {
  const { size: sizeBytes } = await stat(filePath);
  let readBytes = 0;
  let reportedPercent = 0;
  for await (const chunk of createReadStream(filePath) as AsyncIterable<Buffer>) {
    // The parser would buffer the whole of a file in another format before it failed.
    if (readBytes === 0 && !chunk.includes('OSMHeader')) throw new Error('no OSMHeader block');
    yield chunk;
    readBytes += chunk.length;
    const percent = Math.floor((100 * readBytes) / sizeBytes / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent > reportedPercent) onProgress(percent);
    reportedPercent = percent;
  }
}

/** Yields the elements of one type, one block of the file at a time. */
export async function* readOsmBlocks(
  filePath: string,
  type: OsmElement['type'],
  onProgress: (percent: number) => void = () => {},
): AsyncGenerator<OsmElement[]> {
  try {
    // A failure destroys the parser, so the loop receives the error and the callback need not.
    const blocks: AsyncIterable<OsmElement[]> = pipeline(
      readChunks(filePath, onProgress),
      new OSMTransform(undefined, { readableHighWaterMark: 1 }),
      () => {},
    );
    for await (const block of blocks) {
      const elements = block.filter((element) => element.type === type);
      if (elements.length > 0) yield elements;
    }
  } catch (error) {
    throw new OperatorError(`${filePath} is missing, truncated or not an OSM PBF file (${String(error)}).`);
  }
}
