import { StyleSheet } from 'react-native';

import { summarizePinReview } from '@/lib/map/pin-state';
import type { MapVenue } from '@/lib/map/pins';
import { openPinReview } from '@/state/map';
import { sizes, spacing } from '@/theme';
import { mapOverlay } from '@/theme/map';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PinReviewLinkProps {
  venues: MapVenue[];
}

/** Counts the venues whose pin is missing or doubtful, and opens their list. */
export function PinReviewLink({ venues }: PinReviewLinkProps) {
  const summary = summarizePinReview(venues);
  if (!summary) return null;
  return (
    <Touchable aria-label={`Check pins: ${summary}`} onPress={openPinReview} style={styles.link}>
      <Icon name="map-pin" color="date" size={15} />
      <Text variant="captionStrong" color="date" style={styles.summary}>
        {summary}
      </Text>
      <Icon name="chevron-right" color="textSecondary" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    ...mapOverlay,
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    maxWidth: '92%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  summary: { flexShrink: 1 },
});
