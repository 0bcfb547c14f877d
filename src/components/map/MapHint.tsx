import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { mapOverlay } from '@/theme/map';

import { Text } from '../Text';

interface MapHintProps {
  text: string;
}

export function MapHint({ text }: MapHintProps) {
  return (
    <View style={styles.hint}>
      <Text variant="captionStrong">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    ...mapOverlay,
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
});
