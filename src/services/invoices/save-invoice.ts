import type { Db } from '@/db/database';
import { deleteInvoiceRow, insertInvoiceNumber, isInvoiceNumberUsed, upsertInvoices } from '@/db/invoices';
import type { Booking } from '@/lib/booking';
import { requireRecord, UserError } from '@/lib/errors';
import type { InvoiceInput } from '@/lib/invoices/invoice-form';
import { type InvoiceView, isAwaitingPayment } from '@/lib/invoices/invoice-state';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { type InvoiceDraft, loadInvoiceDraft } from './invoice-draft';

export function assertNotCancelled({ status }: Booking) {
  if (status === 'cancelled') throw new UserError('This gig is cancelled, so nothing is owed for it.');
}

/** Guards a new invoice against `otherInvoice` of the same booking. */
export function assertNotAwaitingPayment(otherInvoice: InvoiceView) {
  if (isAwaitingPayment(otherInvoice)) {
    throw new UserError(`${otherInvoice.number} is already out for this gig. Void it to write a new one.`);
  }
}

function assertBillable({ booking, openInvoice }: InvoiceDraft, input: InvoiceInput) {
  assertNotCancelled(booking);
  if (openInvoice) assertNotAwaitingPayment(openInvoice);
  if (booking.payCents === 0 && input.extraLines.length === 0) {
    throw new UserError('There’s nothing to bill yet. Set the gig’s pay, or add a line.');
  }
}

async function reserveNumber(db: Db, number: string) {
  if (await isInvoiceNumberUsed(db, number)) {
    throw new UserError(`You’ve used the number ${number} before. Choose another.`);
  }
  await insertInvoiceNumber(db, number);
}

/** Creates the booking's draft, or edits the one that it has. Returns the invoice's id. */
export async function saveInvoice(
  context: ServiceContext,
  bookingId: string,
  input: InvoiceInput,
): Promise<string> {
  assertFeature(context, 'invoices');
  return context.database.runTransaction(async (db) => {
    const draft = requireRecord(await loadInvoiceDraft(context, db, bookingId), 'gig');
    assertBillable(draft, input);
    const { openInvoice, uncreditedCents } = draft;
    if (input.number !== openInvoice?.number) await reserveNumber(db, input.number);
    const id = openInvoice?.id ?? context.ports.device.createId();
    await upsertInvoices(db, [
      {
        ...input,
        id,
        bookingId,
        uncreditedCents,
        status: 'draft',
        snapshot: null,
        paymentId: null,
        entryId: null,
      },
    ]);
    return id;
  });
}

/** The money that was recorded for the invoice stays in the books, and its number stays used. */
export function deleteInvoice({ database }: ServiceContext, id: string) {
  return database.runTransaction((db) => deleteInvoiceRow(db, id));
}
