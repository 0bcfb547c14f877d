import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  /** An amount or a setting's value, at the end of the row. */
  value?: string;
  valueColor?: ColorName;
  /** Replaces the chevron. It lies outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  /** The default is true for a pressable row with neither `value` nor `trailing`. */
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    subtitle,
    subtitleColor,
    icon,
    iconColor = 'accent',
    leading,
    value,
    valueColor,
    trailing,
    onPress,
    hasChevron = onPress && !trailing && !value,
  } = props;
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor} numberOfLines={4}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text variant="cardTitle" color={valueColor}>
          {value}
        </Text>
      ) : null}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" size={18} />}
    </>
  );

  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: spacing.sm,
  },
});
