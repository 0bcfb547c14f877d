import { StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing } from '@/theme';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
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
    <Column isFlexible>
      <SplitRow
        end={
          <Text variant="bodyStrong" color={color}>
            {amount}
          </Text>
        }
      >
        <Text color="textSecondary">{label}</Text>
      </SplitRow>
    </Column>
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
  pressable: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
});
