import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { gradients } from '@/theme';

interface AccentFillProps {
  borderRadius?: number;
}

/** Paints its parent with the accent gradient. Text on it takes the `onAccent` color. */
export function AccentFill({ borderRadius }: AccentFillProps) {
  return (
    <LinearGradient
      colors={gradients.accent}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 1, y: 0.7 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
