import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import { colors, fontFamilies } from '@/theme';
import { mapColors, mapFontSizes } from '@/theme/map';

export const MARKER_SOURCE_ID = 'markers';
/** A transparent image that reserves a marker's area, so that labels keep clear of it. */
export const MARKER_IMAGE_ID = 'marker-area';

/** The base-10 logarithm of a town's population. */
const MAGNITUDE: ExpressionSpecification = ['get', 'magnitude'];
const POPULATION_ROOT: ExpressionSpecification = ['^', 10, ['/', MAGNITUDE, 2]];

/** `stops` alternates zoom levels and values. */
function interpolateByZoom(
  base: number,
  ...stops: (number | ExpressionSpecification)[]
): ExpressionSpecification {
  return ['interpolate', ['exponential', base], ['zoom'], ...stops];
}

function buildBorderLayer(kind: string, color: string, width: number): LineLayerSpecification {
  return {
    id: `${kind}-borders`,
    type: 'line',
    source: 'basemap',
    'source-layer': 'borders',
    filter: ['==', ['get', 'kind'], kind],
    // The lines are too coarse to lie between streets.
    paint: { 'line-color': color, 'line-width': width, 'line-opacity': interpolateByZoom(1, 8, 1, 10, 0) },
  };
}

function buildStreetLayer(
  id: string,
  roadClasses: number[],
  color: string,
  width: number,
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: 'streets',
    'source-layer': 'edges',
    filter: ['in', ['get', 'road_class'], ['literal', roadClasses]],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom(1.6, 7, width / 4, 14, width, 17, width * 4),
    },
  };
}

/** The name of a town of at least `minMagnitude` moves aside when its position is taken. Others are hidden. */
function chooseAnchors(minMagnitude: number): ExpressionSpecification {
  const centered = ['center', [0, 0]];
  const displaced = ['top', [0, 2.1], 'bottom', [0, -2.1], 'left', [2.1, 0], 'right', [-2.1, 0]];
  return [
    'case',
    ['>=', MAGNITUDE, minMagnitude],
    ['literal', [...centered, ...displaced]],
    ['literal', centered],
  ];
}

const LABEL_HALO = { 'text-halo-color': mapColors.land, 'text-halo-width': 1.4 };

/** From the bottom up. Where labels collide, the higher layer wins. */
const LAYERS: LayerSpecification[] = [
  { id: 'land', type: 'background', paint: { 'background-color': mapColors.land } },
  {
    id: 'town-glow',
    type: 'circle',
    source: 'basemap',
    'source-layer': 'towns',
    maxzoom: 14,
    filter: ['>=', MAGNITUDE, 3.5],
    paint: {
      'circle-color': mapColors.townGlow,
      'circle-blur': 1,
      'circle-opacity': interpolateByZoom(1, 8, 0.3, 11, 0.2, 14, 0),
      'circle-radius': interpolateByZoom(2, 2, ['*', POPULATION_ROOT, 0.007], 11, [
        '*',
        POPULATION_ROOT,
        0.6,
      ]),
    },
  },
  buildBorderLayer('county', mapColors.countyBorder, 0.8),
  {
    id: 'water',
    type: 'fill',
    source: 'basemap',
    'source-layer': 'water',
    // Shores are accurate to a few hundred meters, so they fade where single streets show.
    paint: { 'fill-color': mapColors.water, 'fill-opacity': interpolateByZoom(1, 13, 1, 15, 0.35) },
  },
  {
    id: 'coasts',
    type: 'line',
    source: 'basemap',
    'source-layer': 'water',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': mapColors.coast, 'line-width': interpolateByZoom(1, 3, 0.4, 10, 1, 13, 0) },
  },
  buildBorderLayer('state', mapColors.stateBorder, 1),
  buildBorderLayer('country', mapColors.countryBorder, 1.2),
  { ...buildStreetLayer('paths', [7], mapColors.path, 0.6), minzoom: 15 },
  buildStreetLayer('streets', [5, 6], mapColors.street, 1.6),
  buildStreetLayer('main-roads', [2, 3, 4], mapColors.mainRoad, 2.6),
  buildStreetLayer('highways', [0, 1], mapColors.highway, 3.4),
  {
    id: 'town-names',
    type: 'symbol',
    source: 'basemap',
    'source-layer': 'towns',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fontFamilies.medium],
      'text-size': ['interpolate', ['linear'], MAGNITUDE, 4, mapFontSizes.town, 6, mapFontSizes.city],
      'text-letter-spacing': 0.02,
      'text-padding': 7,
      'text-variable-anchor-offset': [
        'step',
        ['zoom'],
        chooseAnchors(6),
        5,
        chooseAnchors(5.1),
        7,
        chooseAnchors(4.6),
        9,
        chooseAnchors(0),
      ],
      'symbol-sort-key': ['-', MAGNITUDE],
    },
    paint: { 'text-color': ['step', MAGNITUDE, mapColors.townLabel, 5, mapColors.cityLabel], ...LABEL_HALO },
  },
  {
    id: 'venue-names',
    type: 'symbol',
    source: MARKER_SOURCE_ID,
    minzoom: 7,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fontFamilies.semibold],
      'text-size': mapFontSizes.venue,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 1.85,
      'text-padding': 0,
      'text-justify': 'auto',
    },
    paint: { 'text-color': ['get', 'color'], ...LABEL_HALO, 'text-halo-color': colors.screenBackground },
  },
  {
    id: 'marker-areas',
    type: 'symbol',
    source: MARKER_SOURCE_ID,
    layout: {
      'icon-image': MARKER_IMAGE_ID,
      'icon-allow-overlap': true,
      'icon-size': 0.8,
      'icon-padding': 0,
    },
  },
];

/** It names no `glyphs`, so MapLibre draws the labels with the page's own fonts. */
export const MAP_STYLE: StyleSpecification = {
  version: 8,
  sources: {
    basemap: { type: 'vector', tiles: ['basemap://{z}/{x}/{y}'], maxzoom: 7 },
    streets: { type: 'vector', tiles: ['streets://{z}/{x}/{y}'], minzoom: 7, maxzoom: 14 },
    [MARKER_SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
  },
  layers: LAYERS,
};
