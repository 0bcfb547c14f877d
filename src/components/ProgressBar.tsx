import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/theme';

import { AccentFill } from './AccentFill';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
  /** The default is the accent gradient. */
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color }: ProgressBarProps) {
  const percent = Math.round(100 * Math.min(fraction, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color && colors[color] }]}>
        {!color && <AccentFill borderRadius={radii.pill} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.trackBackground,
  },
  fill: { borderRadius: radii.pill },
});
