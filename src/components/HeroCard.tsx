import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, gradients, radii, shadows, spacing } from '@/theme';

interface HeroCardProps {
  children: ReactNode;
}

/** Text on it takes the `textPrimary` or `onHero` color. */
export function HeroCard({ children }: HeroCardProps) {
  return (
    <View style={styles.card}>
      <LinearGradient
        colors={gradients.hero}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.fill}
      />
      <View style={[styles.fill, styles.border]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.md, boxShadow: shadows.hero },
  fill: { position: 'absolute', inset: 0, borderRadius: radii.card, pointerEvents: 'none' },
  border: { borderWidth: 1, borderColor: getTint('accent').borderColor },
});
