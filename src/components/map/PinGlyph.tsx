import { StyleSheet, View } from 'react-native';

import type { VenueStatus } from '@/lib/venue';
import { colors, radii } from '@/theme';
import { mapColors, markerShadow } from '@/theme/map';

import { Icon, type IconName } from '../Icon';

export const STATUS_ICONS: Record<VenueStatus, IconName> = {
  potential: 'star',
  contacted: 'mail',
  booked: 'calendar',
  completed: 'check',
};

interface PinGlyphProps {
  status: VenueStatus;
  /** Draws a dashed ring in place of the solid border. */
  isApproximate?: boolean;
  size?: number;
}

/** A venue's pin. Its icon tells the status without the color. */
export function PinGlyph({ status, isApproximate, size = 28 }: PinGlyphProps) {
  const color = colors[status];
  return (
    <View
      style={[
        styles.pin,
        !isApproximate && styles.border,
        { width: size, height: size, backgroundColor: color },
      ]}
    >
      {isApproximate && <View style={[styles.dashedRing, { borderColor: color }]} />}
      <Icon name={STATUS_ICONS[status]} color="onAccent" size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, boxShadow: markerShadow },
  border: { borderWidth: 2, borderColor: mapColors.pinBorder },
  dashedRing: {
    position: 'absolute',
    inset: -5,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
});
