import { hasBookingStarted } from '@/lib/booking';
import { isBalanceOverdue } from '@/lib/books/payment-status';
import { useNowMs } from '@/state/clock';
import { useFormatter, useToday } from '@/state/settings';

import type { BookingProps } from './booking-props';
import { Badge } from '../../Badge';

export function PaymentBadge({ booking }: BookingProps) {
  const { formatAmount } = useFormatter();
  const nowMs = useNowMs();
  const today = useToday();
  const { owedCents } = booking;
  const { receivedCents } = booking.totals;

  if (isBalanceOverdue(booking, nowMs, today))
    return <Badge label={`${formatAmount(owedCents)} overdue`} icon="clock" color="expense" />;
  if (receivedCents === 0) return null;
  if (owedCents < 0) return <Badge label={`Overpaid ${formatAmount(-owedCents)}`} color="date" />;
  if (booking.status === 'cancelled')
    return <Badge label={`${formatAmount(receivedCents)} kept`} color="income" />;
  if (owedCents === 0) return <Badge label="Paid in full" icon="check" color="income" />;
  return (
    <Badge
      label={`${formatAmount(receivedCents)} ${hasBookingStarted(booking, nowMs) ? 'received' : 'deposit in'}`}
      color="income"
    />
  );
}
