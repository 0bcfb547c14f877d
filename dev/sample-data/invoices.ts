import { insertInvoiceNumber, upsertInvoices } from '@/db/invoices';
import { shiftDate } from '@/lib/calendar-date';
import type { Invoice } from '@/lib/invoices/invoice';
import { FIRST_INVOICE_NUMBER, incrementInvoiceNumber } from '@/lib/invoices/invoice-number';
import type { InvoiceSender } from '@/lib/invoices/invoice-sender';
import { updateSettings } from '@/services/settings';
import { writeTaxId } from '@/services/tax-id-store';

import type { SampleBooking } from './bookings';
import type { Generation } from './generation';

/** One settled booking in this many has a paid invoice. */
const PAID_INVOICE_INTERVAL = 5;

/** The invoices that are still open, by booking id. Tests and screenshots open them by their own id. */
function planOpenInvoices({
  today,
  adjustName,
  adjustAmountCents,
}: Generation): Record<string, Partial<Invoice>> {
  return {
    'booking-unwrapped': {
      id: 'invoice-overdue',
      issueDate: shiftDate(today, -16),
      dueDate: shiftDate(today, -2),
    },
    'booking-winery': { id: 'invoice-sent', issueDate: shiftDate(today, -1) },
    'booking-wedding': {
      id: 'invoice-draft',
      status: 'draft',
      snapshot: null,
      issueDate: today,
      reminderDate: today,
      billToAddress: '418 Larch Street\nPortland, OR 97214',
      extraLines: [
        { description: adjustName('Ceremony sound'), amountCents: adjustAmountCents(25_000) },
        { description: 'Travel', amountCents: 8_550 },
      ],
      note: 'Thank you for having us, and congratulations!',
    },
  };
}

function buildSentInvoice(booking: SampleBooking, sender: InvoiceSender): Omit<Invoice, 'number'> {
  const { id, date, venue, payCents } = booking;
  return {
    id: `invoice-${id}`,
    bookingId: id,
    issueDate: date,
    dueDate: shiftDate(date, 14),
    status: 'sent',
    reminderDate: null,
    billToName: booking.clientName || venue.name,
    billToAddress: venue.address,
    description: booking.title || 'Live performance',
    depositCents: null,
    extraLines: [],
    note: '',
    uncreditedCents: 0,
    snapshot: { sender, feeCents: payCents, creditedCents: 0, bookingDate: date, venueName: venue.name },
    paymentId: null,
    entryId: null,
  };
}

export async function generateInvoices(generation: Generation, bookings: SampleBooking[]) {
  const { context, db, adjustName } = generation;
  const sender = {
    name: adjustName('Alex Marín Music'),
    address: '2210 SE Juniper Avenue\nPortland, OR 97202',
    email: 'alex@example.com',
    phone: '(503) 555-0142',
    paymentInstructions: 'Checks to Alex Marín Music\nZelle: alex@example.com',
  };
  await updateSettings(context, { invoiceSender: sender });
  // No real number starts with 000.
  await writeTaxId(context, 'person-0', '000-12-4821');

  const openInvoices = planOpenInvoices(generation);
  const paidBookings = bookings
    .filter((booking) => booking.status === 'completed' && booking.id !== 'booking-overdue')
    .filter((_, index) => index % PAID_INVOICE_INTERVAL === 0);
  const unnumberedInvoices = [...paidBookings, ...bookings.filter((booking) => booking.id in openInvoices)]
    .map((booking) => ({ ...buildSentInvoice(booking, sender), ...openInvoices[booking.id] }))
    .sort((first, second) => first.issueDate.localeCompare(second.issueDate));

  const invoices: Invoice[] = [];
  let number = FIRST_INVOICE_NUMBER;
  for (const invoice of unnumberedInvoices) {
    invoices.push({ ...invoice, number });
    await insertInvoiceNumber(db, number);
    number = incrementInvoiceNumber(number);
  }
  await upsertInvoices(db, invoices);
}
