import { selectBookingDetail } from '@/db/booking-details';
import type { Db } from '@/db/database';
import { isInvoiceNumberUsed, matchBookingInvoices, selectLastInvoiceNumber } from '@/db/invoices';
import { selectVenue } from '@/db/venues';
import type { BookingDetail } from '@/lib/booking';
import { calculateBalanceCents } from '@/lib/booking-totals';
import type { CalendarDate } from '@/lib/calendar-date';
import { sumAmountCents } from '@/lib/collections';
import { getDefaultInvoiceDates, type InvoiceInput } from '@/lib/invoices/invoice-form';
import { FIRST_INVOICE_NUMBER, incrementInvoiceNumber } from '@/lib/invoices/invoice-number';
import { calculateUncreditedCents, type InvoiceView, isInvoiceOpen } from '@/lib/invoices/invoice-state';

import { getToday, type ServiceContext } from '../context';
import { loadInvoiceViews } from './invoice-views';

/** What the invoice form of one booking starts from. */
export interface InvoiceDraft {
  booking: BookingDetail;
  /** The form edits it if it is a draft. Otherwise it must be paid or voided first. */
  openInvoice: InvoiceView | undefined;
  uncreditedCents: number;
  /** The booking's payments, less `uncreditedCents`. */
  creditCents: number;
  input: InvoiceInput;
}

async function loadNextNumber(db: Db): Promise<string> {
  let number = (await selectLastInvoiceNumber(db)) ?? FIRST_INVOICE_NUMBER;
  while (await isInvoiceNumberUsed(db, number)) number = incrementInvoiceNumber(number);
  return number;
}

/** Takes the client from `previousInvoice`, and also its lines when it was voided. */
async function loadNewInput(
  db: Db,
  booking: BookingDetail,
  previousInvoice: InvoiceView | undefined,
  today: CalendarDate,
): Promise<InvoiceInput> {
  const billedVenue = booking.clientName ? null : await selectVenue(db, booking.venueId);
  const voidedInvoice = previousInvoice?.state === 'void' ? previousInvoice : undefined;
  const depositCents = voidedInvoice?.depositCents ?? null;
  return {
    number: await loadNextNumber(db),
    issueDate: today,
    ...getDefaultInvoiceDates(depositCents === null ? 'pay' : 'deposit', booking.date, today),
    billToName: previousInvoice?.billToName ?? billedVenue?.name ?? booking.clientName,
    billToAddress: previousInvoice?.billToAddress ?? billedVenue?.address ?? '',
    description: previousInvoice?.description ?? (booking.title || 'Live performance'),
    depositCents,
    // Lines that are already in the books are not billed again.
    extraLines: voidedInvoice?.entryCents === 0 ? voidedInvoice.extraLines : [],
    note: voidedInvoice?.note ?? '',
  };
}

export async function loadInvoiceDraft(
  context: ServiceContext,
  db: Db,
  bookingId: string,
): Promise<InvoiceDraft | null> {
  const booking = await selectBookingDetail(db, bookingId);
  if (!booking) return null;
  const invoices = await loadInvoiceViews(context, db, matchBookingInvoices(bookingId));
  const openInvoice = invoices.find(isInvoiceOpen);
  const uncreditedCents = calculateUncreditedCents(calculateBalanceCents(booking), invoices);
  return {
    booking,
    openInvoice,
    uncreditedCents,
    creditCents: sumAmountCents(booking.payments) - uncreditedCents,
    input: openInvoice ?? (await loadNewInput(db, booking, invoices[0], getToday(context))),
  };
}

export function getInvoiceDraft(context: ServiceContext, bookingId: string) {
  return context.database.runQuery((db) => loadInvoiceDraft(context, db, bookingId));
}
