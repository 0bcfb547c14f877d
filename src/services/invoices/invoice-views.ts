import type { Db } from '@/db/database';
import {
  countInvoices,
  type InvoiceCondition,
  matchBookingInvoices,
  matchInvoiceId,
  matchPossiblyUnpaid,
  selectInvoiceDetails,
} from '@/db/invoices';
import { requireRecord } from '@/lib/errors';
import { buildInvoiceView, type InvoiceView, isAwaitingPayment } from '@/lib/invoices/invoice-state';
import type { Page } from '@/lib/page';

import { getToday, type ServiceContext } from '../context';

// Reading needs no tier, so that existing invoices stay readable after a refunded purchase.

export async function loadInvoiceViews(
  context: ServiceContext,
  db: Db,
  condition: InvoiceCondition,
  page?: Page,
): Promise<InvoiceView[]> {
  const today = getToday(context);
  return (await selectInvoiceDetails(db, condition, page)).map((invoice) => buildInvoiceView(invoice, today));
}

/** Throws a `UserError` when the invoice no longer exists. */
export async function loadInvoiceView(context: ServiceContext, db: Db, id: string): Promise<InvoiceView> {
  const [invoice] = await loadInvoiceViews(context, db, matchInvoiceId(id));
  return requireRecord(invoice, 'invoice');
}

/** The drafts and sent invoices on which money is open, earliest due date first. */
export async function loadUnpaidInvoices(context: ServiceContext, db: Db): Promise<InvoiceView[]> {
  return (await loadInvoiceViews(context, db, matchPossiblyUnpaid()))
    .filter((invoice) => invoice.openCents > 0)
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}

export async function loadAwaitedInvoices(context: ServiceContext, db: Db): Promise<InvoiceView[]> {
  return (await loadUnpaidInvoices(context, db)).filter(isAwaitingPayment);
}

export async function getInvoiceView(context: ServiceContext, id: string): Promise<InvoiceView | null> {
  const [invoice] = await context.database.runQuery((db) =>
    loadInvoiceViews(context, db, matchInvoiceId(id)),
  );
  return invoice ?? null;
}

export function getInvoiceOverview(context: ServiceContext) {
  return context.database.runQuery(async (db) => ({
    invoiceCount: await countInvoices(db),
    unpaidInvoices: await loadUnpaidInvoices(context, db),
  }));
}

export function listInvoices(context: ServiceContext, page: Page): Promise<InvoiceView[]> {
  return context.database.runQuery((db) => loadInvoiceViews(context, db, undefined, page));
}

export function listBookingInvoices(context: ServiceContext, bookingId: string): Promise<InvoiceView[]> {
  return context.database.runQuery((db) => loadInvoiceViews(context, db, matchBookingInvoices(bookingId)));
}
