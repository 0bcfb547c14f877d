import { StyleSheet } from 'react-native';

import { joinParts } from '@/lib/text';
import { getTown, VENUE_STATUS_LABELS, type VenueSummary } from '@/lib/venue';
import { describeVenueActivity, isFollowUpDue } from '@/lib/venue-activity';
import { useFormatter, useToday } from '@/state/settings';
import { openVenue } from '@/state/venues';
import { spacing } from '@/theme';

import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { SplitRow } from '../SplitRow';
import { Text } from '../Text';

interface VenueCardProps {
  venue: VenueSummary;
}

export function VenueCard({ venue }: VenueCardProps) {
  const { formatAmount } = useFormatter();
  const today = useToday();
  const isDue = isFollowUpDue(venue, today);
  const activityColor = isDue ? 'date' : 'textSecondary';
  const subtitle = joinParts([
    getTown(venue.address),
    venue.typicalPayCents !== null && `usually ${formatAmount(venue.typicalPayCents)}`,
  ]);

  return (
    <Card onPress={() => openVenue(venue.id)} style={styles.card}>
      <IconTile icon="map-pin" color={venue.status} />
      <Column isFlexible gap="sm">
        <SplitRow end={<Badge label={VENUE_STATUS_LABELS[venue.status]} color={venue.status} />}>
          <Text variant="cardTitle" numberOfLines={2}>
            {venue.name}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </SplitRow>
        <Row gap="xs">
          <Icon name={isDue ? 'bell' : 'clock'} color={activityColor} size={14} />
          <Text variant="caption" color={activityColor} style={styles.activity}>
            {describeVenueActivity(venue, today)}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  activity: { flex: 1 },
});
