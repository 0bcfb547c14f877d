import type { BookingSummary } from '@/lib/booking';
import type { CalendarDate } from '@/lib/calendar-date';
import { formatDate } from '@/lib/date-format';
import { formatCount } from '@/lib/text';

import { BookingCard } from '../bookings/BookingCard';
import { SectionHeader } from '../SectionHeader';
import { SuggestionRow } from '../SuggestionRow';

interface DayBookingsProps {
  date: CalendarDate;
  bookings: BookingSummary[];
  onBook: () => void;
}

export function DayBookings({ date, bookings, onBook }: DayBookingsProps) {
  const isFree = bookings.length === 0;
  return (
    <>
      <SectionHeader
        title={formatDate(date, 'longWeekdayMonthDay')}
        caption={isFree ? '' : formatCount(bookings.length, 'gig')}
      />
      {bookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
      {isFree && (
        <SuggestionRow
          icon="plus"
          iconColor="date"
          title="Book this day"
          subtitle="Nothing on it yet"
          onPress={onBook}
        />
      )}
    </>
  );
}
