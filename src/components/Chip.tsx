import { StyleSheet } from 'react-native';

import { type ColorName, getTint, radii, sizes, spacing, surface } from '@/theme';

import { AccentFill } from './AccentFill';
import { Dot } from './Dot';
import { Row } from './Flex';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that acts as a button. */
  isSelected?: boolean;
  /** Tints the selected chip. Without it, the selected chip takes the accent gradient. */
  color?: ColorName;
  dotColor?: ColorName;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, color, dotColor, icon }: ChipProps) {
  const hasAccentFill = isSelected && !color;
  const contentColor = isSelected ? (color ?? 'onAccent') : 'textPrimary';

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={handlePress}
      style={styles.target}
    >
      <Row
        style={[
          styles.chip,
          hasAccentFill ? styles.borderless : surface,
          isSelected && color && getTint(color),
        ]}
      >
        {hasAccentFill && <AccentFill borderRadius={radii.pill} />}
        {dotColor && <Dot color={dotColor} />}
        {icon && <Icon name={icon} color={contentColor} size={14} />}
        <Text variant="captionStrong" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 240,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  borderless: { paddingHorizontal: spacing.md + surface.borderWidth },
  label: { flexShrink: 1 },
});
