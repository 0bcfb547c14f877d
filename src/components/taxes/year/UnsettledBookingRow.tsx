import { type BookingDetail, getBookingName } from '@/lib/booking';
import { calculateBookingTotals } from '@/lib/booking-totals';
import { getEarlierDate } from '@/lib/calendar-date';
import { formatShortDate } from '@/lib/date-format';
import { joinParts } from '@/lib/text';
import { useAction } from '@/state/actions';
import { openBooking } from '@/state/bookings';
import { useFormatter, useMileageRates, useToday } from '@/state/settings';

import { Button } from '../../Button';
import { ListRow } from '../../ListRow';
import { promptBookingPaid, promptCutsPaid } from '../../money/mark-paid';

interface UnsettledBookingRowProps {
  booking: BookingDetail;
}

/** One row for an open balance and one for unpaid cuts. "Mark paid" proposes the gig's date. */
export function UnsettledBookingRow({ booking }: UnsettledBookingRowProps) {
  const { formatAmount } = useFormatter();
  const today = useToday();
  const name = getBookingName(booking);
  const { id } = booking;
  const date = getEarlierDate(booking.date, today);
  const { balanceCents, owedToBandCents } = calculateBookingTotals(booking, useMileageRates());

  const [markBalancePaid] = useAction((context) =>
    promptBookingPaid(context, id, { title: `${formatAmount(balanceCents)} from ${name}`, date }),
  );
  const [markCutsPaid] = useAction((context) => {
    const cutIds = booking.cuts.map((cut) => cut.id);
    return promptCutsPaid(context, cutIds, { title: `${formatAmount(owedToBandCents)} to the band`, date });
  });
  const debts = [
    { amountCents: balanceCents, label: 'owed to you', markPaid: markBalancePaid },
    { amountCents: owedToBandCents, label: 'owed to the band', markPaid: markCutsPaid },
  ] as const;

  return debts
    .filter((debt) => debt.amountCents > 0)
    .map(({ amountCents, label, markPaid }) => (
      <ListRow
        key={label}
        title={`${formatAmount(amountCents)} ${label}`}
        subtitle={joinParts([formatShortDate(booking.date, today), name])}
        onPress={() => openBooking(id)}
        trailing={
          <Button
            label="Mark paid"
            accessibilityLabel={`Mark paid: ${name}, ${label}`}
            variant="secondary"
            isCompact
            onPress={markPaid}
          />
        }
      />
    ));
}
