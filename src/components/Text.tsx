import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors, MAX_FONT_SCALE, textStyles, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Captions and labels default to the secondary color. */
export function Text({ variant = 'body', color, style, ...textProps }: TextProps) {
  const defaultColor = variant === 'caption' || variant === 'label' ? 'textSecondary' : 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color ?? defaultColor] }, style]}
      {...textProps}
    />
  );
}
