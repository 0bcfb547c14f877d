import type { Map as MapLibreMap } from 'maplibre-gl';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { mapOverlay } from '@/theme/map';

import { Column } from '../../Flex';
import { IconButton } from '../../IconButton';

interface MapControlsProps {
  map: MapLibreMap;
  onFitVenues?: () => void;
}

export function MapControls({ map, onFitVenues }: MapControlsProps) {
  return (
    <Column gap="sm" style={styles.controls}>
      {onFitVenues && (
        <View style={mapOverlay}>
          <IconButton icon="maximize" label="Fit to venues" variant="plain" onPress={onFitVenues} />
        </View>
      )}
      <View style={mapOverlay}>
        <IconButton icon="plus" label="Zoom in" variant="plain" onPress={() => map.zoomIn()} />
        <IconButton icon="minus" label="Zoom out" variant="plain" onPress={() => map.zoomOut()} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.md, bottom: spacing.xl },
});
