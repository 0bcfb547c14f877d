import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '@/theme';

interface DotProps {
  color: ColorName;
}

export function Dot({ color }: DotProps) {
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
