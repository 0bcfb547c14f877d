import { StyleSheet } from 'react-native';

import { type ColorName, getTint, radii } from '@/theme';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps) {
  return (
    <Row gap="xs" style={[styles.badge, getTint(color)]}>
      {icon && <Icon name={icon} color={color} size={12} />}
      <Text variant="badge" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 24, maxWidth: '100%', paddingHorizontal: 10, borderWidth: 1, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
