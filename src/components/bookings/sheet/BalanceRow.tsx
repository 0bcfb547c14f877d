import { isBalanceOverdue } from '@/lib/books/payment-status';
import { formatShortDate } from '@/lib/date-format';
import { getOwedExtrasCents } from '@/lib/invoices/invoice-state';
import { useAction } from '@/state/actions';
import { useNowMs } from '@/state/clock';
import { useFormatter, useToday } from '@/state/settings';

import type { BookingProps } from './booking-props';
import { openPaymentForm } from './booking-routes';
import { Button } from '../../Button';
import { promptOwedPaid } from '../../invoices/invoice-actions';
import { ListRow } from '../../ListRow';

export function BalanceRow({ booking }: BookingProps) {
  const today = useToday();
  const formatter = useFormatter();
  const balance = formatter.formatAmount(booking.owedCents);
  const hasExtras = getOwedExtrasCents(booking.openInvoice) > 0;
  const isOverdue = isBalanceOverdue(booking, useNowMs(), today);
  const [markPaid] = useAction((context) =>
    promptOwedPaid(context, booking, formatter, {
      title: `${balance} received`,
      onOtherAmount: () => openPaymentForm(booking.id),
    }),
  );
  return (
    <ListRow
      icon="clock"
      iconColor={isOverdue ? 'expense' : 'date'}
      title={`${balance} ${hasExtras ? 'with extras' : 'balance'}`}
      subtitle={`${isOverdue ? 'Was due' : 'Due'} ${formatShortDate(booking.invoiceDueDate ?? booking.date, today)}`}
      subtitleColor={isOverdue ? 'expense' : undefined}
      trailing={
        <Button
          label="Mark paid"
          accessibilityLabel="Mark paid: balance"
          variant="secondary"
          isCompact
          onPress={markPaid}
        />
      }
    />
  );
}
