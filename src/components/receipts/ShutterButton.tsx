import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { AccentFill } from '../AccentFill';
import { Touchable } from '../Touchable';

const DIAMETER = 76;

interface ShutterButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, onPress }: ShutterButtonProps) {
  return (
    <Touchable aria-label="Take photo" disabled={isBusy} onPress={onPress} style={styles.ring}>
      <View style={styles.center}>
        <AccentFill borderRadius={radii.pill} />
        {isBusy && <ActivityIndicator aria-hidden color={colors.onAccent} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.textPrimary,
  },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
