import { writeFileSync } from 'node:fs';

import { zxyToTileId } from 'pmtiles';

import { type ArchiveTile, encodeArchive } from './archive';
import { buildBorderFeatures, buildTownFeatures, buildWaterFeatures } from './features';
import { type Inputs, loadInputs, type TileIndex, type TileLayer } from './inputs';

const OUTPUT_PATH = 'assets/basemap.pmtiles';
const MAX_ZOOM = 7;

const METADATA = {
  name: 'Showtally basemap',
  attribution: '© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0), Natural Earth, US Census Bureau',
  vector_layers: [
    { id: 'water', fields: {} },
    { id: 'borders', fields: { kind: 'String' } },
    { id: 'towns', fields: { name: 'String', magnitude: 'Number' } },
  ],
};

interface DetailLevel {
  /** Units along a tile's edge. At `MAX_ZOOM`, an edge is at most 313 km. */
  extent: number;
  /** Of line simplification, in those units. */
  tolerance: number;
  minWaterAreaKm2: number;
  minPopulation: number;
}

const FINE_DETAIL: DetailLevel = { extent: 8_192, tolerance: 1.4, minWaterAreaKm2: 2, minPopulation: 0 };
const MEDIUM_DETAIL: DetailLevel = { extent: 2_048, tolerance: 3, minWaterAreaKm2: 15, minPopulation: 0 };
const COARSE_DETAIL: DetailLevel = { extent: 512, tolerance: 3, minWaterAreaKm2: 500, minPopulation: 20_000 };

/** The contiguous United States and southern Canada, and Hawaii, as tile ranges at `MAX_ZOOM`. */
const DETAILED_REGIONS = [
  { minX: 19, maxX: 41, minY: 43, maxY: 55 },
  { minX: 7, maxX: 8, minY: 55, maxY: 57 },
];

function getDetailLevel(zoom: number, x: number, y: number): DetailLevel {
  const shift = MAX_ZOOM - zoom;
  const isDetailed = DETAILED_REGIONS.some(
    ({ minX, maxX, minY, maxY }) =>
      x >= minX >> shift && x <= maxX >> shift && y >= minY >> shift && y <= maxY >> shift,
  );
  if (!isDetailed) return COARSE_DETAIL;
  return zoom === MAX_ZOOM ? FINE_DETAIL : MEDIUM_DETAIL;
}

function createLayerIndexes(inputs: Inputs, detail: DetailLevel): Record<string, TileIndex> {
  // geojson-vt does not simplify the tiles of its `maxZoom`.
  const options = {
    maxZoom: MAX_ZOOM + 1,
    extent: detail.extent,
    buffer: detail.extent / 128,
    tolerance: detail.tolerance,
  };
  return {
    water: inputs.createTileIndex(
      buildWaterFeatures(inputs, detail.minWaterAreaKm2, detail === FINE_DETAIL),
      options,
    ),
    borders: inputs.createTileIndex(buildBorderFeatures(inputs), options),
    towns: inputs.createTileIndex(buildTownFeatures(inputs, detail.minPopulation), options),
  };
}

function getTileLayers(indexes: Record<string, TileIndex>, zoom: number, x: number, y: number) {
  const layers: Record<string, TileLayer> = {};
  for (const [name, index] of Object.entries(indexes)) {
    const features = (index.getTile(zoom, x, y)?.features ?? []).flatMap((feature) => {
      const { minZoom = 0, ...tags } = feature.tags;
      return minZoom <= zoom ? [{ ...feature, tags }] : [];
    });
    if (features.length > 0) layers[name] = { features };
  }
  return layers;
}

function buildTiles(inputs: Inputs, detail: DetailLevel): ArchiveTile[] {
  const indexes = createLayerIndexes(inputs, detail);
  const tiles: ArchiveTile[] = [];
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom += 1) {
    for (let x = 0; x < 2 ** zoom; x += 1) {
      for (let y = 0; y < 2 ** zoom; y += 1) {
        if (getDetailLevel(zoom, x, y) !== detail) continue;
        const bytes = inputs.encodeTile(getTileLayers(indexes, zoom, x, y), {
          version: 2,
          extent: detail.extent,
        });
        tiles.push({ tileId: zxyToTileId(zoom, x, y), bytes });
      }
    }
  }
  return tiles;
}

const [inputDirectory] = process.argv.slice(2);
if (!inputDirectory) throw new Error('Usage: npx tsx scripts/basemap/build.ts INPUT_DIRECTORY');

const inputs = loadInputs(inputDirectory);
const tiles = [FINE_DETAIL, MEDIUM_DETAIL, COARSE_DETAIL].flatMap((detail) => buildTiles(inputs, detail));
const archive = encodeArchive(tiles, MAX_ZOOM, METADATA);
writeFileSync(OUTPUT_PATH, archive);
console.log(`Wrote ${tiles.length} tiles, ${archive.length} bytes, to ${OUTPUT_PATH}.`);
