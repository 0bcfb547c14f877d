import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { writeOsmFile } from './osm-builder';
import { buildAustinElements } from './test-region';
import { ELEMENT_TYPES, type OsmElement, readOsmBlocks } from '../../server/src/import/osm-file';
import { mergeOsmFiles } from '../../server/src/import/osm-merge';

async function mergeElements(first: OsmElement[], second: OsmElement[]): Promise<OsmElement[]> {
  const directory = await mkdtemp(path.join(tmpdir(), 'showtally-merge-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const getPath = (name: string) => path.join(directory, `${name}.osm.pbf`);
  await writeOsmFile(getPath('first'), first);
  await writeOsmFile(getPath('second'), second);

  await mergeOsmFiles([getPath('first'), getPath('second')], getPath('merged'), () => {});

  const merged = [];
  for (const type of ELEMENT_TYPES) {
    for await (const block of readOsmBlocks(getPath('merged'), type)) merged.push(...block);
  }
  return merged;
}

test('keeps one copy of each node, way and relation that both files have', async () => {
  const elements = buildAustinElements();

  const merged = await mergeElements(elements, elements);

  expect(merged.sort((first, second) => first.id - second.id)).toEqual(elements);
});

test('orders ids above 32 bits across the blocks of both files', async () => {
  const ids = Array.from({ length: 10_000 }, (_, index) => 2 ** 33 + index);
  const nodes = ids.map((id): OsmElement => ({ type: 'node', id, lat: 1, lon: 2 }));

  const merged = await mergeElements(
    nodes.filter(({ id }) => id % 5 < 2),
    nodes.filter(({ id }) => id % 5 > 0),
  );

  expect(merged.map(({ id }) => id)).toEqual(ids);
});
