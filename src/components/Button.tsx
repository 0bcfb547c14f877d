import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors, getTint, radii, sizes, spacing, surface } from '@/theme';

import { AccentFill } from './AccentFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'onHero';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  destructive: 'expense',
  onHero: 'onAccent',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** For a label that is ambiguous without the row around it. */
  accessibilityLabel?: string;
  /** A pill, for use inside a row or card. */
  isCompact?: boolean;
  /** Grows to fill a row. */
  isFlexible?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isFlexible, isBusy, isDisabled } = props;
  const color = LABEL_COLORS[variant];
  const borderRadius = isCompact ? radii.pill : radii.button;
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        { borderRadius },
        isCompact && styles.compact,
        isFlexible && styles.flexible,
      ]}
    >
      {variant === 'primary' && <AccentFill borderRadius={borderRadius} />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={isCompact ? 15 : 18} />}
      <Text variant={isCompact ? 'captionStrong' : 'button'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  compact: { minHeight: sizes.touchTarget },
  flexible: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: {},
  secondary: surface,
  destructive: { ...getTint('expense'), borderWidth: 1 },
  onHero: { backgroundColor: colors.heroButtonBackground },
});
