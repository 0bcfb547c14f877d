import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, getTint } from '@/theme';

const SWEEP_DURATION_MS = 900;

interface ScanLineProps {
  /** The height of the parent. */
  distance: number;
}

/** Sweeps over its parent. Reanimated skips the movement under Reduce Motion. */
export function ScanLine({ distance }: ScanLineProps) {
  const offset = useSharedValue(-distance);
  useEffect(() => offset.set(withRepeat(withTiming(0, { duration: SWEEP_DURATION_MS }), -1, true)), [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.line, animatedStyle]} />;
}

const styles = StyleSheet.create({
  line: { ...getTint('accent'), borderBottomWidth: 2, borderBottomColor: colors.accent },
});
