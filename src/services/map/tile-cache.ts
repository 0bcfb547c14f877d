import { Mutex } from 'async-mutex';

import { sumBy } from '@/lib/collections';
import type { TileAddress } from '@/lib/map/tiles';
import type { FileStore } from '@/ports/file-store';

export const MAX_CACHE_BYTES = 50_000_000;
export const MAX_CACHED_TILE_COUNT = 2_000;

/** street-ZOOM-X-Y-FETCHED_AT_MS-SIZE_BYTES.mvt. The names are the index, so a tile needs no database write. */
const FILE_NAME_PATTERN = /^street-(\d+-\d+-\d+)-(\d+)-(\d+)\.mvt$/;

interface CacheEntry {
  key: string;
  fetchedAtMs: number;
  sizeBytes: number;
}

interface CachedTile {
  bytes: Uint8Array;
  fetchedAtMs: number;
}

/** Entries by key, oldest first. */
type CacheIndex = Map<string, CacheEntry>;

const indexes = new WeakMap<FileStore, CacheIndex>();
const mutex = new Mutex();

function getKey({ zoom, x, y }: TileAddress): string {
  return `${zoom}-${x}-${y}`;
}

function getFileName({ key, fetchedAtMs, sizeBytes }: CacheEntry): string {
  return `street-${key}-${fetchedAtMs}-${sizeBytes}.mvt`;
}

function parseFileName(fileName: string): CacheEntry | null {
  const [, key, fetchedAtMs, sizeBytes] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  return key ? { key, fetchedAtMs: Number(fetchedAtMs), sizeBytes: Number(sizeBytes) } : null;
}

async function loadIndex(files: FileStore): Promise<CacheIndex> {
  const entries = (await files.listFileNames()).flatMap((fileName) => parseFileName(fileName) ?? []);
  entries.sort((first, second) => first.fetchedAtMs - second.fetchedAtMs);
  const index = new Map(entries.map((entry) => [entry.key, entry]));
  indexes.set(files, index);
  return index;
}

function runWithIndex<Result>(files: FileStore, task: (index: CacheIndex) => Promise<Result>) {
  return mutex.runExclusive(async () => task(indexes.get(files) ?? (await loadIndex(files))));
}

async function deleteEntry(files: FileStore, index: CacheIndex, entry: CacheEntry) {
  await files.deleteFile(getFileName(entry));
  index.delete(entry.key);
}

async function evictOldestEntries(files: FileStore, index: CacheIndex) {
  let totalBytes = sumBy([...index.values()], (entry) => entry.sizeBytes);
  for (const entry of index.values()) {
    if (totalBytes <= MAX_CACHE_BYTES && index.size <= MAX_CACHED_TILE_COUNT) return;
    await deleteEntry(files, index, entry);
    totalBytes -= entry.sizeBytes;
  }
}

export function readCachedTile(files: FileStore, address: TileAddress): Promise<CachedTile | null> {
  return runWithIndex(files, async (index) => {
    const entry = index.get(getKey(address));
    const bytes = entry && (await files.readFile(getFileName(entry)));
    return bytes ? { bytes, fetchedAtMs: entry.fetchedAtMs } : null;
  });
}

export function writeCachedTile(files: FileStore, address: TileAddress, { bytes, fetchedAtMs }: CachedTile) {
  return runWithIndex(files, async (index) => {
    const entry = { key: getKey(address), fetchedAtMs, sizeBytes: bytes.length };
    const previousEntry = index.get(entry.key);
    if (previousEntry) await deleteEntry(files, index, previousEntry);
    await files.writeFile(getFileName(entry), bytes);
    index.set(entry.key, entry);
    await evictOldestEntries(files, index);
  });
}
