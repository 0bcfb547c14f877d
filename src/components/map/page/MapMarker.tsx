import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { Coordinates } from '@/lib/coordinates';

interface MapMarkerProps extends Coordinates {
  map: MapLibreMap;
  children: ReactNode;
}

/** Keeps `children` centered on a point of the map. */
export function MapMarker({ map, latitude, longitude, children }: MapMarkerProps) {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new Marker({ element, subpixelPositioning: true })
      .setLngLat([longitude, latitude])
      .addTo(map);
    // MapLibre labels the element as a button, which would hide the buttons inside it from screen readers.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void marker.remove();
  }, [map, element, latitude, longitude]);
  return createPortal(children, element);
}
