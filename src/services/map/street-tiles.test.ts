import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { DAY_MS } from '@/lib/calendar-date';
import { type FakeServer, SERVER_FAILURES, startFakeServer } from '@test/fakes/server';
import { createTestContext, type TestContext } from '@test/test-context';

import { getStreetTile } from './street-tiles';
import { MAX_CACHE_BYTES, MAX_CACHED_TILE_COUNT, readCachedTile, writeCachedTile } from './tile-cache';

const TILE = { zoom: 14, x: 3743, y: 6745 };
const TILE_BYTES = Uint8Array.of(26, 1, 2);

let server: FakeServer;
let context: TestContext;

beforeEach(async () => {
  server = await startFakeServer();
  server.setReply('GET /tiles/*', { bytes: TILE_BYTES });
  context = await createTestContext({ serverUrl: server.url });
});

afterEach(async () => {
  vi.restoreAllMocks();
  await server.stopServer();
});

async function fillCache(tileCount: number, sizeBytes: number) {
  const bytes = new Uint8Array(sizeBytes);
  for (let x = 0; x < tileCount; x += 1) {
    await writeCachedTile(context.ports.cacheFiles, { ...TILE, x }, { bytes, fetchedAtMs: x });
  }
}

test('a tile is requested once', async () => {
  await getStreetTile(context, TILE);
  await getStreetTile(context, TILE);

  expect(server.requests.map(({ path }) => path)).toEqual(['/tiles/14/3743/6745']);
});

test('a cached tile is found after a restart', async () => {
  await getStreetTile(context, TILE);

  const reopenedStore = { ...context.ports.cacheFiles };

  expect((await readCachedTile(reopenedStore, TILE))?.bytes).toEqual(TILE_BYTES);
});

test.each(SERVER_FAILURES)('a failed request (%s) gives no tile and caches nothing', async (failure) => {
  server.failure = failure;

  expect(await getStreetTile(context, TILE)).toBeNull();
  expect(await context.ports.cacheFiles.listFileNames()).toEqual([]);
});

test('an expired tile is still returned offline', async () => {
  await getStreetTile(context, TILE);
  context.ports.device.nowMs += 365 * DAY_MS;
  context.ports.serverUrl = null;

  expect(await getStreetTile(context, TILE)).toEqual(TILE_BYTES);
});

test.each([
  ['with streets', 30, { bytes: Uint8Array.of(26) }],
  ['without streets', 1, {}],
])('a tile %s is refreshed after %i days', async (_, dayCount, firstReply) => {
  server.setReply('GET /tiles/*', firstReply);
  await getStreetTile(context, TILE);

  server.setReply('GET /tiles/*', { bytes: TILE_BYTES });
  context.ports.device.nowMs += dayCount * DAY_MS;

  await expect.poll(() => getStreetTile(context, TILE), { timeout: 10_000 }).toEqual(TILE_BYTES);
});

test('a tile that the system deleted is downloaded again', async () => {
  await getStreetTile(context, TILE);

  context.ports.cacheFiles.files.clear();

  expect(await getStreetTile(context, TILE)).toEqual(TILE_BYTES);
});

test('a tile that cannot be cached is still returned', async () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  vi.spyOn(context.ports.cacheFiles, 'writeFile').mockRejectedValue(new Error('The disk is full.'));

  expect(await getStreetTile(context, TILE)).toEqual(TILE_BYTES);
});

test.each([
  ['size', 3, MAX_CACHE_BYTES / 2],
  ['tile count', MAX_CACHED_TILE_COUNT + 1, 0],
])('the oldest tile is evicted above the cache’s %s', async (_, tileCount, sizeBytes) => {
  await fillCache(tileCount, sizeBytes);

  expect(await readCachedTile(context.ports.cacheFiles, { ...TILE, x: 0 })).toBeNull();
  expect(context.ports.cacheFiles.files.size).toBe(tileCount - 1);
});

test('eviction leaves the other cache files alone', async () => {
  await context.ports.cacheFiles.writeFile('export.zip', TILE_BYTES);

  await fillCache(3, MAX_CACHE_BYTES / 2);

  expect(await context.ports.cacheFiles.listFileNames()).toContain('export.zip');
});
