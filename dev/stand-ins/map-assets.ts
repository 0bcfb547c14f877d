import type { MapAssets } from '@/ports/map-assets';

export const mapAssets: MapAssets = {};
