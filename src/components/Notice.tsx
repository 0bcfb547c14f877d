import { StyleSheet } from 'react-native';

import { type ColorName, getTint, spacing } from '@/theme';

import { Card } from './Card';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  title: string;
  message?: string;
  icon?: IconName;
  color?: ColorName;
  onPress?: () => void;
}

/** A tinted card for a warning or a status. */
export function Notice({ title, message, icon = 'alert-circle', color = 'date', onPress }: NoticeProps) {
  return (
    <Card onPress={onPress} style={[styles.notice, getTint(color)]}>
      <Icon name={icon} color={color} size={18} />
      <Column isFlexible>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </Column>
      {onPress && <Icon name="chevron-right" color="textSecondary" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
