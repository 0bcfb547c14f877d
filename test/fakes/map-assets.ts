import { readFileSync } from 'node:fs';

import type { MapAssets } from '@/ports/map-assets';

export function createFakeMapAssets(): MapAssets {
  return {
    readBasemap: async (offset, byteCount) =>
      readFileSync('assets/basemap.pmtiles').subarray(offset, offset + byteCount),
  };
}
