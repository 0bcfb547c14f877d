'use dom';

import 'maplibre-gl/dist/maplibre-gl.css';
import './map-page.css';

import type { DOMProps } from 'expo/dom';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Camera, Framing } from '@/lib/map/camera';
import type { Pin } from '@/lib/map/pins';

import { applyFraming, createMap, type TileLoaders } from './create-map';
import { MapControls } from './MapControls';
import { PinLayer } from './PinLayer';
import { StreetNotice } from './StreetNotice';
import { useMapEvent } from './use-map-event';

export interface MapPageProps extends TileLoaders {
  pins: Pin[];
  framing: Framing;
  onLoad: () => void;
  onFailure: () => void;
  /** Receives one venue, or all of those at a point that has too many to fan out. */
  onOpenVenues?: (venueIds: string[]) => void;
  /** Makes the map a picker: it reports its center, and a tap moves the center there. */
  onCameraChange?: (camera: Camera) => void;
  dom?: DOMProps;
}

function readCamera(map: MapLibreMap, isMoving: boolean): Camera {
  const { lat, lng } = map.getCenter();
  return { center: { latitude: lat, longitude: lng }, zoom: map.getZoom(), isMoving };
}

/** The web page inside the map's WebView. Everything in this directory runs there. */
export default function MapPage(props: MapPageProps) {
  const { pins, framing, onOpenVenues, onCameraChange } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const loadMap = useEffectEvent(async (container: HTMLElement) => {
    const loadedMap = await createMap(container, props, framing).catch(console.warn);
    if (!loadedMap) return void props.onFailure();
    setMap(loadedMap);
    props.onLoad();
    return loadedMap;
  });
  useEffect(() => {
    const loading = containerRef.current && loadMap(containerRef.current);
    return () => void loading?.then((loadedMap) => loadedMap?.remove());
  }, []);

  useMapEvent(map, 'movestart', ({ target }) => onCameraChange?.(readCamera(target, true)));
  useMapEvent(map, 'moveend', ({ target }) => onCameraChange?.(readCamera(target, false)));
  useMapEvent(map, 'click', ({ target, lngLat }) => onCameraChange && target.panTo(lngLat));

  // The bridge copies the props on every render, so the framing is compared by value.
  const framingJson = JSON.stringify(framing);
  useEffect(() => {
    if (map) applyFraming(map, JSON.parse(framingJson));
  }, [map, framingJson]);

  return (
    <div className="map-page">
      <div ref={containerRef} className="map-container" />
      {map && <StreetNotice map={map} />}
      {map && onOpenVenues && <PinLayer map={map} pins={pins} onOpenVenues={onOpenVenues} />}
      {map && (pins.length > 0 || onCameraChange) && (
        <MapControls map={map} onFitVenues={pins.length > 0 ? () => applyFraming(map, framing) : undefined} />
      )}
    </div>
  );
}
