import { hasShowStarted } from '@/lib/travel/drive';
import { useNowMs } from '@/state/clock';

import type { BookingProps } from '../bookings/sheet/booking-props';
import { openWrapUp } from '../bookings/sheet/booking-routes';
import { Button } from '../Button';
import { Row } from '../Flex';
import { TextButton } from '../TextButton';
import { HeroDrive } from './HeroDrive';
import { useDirections } from '../venues/use-directions';

/** The hero's bottom row: the drive until showtime, and the wrap-up from then on. */
export function HeroLeaveBy({ booking }: BookingProps) {
  const openDirections = useDirections(booking.venue);
  if (!hasShowStarted(booking, useNowMs())) return <HeroDrive booking={booking} />;
  return (
    <Row isWrapping justify="space-between" gap="sm">
      <Button
        label="Wrap up"
        icon="check-circle"
        variant="onHero"
        isCompact
        onPress={() => openWrapUp(booking.id)}
      />
      <TextButton label="Directions" color="textPrimary" onPress={openDirections} />
    </Row>
  );
}
