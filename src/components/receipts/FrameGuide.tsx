import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

const CORNER_SIZE = 40;
const INSET = spacing.screen;

const CORNER_POSITIONS: ViewStyle[] = [
  { top: INSET, left: INSET },
  { top: INSET, right: INSET, transform: [{ rotate: '90deg' }] },
  { bottom: INSET, right: INSET, transform: [{ rotate: '180deg' }] },
  { bottom: INSET, left: INSET, transform: [{ rotate: '270deg' }] },
];

/** Four corner marks over the viewfinder. */
export function FrameGuide() {
  return CORNER_POSITIONS.map((position, index) => <View key={index} style={[styles.corner, position]} />);
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radii.input,
    borderColor: colors.accent,
  },
});
