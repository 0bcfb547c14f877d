import type { Map as MapLibreMap } from 'maplibre-gl';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { NEIGHBORHOOD_ZOOM } from '@/lib/map/camera';
import { sizes, spacing } from '@/theme';

import { useMapEvent } from './use-map-event';
import { Text } from '../../Text';

interface StreetNoticeProps {
  map: MapLibreMap;
}

function areStreetsMissing(map: MapLibreMap): boolean {
  if (Math.round(map.getZoom()) < NEIGHBORHOOD_ZOOM) return false;
  return map.querySourceFeatures('streets', { sourceLayer: 'edges' }).length === 0;
}

/** Explains a close view that is bare, because the phone is offline or the server has no roads there. */
export function StreetNotice({ map }: StreetNoticeProps) {
  const [isVisible, setIsVisible] = useState(false);
  useMapEvent(map, 'idle', () => setIsVisible(areStreetsMissing(map)));
  if (!isVisible) return null;
  return (
    <Text variant="badge" color="textSecondary" style={styles.notice}>
      Streets aren’t available here right now
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: sizes.touchTarget + spacing.lg,
    width: '100%',
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
