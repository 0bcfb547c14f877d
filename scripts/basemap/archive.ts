import { gzipSync } from 'node:zlib';

import { Compression, type Entry, TileType } from 'pmtiles';

const HEADER_SIZE_BYTES = 127;
const ENTRIES_PER_LEAF = 1_024;

export interface ArchiveTile {
  tileId: number;
  bytes: Uint8Array;
}

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

function encodeDirectory(entries: Entry[]): Buffer {
  const values = [
    entries.length,
    ...entries.map((entry, index) => entry.tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map((entry) => entry.runLength),
    ...entries.map((entry) => entry.length),
    ...entries.map((entry) => entry.offset + 1),
  ];
  return gzipSync(Uint8Array.from(values.flatMap(encodeVarint)));
}

/** Concatenates `blocks`, storing equal ones once. A `runLength` of 0 marks them as leaf directories. */
function buildSection(blocks: ArchiveTile[], runLength: number) {
  const offsets = new Map<string, number>();
  const uniqueBlocks: Uint8Array[] = [];
  let sizeBytes = 0;
  const entries = blocks.map(({ tileId, bytes }): Entry => {
    const content = Buffer.from(bytes).toString('base64');
    const offset = offsets.get(content) ?? sizeBytes;
    if (offset === sizeBytes) {
      offsets.set(content, offset);
      uniqueBlocks.push(bytes);
      sizeBytes += bytes.length;
    }
    return { tileId, offset, length: bytes.length, runLength };
  });
  return { entries, bytes: Buffer.concat(uniqueBlocks) };
}

function buildLeaves(entries: Entry[]): ArchiveTile[] {
  return entries.flatMap(({ tileId }, index) =>
    index % ENTRIES_PER_LEAF === 0
      ? [{ tileId, bytes: encodeDirectory(entries.slice(index, index + ENTRIES_PER_LEAF)) }]
      : [],
  );
}

/** `sections` are the root directory, the metadata, the leaf directories and the tile data. */
function encodeHeader(sections: Buffer[], maxZoom: number): Buffer {
  const header = Buffer.alloc(HEADER_SIZE_BYTES);
  header.write('PMTiles\x03');
  let offset = HEADER_SIZE_BYTES;
  sections.forEach((section, index) => {
    header.writeBigUInt64LE(BigInt(offset), 8 + index * 16);
    header.writeBigUInt64LE(BigInt(section.length), 16 + index * 16);
    offset += section.length;
  });
  header.set([Compression.Gzip, Compression.Gzip, TileType.Mvt, 0, maxZoom], 97);
  [-180, -85, 180, 85].forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + index * 4));
  return header;
}

/** Encodes vector tiles of the whole world as a PMTiles version 3 archive. */
export function encodeArchive(tiles: ArchiveTile[], maxZoom: number, metadata: object): Buffer {
  const compressedTiles = tiles
    .map(({ tileId, bytes }) => ({ tileId, bytes: gzipSync(bytes, { level: 9 }) }))
    .sort((first, second) => first.tileId - second.tileId);
  const tileSection = buildSection(compressedTiles, 1);
  const leafSection = buildSection(buildLeaves(tileSection.entries), 0);
  const sections = [
    encodeDirectory(leafSection.entries),
    gzipSync(JSON.stringify(metadata)),
    leafSection.bytes,
    tileSection.bytes,
  ];
  return Buffer.concat([encodeHeader(sections, maxZoom), ...sections]);
}
