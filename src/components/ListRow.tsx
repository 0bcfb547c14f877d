import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The narrowest that the icon and text get, at the default text size, before `trailing` moves below them. */
const MIN_CONTENT_WIDTH = 140;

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
  const { fontScale } = useWindowDimensions();
  const contentStyle = [styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }];
  const valueText = value ? (
    <Text variant="cardTitle" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <Column isFlexible>
        <SplitRow end={valueText}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor} numberOfLines={4}>
              {subtitle}
            </Text>
          ) : null}
        </SplitRow>
      </Column>
      {hasChevron && <Icon name="chevron-right" color="textSecondary" size={18} />}
    </>
  );

  return (
    <Row isWrapping justify="flex-end" style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
  trailing: { paddingVertical: spacing.xs },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: spacing.sm,
  },
});
