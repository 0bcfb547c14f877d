import { StyleSheet } from 'react-native';

import { radii, sizes, surface } from '@/theme';

import { AccentFill } from './AccentFill';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
  isDisabled?: boolean;
}

const ICON_COLORS = { primary: 'onAccent', secondary: 'textPrimary', plain: 'textSecondary' } as const;

export function IconButton({ icon, label, onPress, variant = 'secondary', isDisabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, variant === 'secondary' && surface]}
    >
      {variant === 'primary' && <AccentFill borderRadius={radii.pill} />}
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
