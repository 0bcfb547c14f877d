import { StyleSheet } from 'react-native';

import { capitalizeText } from '@/lib/capitalize';
import { joinParts } from '@/lib/text';
import { formatArrival } from '@/lib/travel/travel-text';
import { useFormatter } from '@/state/settings';
import { sizes } from '@/theme';

import type { BookingProps } from '../bookings/sheet/booking-props';
import { Button } from '../Button';
import { Column, Row } from '../Flex';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { type LeaveBy, useLeaveBy } from './use-leave-by';
import { useDirections } from '../venues/use-directions';

function getLeaveLabel(leaveBy: LeaveBy): string | null {
  if (leaveBy.kind !== 'estimated') return null;
  const { departure } = leaveBy;
  if (departure.kind === 'later') return `Leave by ${departure.timeText}`;
  return departure.kind === 'now' ? 'Leave now' : null;
}

/** The button opens directions in every state. */
export function HeroDrive({ booking }: BookingProps) {
  const leaveBy = useLeaveBy(booking);
  const openDirections = useDirections(booking.venue);
  const arrivalText = formatArrival(booking, useFormatter());
  const leaveLabel = getLeaveLabel(leaveBy);
  const summary = capitalizeText(joinParts([leaveBy.kind === 'estimated' && leaveBy.driveText, arrivalText]));
  const summaryLine = summary !== '' && (
    <Text variant="caption" color="textPrimary">
      {summary}
    </Text>
  );

  return (
    <Row isWrapping justify="space-between" gap="sm">
      <Button
        label={leaveLabel ?? 'Directions'}
        accessibilityLabel={joinParts([leaveLabel, 'Directions'], '. ')}
        icon="navigation"
        variant="onHero"
        isCompact
        onPress={openDirections}
      />
      {leaveBy.kind === 'unavailable' ? (
        <Touchable onPress={leaveBy.onAction} style={styles.target}>
          {summaryLine}
          <Text variant="caption" color="onHero">
            {`${leaveBy.shortText} · `}
            <Text variant="captionStrong">{leaveBy.actionLabel}</Text>
          </Text>
        </Touchable>
      ) : (
        <Column>
          {summaryLine}
          <Text variant="caption" color="onHero">
            {leaveBy.kind === 'loading' ? 'Timing the drive…' : `without traffic · ${leaveBy.ageText}`}
          </Text>
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
