import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, surface } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Shares a row equally with its siblings. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isFlexible, style }: CardProps) {
  const cardStyle = [styles.card, isFlexible && styles.flexible, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...surface, borderRadius: radii.card, padding: spacing.lg, gap: spacing.xs },
  flexible: { flex: 1 },
});
