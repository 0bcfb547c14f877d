import type { Feature } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';

import { framePoints, TOWN_ZOOM } from '@/lib/map/camera';
import { type Cluster, clusterPins, findSplitZoom } from '@/lib/map/clusters';
import type { Pin } from '@/lib/map/pins';
import { colors } from '@/theme';

import { ClusterButton } from './ClusterButton';
import { applyFraming } from './create-map';
import { MARKER_SOURCE_ID } from './map-style';
import { MapMarker } from './MapMarker';
import { PinButton } from './PinButton';
import { MAX_FAN_PIN_COUNT, PinFan } from './PinFan';
import { useMapEvent } from './use-map-event';
import { isInViewport, useViewport } from './use-viewport';

interface PinLayerProps {
  map: MapLibreMap;
  pins: Pin[];
  onOpenVenues: (venueIds: string[]) => void;
}

function buildMarkerFeature({ latitude, longitude, pins }: Cluster): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [longitude, latitude] },
    properties: { name: pins.length === 1 ? pins[0].name : '', color: colors[pins[0].status] },
  };
}

/** Clusters `pins`, and hands the result to the style, which labels it and keeps town names clear of it. */
function useClusters(map: MapLibreMap, pins: Pin[], zoom: number): Cluster[] {
  const clusters = clusterPins(pins, zoom);
  useEffect(() => {
    const features = clusters.map(buildMarkerFeature);
    map.getSource<GeoJSONSource>(MARKER_SOURCE_ID)?.setData({ type: 'FeatureCollection', features });
  }, [map, clusters]);
  return clusters;
}

/** Markers are DOM buttons, so that screen readers reach them. Only those near the viewport are mounted. */
export function PinLayer({ map, pins, onOpenVenues }: PinLayerProps) {
  const viewport = useViewport(map);
  const clusters = useClusters(map, pins, viewport.zoom);
  const [fannedClusterId, setFannedClusterId] = useState<string | null>(null);

  const closeFan = () => setFannedClusterId(null);
  useMapEvent(map, 'zoomstart', closeFan);
  useMapEvent(map, 'click', ({ originalEvent }) => originalEvent.target === map.getCanvas() && closeFan());

  function openCluster(cluster: Cluster) {
    const splitZoom = findSplitZoom(cluster);
    if (splitZoom !== null) {
      applyFraming(map, framePoints(cluster.pins, Math.max(splitZoom + 1, TOWN_ZOOM)));
    } else if (cluster.pins.length > MAX_FAN_PIN_COUNT) {
      onOpenVenues(cluster.pins.map((pin) => pin.id));
    } else {
      map.panTo([cluster.longitude, cluster.latitude]);
      setFannedClusterId(cluster.id);
    }
  }

  function renderCluster(cluster: Cluster) {
    const openPin = (pin: Pin) => onOpenVenues([pin.id]);
    if (cluster.pins.length === 1) return <PinButton pin={cluster.pins[0]} onPress={openPin} />;
    if (cluster.id === fannedClusterId && cluster.pins.length <= MAX_FAN_PIN_COUNT) {
      return <PinFan pins={cluster.pins} onPressPin={openPin} onClose={closeFan} />;
    }
    return <ClusterButton pins={cluster.pins} onPress={() => openCluster(cluster)} />;
  }

  return clusters
    .filter((cluster) => isInViewport(cluster, viewport))
    .map((cluster) => (
      <MapMarker key={cluster.id} map={map} latitude={cluster.latitude} longitude={cluster.longitude}>
        {renderCluster(cluster)}
      </MapMarker>
    ));
}
