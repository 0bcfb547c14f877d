import { StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing } from '@/theme';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AmountLineProps {
  label: string;
  /** Already formatted. */
  amount: string;
  color?: ColorName;
  /** Opens the records behind the amount. */
  onPress?: () => void;
}

/** One line of the breakdown under a `Figure`. */
export function AmountLine({ label, amount, color, onPress }: AmountLineProps) {
  const content = (
    <>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {amount}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <Row accessible role="group" aria-label={`${label} ${amount}`}>
        {content}
      </Row>
    );
  }
  return (
    <Touchable aria-label={`${label} ${amount}`} onPress={onPress} style={styles.pressable}>
      {content}
      <Icon name="chevron-right" color="textSecondary" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, paddingRight: spacing.md },
  pressable: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
});
