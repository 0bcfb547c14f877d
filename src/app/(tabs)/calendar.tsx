import { router } from 'expo-router';
import { useState } from 'react';

import { DayBookings } from '@/components/calendar/DayBookings';
import { MonthCard } from '@/components/calendar/MonthCard';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { TabHeader } from '@/components/screen/TabHeader';
import { getMonth } from '@/lib/calendar-date';
import { useMonthBookings } from '@/state/bookings';
import { useToday } from '@/state/settings';

export default function CalendarScreen() {
  const [selectedDate, setSelectedDate] = useState(useToday());
  const query = useMonthBookings(getMonth(selectedDate));

  function openBookingForm() {
    router.push({ pathname: '/bookings/new', params: { date: selectedDate } });
  }

  return (
    <Screen
      header={
        <TabHeader
          title="Calendar"
          addLabel="Book a gig"
          onAdd={openBookingForm}
          quickActionTarget={{ date: selectedDate }}
        />
      }
    >
      <ScrollBody>
        <MonthCard selectedDate={selectedDate} bookings={query.data ?? []} onSelectDate={setSelectedDate} />
        <QueryContent query={query}>
          {(bookings) => (
            <DayBookings
              date={selectedDate}
              bookings={bookings.filter((booking) => booking.date === selectedDate)}
              onBook={openBookingForm}
            />
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
