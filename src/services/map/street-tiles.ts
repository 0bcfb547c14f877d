import { DAY_MS } from '@/lib/calendar-date';
import type { TileAddress } from '@/lib/map/tiles';

import { fetchStreetTile } from '../api/map';
import type { ServiceContext } from '../context';
import { readCachedTile, writeCachedTile } from './tile-cache';

const TILE_LIFETIME_MS = 30 * DAY_MS;
/** Shorter, so that the streets of a newly imported region appear soon. */
const EMPTY_TILE_LIFETIME_MS = DAY_MS;

async function downloadTile(context: ServiceContext, address: TileAddress): Promise<Uint8Array | null> {
  const { cacheFiles, device } = context.ports;
  const bytes = await fetchStreetTile(context, address).catch(() => null);
  if (bytes === null) return null;
  // A full disk must not hide a tile that has arrived.
  await writeCachedTile(cacheFiles, address, { bytes, fetchedAtMs: device.getNowMs() }).catch(console.warn);
  return bytes;
}

/**
 * Resolves with the cached tile, else the server's, else null. An expired tile is returned at once and
 * refreshed in the background.
 */
export async function getStreetTile(
  context: ServiceContext,
  address: TileAddress,
): Promise<Uint8Array | null> {
  const { cacheFiles, device } = context.ports;
  const cachedTile = await readCachedTile(cacheFiles, address);
  if (!cachedTile) return downloadTile(context, address);

  const lifetimeMs = cachedTile.bytes.length === 0 ? EMPTY_TILE_LIFETIME_MS : TILE_LIFETIME_MS;
  if (device.getNowMs() - cachedTile.fetchedAtMs >= lifetimeMs) void downloadTile(context, address);
  return cachedTile.bytes;
}
