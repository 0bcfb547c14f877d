import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Card } from '../Card';
import { Column, Row } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface TravelCardProps {
  label: string;
  children: ReactNode;
  /** Either one tells what a tap does. */
  actionIcon?: IconName;
  actionLabel?: string;
  onPress?: () => void;
}

/** One of the two cards at the top of the gig sheet. */
export function TravelCard({ label, children, actionIcon, actionLabel, onPress }: TravelCardProps) {
  return (
    <Card isFlexible onPress={onPress} style={styles.card}>
      <Row justify="space-between" style={actionIcon && styles.headerWithIcon}>
        <Text variant="label">{label}</Text>
        {actionIcon && <Icon name={actionIcon} color="date" size={15} />}
      </Row>
      <Column>
        {children}
        {actionLabel ? (
          <Text variant="captionStrong" color="accent">
            {actionLabel}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingRight: spacing.xs },
  headerWithIcon: { paddingRight: spacing.md },
});
