import { useState } from 'react';

import { formatCount } from '@/lib/text';
import type { UpcomingDayCount } from '@/services/bookings/booking-lists';
import type { BookingView } from '@/services/bookings/booking-view';
import { useUpcomingBookings, useUpcomingTotals } from '@/state/bookings';
import { useFormatter } from '@/state/settings';

import { BookingCard } from '../bookings/BookingCard';
import type { Option } from '../options';
import { PagedList } from '../PagedList';
import { QuickActionTiles } from '../quick-actions/QuickActionTiles';
import { SectionHeader } from '../SectionHeader';
import { SegmentedControl } from '../SegmentedControl';
import { StateMessage } from '../StateMessage';
import { AttentionSection } from './AttentionSection';
import { NextBookingHero } from './NextBookingHero';
import { NoBookingHero } from './NoBookingHero';
import { SearchLink } from './SearchLink';

const RANGE_OPTIONS: Option<UpcomingDayCount>[] = [
  { value: 15, label: '15 days' },
  { value: 30, label: 'Month' },
  { value: null, label: 'All' },
];

interface ScheduleProps {
  nextBooking: BookingView | null;
}

export function Schedule({ nextBooking }: ScheduleProps) {
  const [dayCount, setDayCount] = useState<UpcomingDayCount>(15);
  const { data: totals } = useUpcomingTotals(dayCount);
  const { formatAmount } = useFormatter();
  const caption = totals?.bookingCount
    ? `${formatCount(totals.bookingCount, 'gig')} · ${formatAmount(totals.payCents)} booked`
    : '';

  return (
    <PagedList
      query={useUpcomingBookings(dayCount)}
      renderItem={(booking) => <BookingCard booking={booking} />}
      header={
        <>
          {nextBooking ? <NextBookingHero booking={nextBooking} /> : <NoBookingHero />}
          <SearchLink />
          <QuickActionTiles />
          <AttentionSection />
          <SectionHeader title="Upcoming" caption={caption} />
          <SegmentedControl
            label="Upcoming gigs"
            options={RANGE_OPTIONS}
            value={dayCount}
            onChange={setDayCount}
          />
        </>
      }
      emptyState={
        nextBooking && dayCount ? (
          <StateMessage
            icon="sun"
            color="date"
            title={`Free for the next ${dayCount} days`}
            message="Your next gig is further out."
            action={{ label: 'See all gigs', onPress: () => setDayCount(null) }}
          />
        ) : (
          <StateMessage
            icon="calendar"
            color="date"
            title="Nothing booked"
            message="The gigs you book line up here."
          />
        )
      }
    />
  );
}
