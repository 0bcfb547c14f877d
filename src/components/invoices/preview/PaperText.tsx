import type { TextVariant } from '@/theme';
import { paperColors } from '@/theme/paper';

import { Text } from '../../Text';

interface PaperTextProps {
  variant?: TextVariant;
  children: string | undefined;
}

/** Dark text for the white preview. Empty text takes no space. */
export function PaperText({ variant = 'caption', children }: PaperTextProps) {
  if (!children) return null;
  const isSecondary = variant === 'caption' || variant === 'label';
  return (
    <Text variant={variant} style={{ color: isSecondary ? paperColors.secondaryText : paperColors.text }}>
      {children}
    </Text>
  );
}
