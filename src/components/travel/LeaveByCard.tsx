import { capitalizeText } from '@/lib/capitalize';
import { formatArrival } from '@/lib/travel/travel-text';
import { isPinApproximate } from '@/lib/venue';
import { useFormatter } from '@/state/settings';

import type { BookingProps } from '../bookings/sheet/booking-props';
import { Text } from '../Text';
import { CaptionPair } from './CaptionPair';
import { TravelCard } from './TravelCard';
import { useLeaveBy } from './use-leave-by';
import { useDirections } from '../venues/use-directions';

export function LeaveByCard({ booking }: BookingProps) {
  const leaveBy = useLeaveBy(booking);
  const arrivalText = formatArrival(booking, useFormatter());
  const openDirections = useDirections(booking.venue);
  const arrivalCaption = <Text variant="caption">{capitalizeText(arrivalText) || 'No times set yet'}</Text>;

  if (leaveBy.kind === 'loading') {
    return (
      <TravelCard label="Leave by">
        <Text variant="bodyStrong" color="textSecondary">
          Timing the drive…
        </Text>
        {arrivalCaption}
      </TravelCard>
    );
  }
  if (leaveBy.kind === 'unavailable') {
    return (
      <TravelCard label="Leave by" actionLabel={leaveBy.actionLabel} onPress={leaveBy.onAction}>
        <Text variant="bodyStrong">{leaveBy.title}</Text>
        <Text variant="caption">{leaveBy.reason}</Text>
      </TravelCard>
    );
  }

  const { departure, driveText, ageText } = leaveBy;
  const leaveText = departure.kind === 'later' ? departure.timeText : departure.kind === 'now' && 'Now';
  return (
    <TravelCard label={leaveText ? 'Leave by' : 'Drive'} actionIcon="navigation" onPress={openDirections}>
      <Text variant="heading" color="date">
        {leaveText || driveText}
      </Text>
      {leaveText ? <CaptionPair first={driveText} second={arrivalText} /> : arrivalCaption}
      <CaptionPair first="without traffic" second={ageText} />
      {isPinApproximate(booking.venue) && <Text variant="caption">Pin is approximate</Text>}
    </TravelCard>
  );
}
