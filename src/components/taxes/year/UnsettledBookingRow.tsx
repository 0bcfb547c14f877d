import { getBookingName } from '@/lib/booking';
import { calculateBookingTotals } from '@/lib/booking-totals';
import { getEarlierDate } from '@/lib/calendar-date';
import { formatShortDate } from '@/lib/date-format';
import type { BillableBooking } from '@/lib/invoices/invoice-state';
import { joinParts } from '@/lib/text';
import { useAction } from '@/state/actions';
import { openBooking } from '@/state/bookings';
import { useFormatter, useMileageRates, useToday } from '@/state/settings';

import { Button } from '../../Button';
import { promptOwedPaid } from '../../invoices/invoice-actions';
import { ListRow } from '../../ListRow';
import { promptCutsPaid } from '../../money/mark-paid';

interface UnsettledBookingRowProps {
  booking: BillableBooking;
}

/** One row for an open balance and one for unpaid cuts. "Mark paid" proposes the gig's date. */
export function UnsettledBookingRow({ booking }: UnsettledBookingRowProps) {
  const formatter = useFormatter();
  const { formatAmount } = formatter;
  const today = useToday();
  const name = getBookingName(booking);
  const { id, owedCents } = booking;
  const date = getEarlierDate(booking.date, today);
  const { owedToBandCents } = calculateBookingTotals(booking, useMileageRates());

  const [markBalancePaid] = useAction((context) =>
    promptOwedPaid(context, booking, formatter, { title: `${formatAmount(owedCents)} from ${name}`, date }),
  );
  const [markCutsPaid] = useAction((context) => {
    const cutIds = booking.cuts.map((cut) => cut.id);
    return promptCutsPaid(context, cutIds, { title: `${formatAmount(owedToBandCents)} to the band`, date });
  });
  const debts = [
    { amountCents: owedCents, label: 'owed to you', markPaid: markBalancePaid },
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
