import type { MapAssets } from '@/ports/map-assets';

export function createFakeMapAssets(): MapAssets {
  return {};
}
