import type { InvoiceSnapshot } from './invoice';
import type { InvoiceSender } from './invoice-sender';
import type { InvoiceView } from './invoice-state';

/** Returns what the invoice said when it was sent, or for a draft what it would say now. */
export function getInvoiceSnapshot(invoice: InvoiceView, currentSender: InvoiceSender): InvoiceSnapshot {
  const { snapshot, feeCents, creditedCents, booking } = invoice;
  if (snapshot) return snapshot;
  return {
    sender: currentSender,
    feeCents,
    creditedCents,
    bookingDate: booking.date,
    venueName: booking.venueName,
  };
}
