import { joinParts } from '@/lib/text';
import type { ColorName } from '@/theme';

import { Column } from './Flex';
import { Text } from './Text';

/** Longer values take the next smaller size, to fit half of a 320-point screen. */
const MAX_FULL_SIZE_LENGTH = 9;

interface StatProps {
  label: string;
  value: string;
  caption?: string;
  color?: ColorName;
}

export function Stat({ label, value, caption, color }: StatProps) {
  return (
    <Column accessible role="group" aria-label={joinParts([label, value, caption], ' ')}>
      <Text variant="label">{label}</Text>
      <Text variant={value.length > MAX_FULL_SIZE_LENGTH ? 'bodyStrong' : 'heading'} color={color}>
        {value}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Column>
  );
}
