import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';

import Pbf from 'pbf';

import { ELEMENT_TYPES, type OsmElement } from './osm-file';

// The field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };
/** Keeps a block of long ways or relations under the format's limit of 32 MiB. */
const BLOCK_ELEMENT_COUNT = 2000;
const COORDINATE_UNITS_PER_DEGREE = 10_000_000;

function encodeMessage(writeFields: (message: Pbf) => void): Uint8Array {
  const message = new Pbf();
  writeFields(message);
  return message.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function writeElement(message: Pbf, element: OsmElement, getStringIndex: (text: string) => number): void {
  if (element.type === 'node') message.writeSVarintField(1, element.id);
  else message.writeVarintField(1, element.id);

  const tags = element.tags ?? {};
  message.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
  message.writePackedVarint(3, Object.values(tags).map(String).map(getStringIndex));

  if (element.type === 'node') {
    message.writeSVarintField(8, Math.round(element.lat * COORDINATE_UNITS_PER_DEGREE));
    message.writeSVarintField(9, Math.round(element.lon * COORDINATE_UNITS_PER_DEGREE));
  } else if (element.type === 'way') {
    message.writePackedSVarint(8, encodeDeltas(element.refs));
  } else {
    const roleIndexes = element.members.map(({ role }) => getStringIndex(role));
    const typeIndexes = element.members.map(({ type }) => ELEMENT_TYPES.indexOf(type));
    message.writePackedVarint(8, roleIndexes);
    message.writePackedSVarint(9, encodeDeltas(element.members.map(({ ref }) => ref)));
    message.writePackedVarint(10, typeIndexes);
  }
}

function encodeDataBlock(elements: OsmElement[]): Uint8Array {
  const stringIndexes = new Map([['', 0]]);
  function getStringIndex(text: string): number {
    const index = stringIndexes.get(text) ?? stringIndexes.size;
    stringIndexes.set(text, index);
    return index;
  }

  const group = encodeMessage((message) => {
    for (const element of elements) {
      message.writeMessage(
        GROUP_FIELDS[element.type],
        () => writeElement(message, element, getStringIndex),
        null,
      );
    }
  });
  const stringTable = encodeMessage((message) => {
    for (const text of stringIndexes.keys()) message.writeStringField(1, text);
  });
  return encodeMessage((message) => {
    message.writeBytesField(1, stringTable);
    message.writeBytesField(2, group);
  });
}

function frameBlock(type: 'OSMHeader' | 'OSMData', block: Uint8Array): Buffer {
  const blob = encodeMessage((message) => {
    message.writeVarintField(2, block.length);
    message.writeBytesField(3, deflateSync(block));
  });
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

/** Returns the elements of one type in batches, in ascending order of id. */
type BatchSource = (type: OsmElement['type']) => AsyncIterable<OsmElement[]> | Iterable<OsmElement[]>;

async function* encodeFile(readBatches: BatchSource): AsyncGenerator<Buffer> {
  const headerBlock = encodeMessage((message) => message.writeStringField(4, 'OsmSchema-V0.6'));
  yield frameBlock('OSMHeader', headerBlock);
  for (const type of ELEMENT_TYPES) {
    for await (const batch of readBatches(type)) {
      for (let start = 0; start < batch.length; start += BLOCK_ELEMENT_COUNT) {
        yield frameBlock('OSMData', encodeDataBlock(batch.slice(start, start + BLOCK_ELEMENT_COUNT)));
      }
    }
  }
}

/** Writes an OSM PBF file. Memory holds one batch. */
export function writeOsmBatches(filePath: string, readBatches: BatchSource): Promise<void> {
  return writeFile(filePath, encodeFile(readBatches));
}
