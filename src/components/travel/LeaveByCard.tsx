import { capitalizeText } from '@/lib/capitalize';
import { joinParts } from '@/lib/text';
import { formatArrival } from '@/lib/travel/travel-text';
import { isPinApproximate } from '@/lib/venue';
import { useFormatter } from '@/state/settings';

import type { BookingProps } from '../bookings/sheet/booking-props';
import { Text } from '../Text';
import { TravelCard } from './TravelCard';
import { useLeaveBy } from './use-leave-by';
import { useDirections } from '../venues/use-directions';

export function LeaveByCard({ booking }: BookingProps) {
  const leaveBy = useLeaveBy(booking);
  const arrivalText = formatArrival(booking, useFormatter());
  const openDirections = useDirections(booking.venue);

  if (leaveBy.kind === 'loading') {
    return (
      <TravelCard label="Leave by" captions={[capitalizeText(arrivalText)]}>
        <Text variant="bodyStrong" color="textSecondary">
          Timing the drive…
        </Text>
      </TravelCard>
    );
  }
  if (leaveBy.kind === 'unavailable') {
    return (
      <TravelCard
        label="Leave by"
        captions={[leaveBy.reason]}
        actionLabel={leaveBy.actionLabel}
        onPress={leaveBy.onAction}
      >
        <Text variant="bodyStrong">{leaveBy.title}</Text>
      </TravelCard>
    );
  }

  const { departure, driveText, ageText } = leaveBy;
  const leaveText = departure.kind === 'later' ? departure.timeText : departure.kind === 'now' && 'Now';
  return (
    <TravelCard
      label={leaveText ? 'Leave by' : 'Drive'}
      captions={[
        capitalizeText(joinParts([leaveText && driveText, arrivalText])),
        `without traffic · ${ageText}`,
        isPinApproximate(booking.venue) ? 'to an approximate pin' : '',
      ]}
      onPress={openDirections}
    >
      <Text variant="heading" color="date">
        {leaveText || driveText}
      </Text>
    </TravelCard>
  );
}
