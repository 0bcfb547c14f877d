import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Card } from '../Card';
import { Column } from '../Flex';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ReceiptCardCopy {
  title: string;
  titleColor?: ColorName;
  message?: string;
}

interface ReceiptCardProps extends ReceiptCardCopy {
  leading: ReactNode;
  /** A control of its own, outside the pressable area. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** The layout that every state of the receipt field shares, so that the form below it does not jump. */
export function ReceiptCard({ title, titleColor, message, leading, trailing, onPress }: ReceiptCardProps) {
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </Column>
    </>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
