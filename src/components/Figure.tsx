import { StyleSheet } from 'react-native';

import { useFormatter } from '@/state/settings';
import type { TextVariant } from '@/theme';

import { Column } from './Flex';
import { GradientText } from './GradientText';
import { Text } from './Text';

/** Longer amounts take a smaller size, to fit a 320-point screen. */
function getVariant(amount: string): TextVariant {
  if (amount.length <= 9) return 'figure';
  if (amount.length <= 10) return 'title';
  return amount.length <= 13 ? 'subtitle' : 'heading';
}

interface FigureProps {
  label: string;
  amountCents: number;
}

/** A screen's one large amount. */
export function Figure({ label, amountCents }: FigureProps) {
  const amount = useFormatter().formatAmount(amountCents);
  return (
    <Column accessible role="group" aria-label={`${label} ${amount}`} style={styles.figure}>
      <Text variant="label">{label}</Text>
      <GradientText variant={getVariant(amount)}>{amount}</GradientText>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
});
