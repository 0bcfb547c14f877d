import type { MapEventType, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

export function useMapEvent<Name extends keyof MapEventType>(
  map: MapLibreMap | null,
  eventName: Name,
  listener: (event: MapEventType[Name]) => void,
) {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => map?.on(eventName, (event) => handleEvent(event)).unsubscribe, [map, eventName]);
}
