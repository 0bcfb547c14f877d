import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { DateTile } from '@/components/bookings/DateTile';
import { ListRow } from '@/components/ListRow';
import { PickerScreen, returnResult } from '@/components/screen/PickerScreen';
import { getBookingName } from '@/lib/booking';
import { formatShortDate } from '@/lib/date-format';
import { joinParts } from '@/lib/text';
import { bookingResults, useBookingChoices } from '@/state/bookings';
import { useFormatter, useToday } from '@/state/settings';

export default function BookingPickerScreen() {
  const { resultKey } = useLocalSearchParams<{ resultKey: string }>();
  const [searchText, setSearchText] = useState('');
  const today = useToday();
  const { formatTime } = useFormatter();
  return (
    <PickerScreen
      title="Choose a gig"
      search={{ placeholder: 'Find a gig', value: searchText, onChange: setSearchText }}
      query={useBookingChoices(searchText)}
      emptyMessage={{ icon: 'calendar', title: 'No gigs yet', message: 'Book a gig, and it shows up here.' }}
      renderItem={(booking) => (
        <ListRow
          leading={<DateTile date={booking.date} />}
          title={getBookingName(booking)}
          subtitle={joinParts([
            formatShortDate(booking.date, today),
            booking.startTime && formatTime(booking.startTime),
            booking.bandName,
            booking.status === 'cancelled' && 'Cancelled',
          ])}
          onPress={() => returnResult(bookingResults, resultKey, booking)}
        />
      )}
    />
  );
}
