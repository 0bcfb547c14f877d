import { getBookingName } from '@/lib/booking';
import { formatBookingDay } from '@/lib/date-format';
import { joinParts } from '@/lib/text';
import type { BookingView } from '@/services/bookings/booking-view';
import { openBooking } from '@/state/bookings';
import { useFormatter, useToday } from '@/state/settings';

import { getLineupLabel } from '../bookings/LineupBadge';
import { Column, Row } from '../Flex';
import { HeroCard } from '../HeroCard';
import { ReminderAccessOffer } from '../reminders/ReminderAccessOffer';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { HeroLeaveBy } from '../travel/HeroLeaveBy';
import { HeroWeather } from '../travel/HeroWeather';

interface NextBookingHeroProps {
  booking: BookingView;
}

export function NextBookingHero({ booking }: NextBookingHeroProps) {
  const { formatAmount, formatBookingTimes } = useFormatter();
  const when = joinParts([
    formatBookingDay(booking, useToday()),
    formatBookingTimes({ ...booking, endTime: null }),
  ]);
  return (
    <HeroCard>
      <Touchable accessibilityHint="Opens your next gig" onPress={() => openBooking(booking.id)}>
        <Column gap="sm">
          <Row isWrapping justify="space-between" gap="xs">
            <Text variant="label" color="onHero">
              {when}
            </Text>
            <HeroWeather booking={booking} />
          </Row>
          <Column>
            <Text variant="subtitle" numberOfLines={2}>
              {getBookingName(booking)}
            </Text>
            <Text>{`${getLineupLabel(booking)} · your take ${formatAmount(booking.totals.takeCents)}`}</Text>
          </Column>
        </Column>
      </Touchable>
      <HeroLeaveBy booking={booking} />
      <ReminderAccessOffer booking={booking} />
    </HeroCard>
  );
}
