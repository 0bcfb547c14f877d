import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors, radii, spacing } from '@/theme';

/** Most queries finish within this delay, so the skeleton does not flash. */
const APPEARANCE_DELAY_MS = 200;

export function LoadingState() {
  return (
    <Animated.View
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.container}
    >
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={[styles.skeleton, { opacity }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  skeleton: { height: 76, borderRadius: radii.card, backgroundColor: colors.cardBackground },
});
