import { Asset } from 'expo-asset';

import type { MapAssets } from '@/ports/map-assets';

import basemapReference from '../../assets/basemap.pmtiles';

let archive: Promise<ArrayBuffer> | undefined;

export const mapAssets: MapAssets = {
  async readBasemap(offset, byteCount) {
    archive ??= fetch(Asset.fromModule(basemapReference).uri).then((response) => response.arrayBuffer());
    return new Uint8Array(await archive).slice(offset, offset + byteCount);
  },
};
