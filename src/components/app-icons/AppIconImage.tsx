import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { AppIconId } from '@/lib/app-icons';
import { colors } from '@/theme';

import { APP_ICON_PREVIEWS } from './app-icon-previews';

/** The corner radius of an iOS icon, as a share of its size. */
export const ICON_RADIUS_RATIO = 0.225;

interface AppIconImageProps {
  iconId: AppIconId;
  size: number;
}

/** Decorative: the text beside it names the icon. */
export function AppIconImage({ iconId, size }: AppIconImageProps) {
  return (
    <Image
      source={APP_ICON_PREVIEWS[iconId]}
      accessibilityLabel=""
      style={[styles.image, { width: size, height: size, borderRadius: size * ICON_RADIUS_RATIO }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.borderDefault },
});
