import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...viewProps }: FlexProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...flexProps
}: FlexProps & { isWrapping?: boolean }) {
  return <Column align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...flexProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
});
