import { matchReceivable, selectOpenCuts } from '@/db/balances';
import { selectBookingDetails } from '@/db/booking-details';
import type { Db } from '@/db/database';
import { selectPersonPayments } from '@/db/payments';
import type { AttentionItem } from '@/lib/attention';
import { getBookingName } from '@/lib/booking';
import { sumByPerson, sumByYear } from '@/lib/books/open-cuts';
import { isBalanceOverdue } from '@/lib/books/payment-status';
import { getYear, getYearRange } from '@/lib/calendar-date';
import { formatRelativeDate } from '@/lib/date-format';
import { type BillableBooking, buildBillableBooking } from '@/lib/invoices/invoice-state';

import { assertFeature } from '../access';
import { getToday, type ServiceContext } from '../context';
import { loadAwaitedInvoices } from '../invoices/invoice-views';

export interface Receivable extends BillableBooking {
  isOverdue: boolean;
}

async function loadReceivables(context: ServiceContext, db: Db): Promise<Receivable[]> {
  const nowMs = context.ports.device.getNowMs();
  const today = getToday(context);
  const sentInvoices = await loadAwaitedInvoices(context, db);
  const invoicedIds = sentInvoices
    .filter((invoice) => invoice.depositCents === null)
    .map((invoice) => invoice.bookingId);
  const bookings = await selectBookingDetails(db, matchReceivable(nowMs, invoicedIds));
  return bookings
    .map((booking) => buildBillableBooking(booking, sentInvoices))
    .map((booking) => ({ ...booking, isOverdue: isBalanceOverdue(booking, nowMs, today) }));
}

/** The gigs behind "Owed to you", oldest first. */
export function listReceivables(context: ServiceContext): Promise<Receivable[]> {
  return context.database.runQuery((db) => loadReceivables(context, db));
}

/** A gig that is not wrapped up, or whose invoice awaits payment, already has a row of that kind. */
export async function loadOverdueBalanceItems(context: ServiceContext, db: Db): Promise<AttentionItem[]> {
  const today = getToday(context);
  return (await loadReceivables(context, db))
    .filter((booking) => booking.isOverdue && booking.status === 'completed' && !booking.openInvoice)
    .map((booking) => ({
      kind: 'overdueBalance',
      recordId: booking.id,
      title: `${booking.clientName || getBookingName(booking)} owes you`,
      detail: `Played ${formatRelativeDate(booking.date, today)}`,
      amountCents: booking.owedCents,
    }));
}

/** The people behind "You owe". */
export async function listOwedPeople(context: ServiceContext) {
  assertFeature(context, 'cutPayments');
  return sumByPerson(
    await context.database.runQuery((db) => selectOpenCuts(db, context.ports.device.getNowMs())),
    [],
  );
}

export async function listBandmateTotals(context: ServiceContext, year: number) {
  assertFeature(context, 'cutPayments');
  return context.database.runQuery(async (db) => {
    const openCuts = await selectOpenCuts(db, context.ports.device.getNowMs());
    const payments = await selectPersonPayments(db, { range: getYearRange(year) });
    return sumByPerson(
      openCuts.filter((cut) => getYear(cut.date) === year),
      payments,
    );
  });
}

export async function getPersonBalance(context: ServiceContext, personId: string) {
  assertFeature(context, 'cutPayments');
  return context.database.runQuery(async (db) => {
    const openCuts = await selectOpenCuts(db, context.ports.device.getNowMs(), personId);
    return { openCuts, years: sumByYear(openCuts, await selectPersonPayments(db, { personId })) };
  });
}
