import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import type { MapAssets } from '@/ports/map-assets';

import basemapReference from '../../assets/basemap.pmtiles';

export const mapAssets: MapAssets = {
  async readBasemap(offset, byteCount) {
    const { localUri } = await Asset.fromModule(basemapReference).downloadAsync();
    if (localUri === null) throw new Error('The basemap asset has no localUri.');

    // The default mode also asks for write access, which iOS denies inside the app bundle.
    const handle = new File(localUri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
};
