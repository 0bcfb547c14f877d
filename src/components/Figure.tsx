import { useFormatter } from '@/state/settings';

import { Column } from './Flex';
import { GradientText } from './GradientText';
import { Text } from './Text';

/** Longer amounts take the next smaller size, to fit a 320-point screen. */
const MAX_FULL_SIZE_LENGTH = 10;

interface FigureProps {
  label: string;
  amountCents: number;
}

/** A screen's one large amount. */
export function Figure({ label, amountCents }: FigureProps) {
  const amount = useFormatter().formatAmount(amountCents);
  return (
    <Column accessible role="group" aria-label={`${label} ${amount}`}>
      <Text variant="label">{label}</Text>
      <GradientText variant={amount.length > MAX_FULL_SIZE_LENGTH ? 'title' : 'figure'}>
        {amount}
      </GradientText>
    </Column>
  );
}
