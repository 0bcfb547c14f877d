import { type CalendarDate, countDaysBetween } from '../calendar-date';
import { formatRelativeDate, formatShortDate } from '../date-format';
import { formatCount } from '../text';
import { type InvoiceView, isMarkedPaid } from './invoice-state';

/** "6 days late", "Due Jun 25", "Send tomorrow", or the invoice's date. */
export function describeInvoiceTiming(invoice: InvoiceView, today: CalendarDate): string {
  const { state, dueDate, reminderDate } = invoice;
  if (state === 'overdue') return `${formatCount(countDaysBetween(dueDate, today), 'day')} late`;
  if (state === 'sent') return `Due ${formatRelativeDate(dueDate, today)}`;
  if (state !== 'draft') return formatShortDate(invoice.issueDate, today);
  return reminderDate && reminderDate > today
    ? `Send ${formatRelativeDate(reminderDate, today)}`
    : 'Not sent yet';
}

/** Says when an open invoice needs attention, or why a closed one needs none. */
export function explainInvoiceState(invoice: InvoiceView, today: CalendarDate): string {
  switch (invoice.state) {
    case 'paid':
      return isMarkedPaid(invoice) ? 'The money is in your books.' : 'Covered by the payments on the gig.';
    case 'writtenOff':
      return 'The gig’s pay was lowered to what you received.';
    case 'cancelled':
      return 'Nothing more is owed.';
    case 'void':
      return 'Kept for your records. Nothing is owed on it.';
    default:
      return describeInvoiceTiming(invoice, today);
  }
}
