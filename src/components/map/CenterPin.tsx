import { StyleSheet, View } from 'react-native';

import type { VenueStatus } from '@/lib/venue';
import { radii } from '@/theme';
import { mapColors, markerShadow } from '@/theme/map';

import { PinGlyph } from './PinGlyph';

const TIP_SIZE = 8;

interface CenterPinProps {
  status: VenueStatus;
}

/** A pin whose tip marks the center of the map beneath it. */
export function CenterPin({ status }: CenterPinProps) {
  return (
    <View style={styles.upperHalf}>
      <PinGlyph status={status} size={40} />
      <View style={styles.stem} />
      <View style={styles.tip} />
    </View>
  );
}

const styles = StyleSheet.create({
  upperHalf: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  stem: { width: 2, height: 16, backgroundColor: mapColors.pinBorder },
  tip: {
    width: TIP_SIZE,
    height: TIP_SIZE,
    marginBottom: -TIP_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: mapColors.pinBorder,
    boxShadow: markerShadow,
  },
});
