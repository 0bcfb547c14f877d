import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme';

import { Row } from './Flex';
import { Text } from './Text';

interface AmountLineProps {
  label: string;
  /** Already formatted. */
  amount: string;
  color?: ColorName;
}

/** One line of the breakdown under a `Figure`. */
export function AmountLine({ label, amount, color }: AmountLineProps) {
  return (
    <Row gap="md" accessible role="group" aria-label={`${label} ${amount}`}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
