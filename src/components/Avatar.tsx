import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/lib/text';
import { getTint, radii } from '@/theme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
}

export function Avatar({ name }: AvatarProps) {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="captionStrong" color="person" allowFontScaling={false} numberOfLines={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    ...getTint('person'),
    width: 36,
    height: 36,
    borderWidth: 1,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
