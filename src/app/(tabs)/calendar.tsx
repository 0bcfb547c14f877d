import { router } from 'expo-router';
import { useState } from 'react';

import { DayBookings } from '@/components/calendar/DayBookings';
import { MonthCard } from '@/components/calendar/MonthCard';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { TabHeader } from '@/components/screen/TabHeader';
import { type CalendarDate, getMonth } from '@/lib/calendar-date';
import { useMonthBookings } from '@/state/bookings';
import { useToday } from '@/state/settings';

export default function CalendarScreen() {
  const today = useToday();
  // The tab stays mounted overnight, so it follows `today` until a day is chosen.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const selectedDate = chosenDate ?? today;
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
        <MonthCard selectedDate={selectedDate} bookings={query.data ?? []} onSelectDate={setChosenDate} />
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
