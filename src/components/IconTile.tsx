import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  size?: number;
}

export function IconTile({ icon, color, size = 36 }: IconTileProps) {
  return (
    <View style={[styles.tile, getTint(color), { width: size, height: size, borderRadius: size / 3 }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.47)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
