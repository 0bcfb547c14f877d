import type { BookingResult } from '@/lib/books/audit';
import { sumBy } from '@/lib/collections';
import { useFormatter } from '@/state/settings';

import { BookingResultRow } from './BookingResultRow';
import { RowGroup } from '../../RowGroup';
import { SectionHeader } from '../../SectionHeader';

interface UpcomingResultsProps {
  bookings: BookingResult[];
}

export function UpcomingResults({ bookings }: UpcomingResultsProps) {
  const { formatAmount } = useFormatter();
  if (bookings.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Still to come"
        caption={`${formatAmount(sumBy(bookings, (booking) => booking.totals.profitCents))} expected profit`}
      />
      <RowGroup>
        {bookings.map((booking) => (
          <BookingResultRow key={booking.id} booking={booking} />
        ))}
      </RowGroup>
    </>
  );
}
