import { StyleSheet } from 'react-native';

import { type ColorName, radii, spacing, surface } from '@/theme';

import { AccentFill } from './AccentFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  label: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
  isPrimary?: boolean;
}

/** Up to four share a `Row` with `align="stretch"`. */
export function ActionTile({ label, icon, color, onPress, isPrimary }: ActionTileProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, !isPrimary && surface]}>
      {isPrimary && <AccentFill borderRadius={radii.button} />}
      <Icon name={icon} color={isPrimary ? 'onAccent' : color} size={22} />
      <Text variant="badge" color={isPrimary ? 'onAccent' : 'textPrimary'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: spacing.md + 2,
    borderRadius: radii.button,
  },
  label: { textAlign: 'center' },
});
