import { InterTight_500Medium } from '@expo-google-fonts/inter-tight/500Medium';
import { InterTight_600SemiBold } from '@expo-google-fonts/inter-tight/600SemiBold';
import { toByteArray } from 'base64-js';
import { loadAsync as loadFonts } from 'expo-font';
import { addProtocol, Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerSource from 'maplibre-gl/dist/maplibre-gl-csp-worker.js';
import { PMTiles } from 'pmtiles';

import { type Framing, MAX_ZOOM } from '@/lib/map/camera';
import { MARKER_SPACING_PIXELS } from '@/lib/map/clusters';
import type { TileAddress } from '@/lib/map/tiles';
import { fontFamilies } from '@/theme';

import { MAP_STYLE, MARKER_IMAGE_ID } from './map-style';
import { iconFontAsset } from '../../Icon';

/** The WebView does not share the app's fonts, so text on the page can use only these. */
const LABEL_FONTS = {
  [fontFamilies.medium]: InterTight_500Medium,
  [fontFamilies.semibold]: InterTight_600SemiBold,
};

/** Keeps framed pins clear of the controls on the map. */
const FRAMING_PADDING_PIXELS = 78;
const FRAMING_DURATION_MS = 600;

/** The bridge to the app carries JSON only, so bytes arrive as base64. */
export interface TileLoaders {
  readBasemap: (offset: number, byteCount: number) => Promise<string>;
  /** Resolves with null when the tile is neither cached nor reachable. */
  loadStreetTile: (address: TileAddress) => Promise<string | null>;
}

function decodeBase64(base64: string): ArrayBuffer {
  return new Uint8Array(toByteArray(base64)).buffer;
}

function addTileProtocol(name: string, loadTile: (address: TileAddress) => Promise<ArrayBuffer | undefined>) {
  addProtocol(name, async ({ url }) => {
    const [zoom = 0, x = 0, y = 0] = url.split('/').slice(-3).map(Number);
    const data = await loadTile({ zoom, x, y });
    // After an error, MapLibre displays a lower zoom level's tile instead.
    if (!data) throw new Error(`The tile ${url} is unavailable.`);
    return { data };
  });
}

/** Rejects when the basemap is unreadable. */
async function addTileProtocols({ readBasemap, loadStreetTile }: TileLoaders) {
  const basemap = new PMTiles({
    getKey: () => 'basemap',
    getBytes: async (offset, byteCount) => ({ data: decodeBase64(await readBasemap(offset, byteCount)) }),
  });
  await basemap.getHeader();
  addTileProtocol('basemap', async ({ zoom, x, y }) => (await basemap.getZxy(zoom, x, y))?.data);
  addTileProtocol('streets', async (address) => {
    const base64 = await loadStreetTile(address);
    return base64 === null ? undefined : decodeBase64(base64);
  });
}

/** MapLibre draws each glyph once, so the fonts must be ready first. On WebKit, expo-font does not wait. */
async function loadLabelFonts() {
  // Adding the icon font later would reload the others.
  await loadFonts({ ...LABEL_FONTS, ...iconFontAsset });
  await Promise.all(Object.keys(LABEL_FONTS).map((fontFamily) => document.fonts.load(`1em ${fontFamily}`)));
}

export function applyFraming(map: MapLibreMap, { bounds, maxZoom }: Framing) {
  map.fitBounds(bounds, { maxZoom, padding: FRAMING_PADDING_PIXELS, duration: FRAMING_DURATION_MS });
}

/** Resolves once the style has loaded. Rejects when the basemap is unreadable or WebGL is unavailable. */
export async function createMap(container: HTMLElement, loaders: TileLoaders, framing: Framing) {
  await Promise.all([addTileProtocols(loaders), loadLabelFonts().catch(console.warn)]);
  setWorkerUrl(URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' })));

  const map = new MapLibreMap({
    container,
    style: MAP_STYLE,
    bounds: framing.bounds,
    fitBoundsOptions: { maxZoom: framing.maxZoom, padding: FRAMING_PADDING_PIXELS },
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    renderWorldCopies: false,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('error', (event) => {
    // Missing street tiles are normal offline. MapLibre needs another frame to become idle after one.
    if ('sourceId' in event && event.sourceId === 'streets') map.triggerRepaint();
    else console.warn(event.error);
  });

  await map.once('style.load');
  map.addImage(MARKER_IMAGE_ID, new ImageData(MARKER_SPACING_PIXELS, MARKER_SPACING_PIXELS));
  return map;
}
