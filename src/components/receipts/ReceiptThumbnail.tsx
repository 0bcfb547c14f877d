import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '@/state/settings';
import { colors, radii } from '@/theme';

import { AccentFill } from '../AccentFill';
import { Icon, type IconName } from '../Icon';
import { ScanLine } from './ScanLine';

const WIDTH = 56;
const HEIGHT = 72;
const PRIVACY_BLUR_RADIUS = 12;

interface ReceiptThumbnailProps {
  uri?: string | null;
  /** Displayed until there is a photo. */
  icon: IconName;
  isPrimary?: boolean;
  isScanning?: boolean;
}

export function ReceiptThumbnail({ uri, icon, isPrimary, isScanning }: ReceiptThumbnailProps) {
  const isPrivacyModeOn = useSetting('isPrivacyModeOn');
  return (
    <View aria-hidden style={styles.frame}>
      {isPrimary && <AccentFill borderRadius={radii.input} />}
      <Icon name={icon} color={isPrimary ? 'onAccent' : 'textSecondary'} size={24} />
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          blurRadius={isPrivacyModeOn ? PRIVACY_BLUR_RADIUS : 0}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isScanning && <ScanLine distance={HEIGHT} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.cardBackground,
  },
});
