import { router } from 'expo-router';

import type { CalendarDate } from '@/lib/calendar-date';
import type { Formatter } from '@/lib/formatter';
import { getOwedExtrasCents, type InvoiceView } from '@/lib/invoices/invoice-state';
import { assertFeature } from '@/services/access';
import { type BookingView, getBookingView } from '@/services/bookings/booking-view';
import type { ServiceContext } from '@/services/context';
import {
  markInvoicePaid,
  markInvoiceSent,
  markInvoiceUnpaid,
  markInvoiceUnsent,
} from '@/services/invoices/invoice-status';
import { shareInvoice } from '@/services/invoices/share-invoice';
import { openSenderForm } from '@/state/invoices';
import { showToast } from '@/state/toast';

import { askPaymentDetails, type PaymentQuestion, promptBookingPaid } from '../money/mark-paid';
import { showConfirmation, showMenu } from '../overlays/prompts';

/** An invoice cannot be sent without the performer's name. */
function isSenderMissing({ settingsStore }: ServiceContext): boolean {
  return settingsStore.getState().invoiceSender.name === '';
}

export async function markSentWithUndo(context: ServiceContext, { id }: InvoiceView) {
  if (isSenderMissing(context)) return openSenderForm();
  await markInvoiceSent(context, id);
  showToast({ message: 'Marked sent', undoChange: () => markInvoiceUnsent(context, id) });
}

/** The share sheet does not report whether anything was sent, so the user confirms it. */
export async function sendDraft(context: ServiceContext, invoice: InvoiceView) {
  if (isSenderMissing(context)) return openSenderForm();
  await shareInvoice(context, invoice);
  const isSent = await showConfirmation({
    icon: 'send',
    title: 'Did you send it?',
    message: 'Once it’s sent, its figures stay as they are, and you’re reminded if it’s overdue.',
    confirmLabel: 'Yes, it’s sent',
    cancelLabel: 'Not yet',
  });
  if (isSent) await markSentWithUndo(context, invoice);
}

/** Other income on the gig may be the invoice's extra lines, which only the user knows. Null when dismissed. */
export async function askAreExtrasRecorded(
  context: ServiceContext,
  invoice: InvoiceView,
  { formatAmount }: Formatter,
): Promise<boolean | null> {
  const openExtrasCents = getOwedExtrasCents(invoice);
  const booking = await getBookingView(context, invoice.bookingId);
  const otherIncomeCents = (booking?.totals.otherIncomeCents ?? 0) - invoice.entryCents;
  if (openExtrasCents === 0 || otherIncomeCents <= 0) return false;
  return showMenu({
    title: `Add the ${formatAmount(openExtrasCents)} of extras?`,
    message: `This gig already has ${formatAmount(otherIncomeCents)} of other income.`,
    options: [
      { value: false, label: 'Add them as income', icon: 'plus', color: 'income' },
      { value: true, label: 'They’re already in there', icon: 'check', color: 'date' },
    ],
  });
}

export async function promptInvoicePaid(
  context: ServiceContext,
  invoice: InvoiceView,
  formatter: Formatter,
  suggestedDate?: CalendarDate,
) {
  assertFeature(context, 'invoices');
  const { id, bookingId } = invoice;
  const details = await askPaymentDetails(context, {
    title: `${formatter.formatAmount(invoice.openCents)} from ${invoice.billToName}`,
    date: suggestedDate,
    onOtherAmount: () => router.push({ pathname: '/money/payment-form', params: { bookingId } }),
  });
  if (!details) return;
  const areExtrasRecorded = await askAreExtrasRecorded(context, invoice, formatter);
  if (areExtrasRecorded === null) return;
  await markInvoicePaid(context, id, { ...details, areExtrasRecorded });
  showToast({ message: 'Marked paid', undoChange: () => markInvoiceUnpaid(context, id) });
}

/** Records what is owed for a booking: through its invoice when extra lines are open, else as its balance. */
export function promptOwedPaid(
  context: ServiceContext,
  { id, openInvoice }: Pick<BookingView, 'id' | 'openInvoice'>,
  formatter: Formatter,
  question: PaymentQuestion,
) {
  return openInvoice && getOwedExtrasCents(openInvoice) > 0
    ? promptInvoicePaid(context, openInvoice, formatter, question.date)
    : promptBookingPaid(context, id, question);
}
