import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Card } from '../Card';
import { Column } from '../Flex';
import { Text } from '../Text';

interface TravelCardProps {
  label: string;
  /** The card's value. */
  children: ReactNode;
  /** An empty caption is left out. */
  captions: string[];
  /** Names what a tap does, for a card whose value is missing. */
  actionLabel?: string;
  onPress?: () => void;
}

/** One of the two cards at the top of the gig sheet. */
export function TravelCard({ label, children, captions, actionLabel, onPress }: TravelCardProps) {
  return (
    <Card isFlexible onPress={onPress} style={styles.card}>
      <Text variant="label">{label}</Text>
      <Column>
        {children}
        {captions.filter(Boolean).map((caption) => (
          <Text key={caption} variant="caption">
            {caption}
          </Text>
        ))}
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
  card: { paddingVertical: spacing.md, paddingLeft: spacing.md + 2, paddingRight: spacing.xs },
});
