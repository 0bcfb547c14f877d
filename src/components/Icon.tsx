import Feather from '@expo/vector-icons/Feather';

import { type ColorName, colors } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

export const iconFontAsset = Feather.font;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or row around it carries the label. */
export function Icon({ name, color = 'textPrimary', size = 20 }: IconProps) {
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
