import { hasBookingStarted } from '@/lib/booking';
import { useNowMs } from '@/state/clock';
import { useFormatter } from '@/state/settings';
import { useHasFeature } from '@/state/tier';

import type { BookingProps } from './booking-props';
import { CutRow } from './CutRow';
import { RowGroup } from '../../RowGroup';
import { SectionHeader } from '../../SectionHeader';

export function LineupSection({ booking }: BookingProps) {
  const { formatAmount } = useFormatter();
  const isTracked = useHasFeature('cutPayments');
  const owedLabel = hasBookingStarted(booking, useNowMs()) ? 'still owed' : 'to pay';
  const { owedToBandCents } = booking.totals;
  if (booking.cuts.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Lineup"
        caption={isTracked && owedToBandCents > 0 ? `${formatAmount(owedToBandCents)} ${owedLabel}` : ''}
      />
      <RowGroup>
        {booking.cuts.map((cut) => (
          <CutRow key={cut.id} booking={booking} cut={cut} />
        ))}
      </RowGroup>
    </>
  );
}
