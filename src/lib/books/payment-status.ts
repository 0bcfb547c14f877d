import type { BookingStatus } from '../booking';
import { calculateCutBalanceCents } from '../booking-totals';
import type { CalendarDate } from '../calendar-date';
import { sumAmountCents } from '../collections';
import type { CutDetail } from '../cuts';
import type { Formatter } from '../formatter';
import type { BillableBooking } from '../invoices/invoice-state';

/** A balance is overdue after its invoice's due date, else after the gig. */
export function isBalanceOverdue(booking: BillableBooking, nowMs: number, today: CalendarDate): boolean {
  if (booking.owedCents <= 0) return false;
  return booking.invoiceDueDate ? today > booking.invoiceDueDate : nowMs >= booking.endsAtMs;
}

/** "paid", "$50 paid" or "overpaid $20". Returns "" for a cut without payments. */
export function describeCutPayments(
  cut: CutDetail,
  status: BookingStatus,
  { formatAmount }: Formatter,
): string {
  const paidCents = sumAmountCents(cut.payments);
  const balanceCents = calculateCutBalanceCents(cut, status);
  if (paidCents === 0) return '';
  if (balanceCents === 0) return 'paid';
  return balanceCents < 0 ? `overpaid ${formatAmount(-balanceCents)}` : `${formatAmount(paidCents)} paid`;
}
