import type { Db } from '@/db/database';
import { matchBookingInvoices, upsertInvoices } from '@/db/invoices';
import { deleteMoneyEntryRows, upsertMoneyEntries } from '@/db/money-entries';
import type { CalendarDate } from '@/lib/calendar-date';
import { UserError } from '@/lib/errors';
import type { Invoice } from '@/lib/invoices/invoice';
import { getInvoiceSnapshot } from '@/lib/invoices/invoice-snapshot';
import { getOwedExtrasCents, type InvoiceState, type InvoiceView } from '@/lib/invoices/invoice-state';
import { buildMoneyEntry } from '@/lib/money-entry';
import type { Payment } from '@/lib/payment';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { loadInvoiceView, loadInvoiceViews } from './invoice-views';
import { assertNotAwaitingPayment } from './save-invoice';
import { removeBookingPayment, writeBookingPayment } from '../money/booking-payments';

/** Saves the fields that `applyChange` returns, if the invoice is in one of `allowedStates`. */
async function changeInvoice(
  context: ServiceContext,
  id: string,
  allowedStates: InvoiceState[],
  applyChange: (invoice: InvoiceView, db: Db) => Partial<Invoice> | Promise<Partial<Invoice>>,
) {
  assertFeature(context, 'invoices');
  await context.database.runTransaction(async (db) => {
    const invoice = await loadInvoiceView(context, db, id);
    if (!allowedStates.includes(invoice.state)) {
      throw new UserError('This invoice has changed in the meantime, so nothing was saved.');
    }
    await upsertInvoices(db, [{ ...invoice, ...(await applyChange(invoice, db)) }]);
  });
}

export function markInvoiceSent(context: ServiceContext, id: string) {
  return changeInvoice(context, id, ['draft'], async (invoice, db) => {
    // An earlier invoice can have reopened since this draft was saved.
    const bookingInvoices = await loadInvoiceViews(context, db, matchBookingInvoices(invoice.bookingId));
    bookingInvoices.forEach(assertNotAwaitingPayment);
    return {
      status: 'sent',
      snapshot: getInvoiceSnapshot(invoice, context.settingsStore.getState().invoiceSender),
    };
  });
}

/** Undoes `markInvoiceSent`. An invoice that was sent with nothing open is already in the state `paid`. */
export function markInvoiceUnsent(context: ServiceContext, id: string) {
  return changeInvoice(context, id, ['sent', 'overdue', 'paid'], (invoice) => {
    if (invoice.status === 'paid') throw new UserError('This invoice is marked paid, so it stays sent.');
    return { status: 'draft', snapshot: null };
  });
}

export function voidInvoice(context: ServiceContext, id: string) {
  return changeInvoice(context, id, ['sent', 'overdue'], () => ({ status: 'void' }));
}

interface InvoicePayment extends Pick<Payment, 'date' | 'method'> {
  /** True when the user already entered the extra lines as income. */
  areExtrasRecorded?: boolean;
}

/** Records what is open of the fee as gig pay. Returns the payment's id, or null when nothing is open. */
async function writeFeePayment(
  context: ServiceContext,
  db: Db,
  invoice: InvoiceView,
  { date, method }: InvoicePayment,
) {
  if (invoice.openFeeCents === 0) return null;
  const id = context.ports.device.createId();
  await writeBookingPayment(db, {
    id,
    bookingId: invoice.bookingId,
    date,
    method,
    amountCents: invoice.openFeeCents,
  });
  return id;
}

/** Records what is open of the extra lines in the invoice's one income entry, and returns the entry's id. */
async function writeExtrasEntry(context: ServiceContext, db: Db, invoice: InvoiceView, date: CalendarDate) {
  const openExtrasCents = getOwedExtrasCents(invoice);
  if (openExtrasCents === 0) return invoice.entryId;
  const entry = buildMoneyEntry({
    id: invoice.entryId ?? context.ports.device.createId(),
    kind: 'income',
    date,
    bookingId: invoice.bookingId,
    amountCents: invoice.entryCents + openExtrasCents,
    vendor: invoice.billToName,
    note: `${invoice.number}: ${invoice.extraLines.map((line) => line.description).join(', ')}`,
  });
  await upsertMoneyEntries(db, [entry]);
  return entry.id;
}

/** Records what is open of `invoice` inside the caller's transaction, and returns the invoice to save. */
export async function writeInvoicePayment(
  context: ServiceContext,
  db: Db,
  invoice: InvoiceView,
  payment: InvoicePayment,
): Promise<Invoice> {
  return {
    ...invoice,
    status: 'paid',
    paymentId: await writeFeePayment(context, db, invoice, payment),
    entryId: payment.areExtrasRecorded
      ? invoice.entryId
      : await writeExtrasEntry(context, db, invoice, payment.date),
  };
}

export function markInvoicePaid(context: ServiceContext, id: string, payment: InvoicePayment) {
  return changeInvoice(context, id, ['sent', 'overdue'], (invoice, db) =>
    writeInvoicePayment(context, db, invoice, payment),
  );
}

/** Removes what `markInvoicePaid` recorded, and no payment that was recorded elsewhere. */
export function markInvoiceUnpaid(context: ServiceContext, id: string) {
  return changeInvoice(context, id, ['paid'], async ({ bookingId, paymentId, entryId }, db) => {
    if (paymentId) await removeBookingPayment(db, { id: paymentId, bookingId });
    if (entryId) await deleteMoneyEntryRows(db, [entryId]);
    return { status: 'sent', paymentId: null, entryId: null };
  });
}
