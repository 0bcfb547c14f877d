import { StyleSheet } from 'react-native';

import { type ColorName, sizes } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorName;
}

export function TextButton({ label, onPress, accessibilityLabel, color = 'accent' }: TextButtonProps) {
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={onPress} style={styles.button}>
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
