import type { Map as MapLibreMap } from 'maplibre-gl';
import { useState } from 'react';
import { shallow as isShallowEqual } from 'zustand/vanilla/shallow';

import type { Coordinates } from '@/lib/coordinates';
import { projectToPixels } from '@/lib/map/clusters';

import { useMapEvent } from './use-map-event';

const ZOOM_STEP = 0.75;
const PAN_STEP_PIXELS = 64;

/** The edges are in world pixels at `zoom`. */
interface Viewport {
  zoom: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function roundDown(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

function readViewport(map: MapLibreMap, zoom: number): Viewport {
  const bounds = map.getBounds();
  const topLeft = projectToPixels({ latitude: bounds.getNorth(), longitude: bounds.getWest() }, zoom);
  const bottomRight = projectToPixels({ latitude: bounds.getSouth(), longitude: bounds.getEast() }, zoom);
  return {
    zoom,
    left: roundDown(topLeft.x, PAN_STEP_PIXELS) - PAN_STEP_PIXELS,
    top: roundDown(topLeft.y, PAN_STEP_PIXELS) - PAN_STEP_PIXELS,
    right: roundDown(bottomRight.x, PAN_STEP_PIXELS) + 2 * PAN_STEP_PIXELS,
    bottom: roundDown(bottomRight.y, PAN_STEP_PIXELS) + 2 * PAN_STEP_PIXELS,
  };
}

/** The visible area with a margin. During a gesture it changes in steps, so that few frames render. */
export function useViewport(map: MapLibreMap): Viewport {
  const [viewport, setViewport] = useState(() => readViewport(map, map.getZoom()));

  function updateViewport(minZoomChange: number) {
    const hasZoomed = Math.abs(map.getZoom() - viewport.zoom) >= minZoomChange;
    const nextViewport = readViewport(map, hasZoomed ? map.getZoom() : viewport.zoom);
    setViewport((current) => (isShallowEqual(current, nextViewport) ? current : nextViewport));
  }
  useMapEvent(map, 'move', () => updateViewport(ZOOM_STEP));
  useMapEvent(map, 'moveend', () => updateViewport(0));
  return viewport;
}

export function isInViewport(point: Coordinates, { zoom, left, top, right, bottom }: Viewport): boolean {
  const { x, y } = projectToPixels(point, zoom);
  return x >= left && x <= right && y >= top && y <= bottom;
}
