import { matchBookingIds } from '@/db/booking-conditions';
import { selectBookingDetails } from '@/db/booking-details';
import type { Db } from '@/db/database';
import { selectUnsettledBookingIds } from '@/db/unsettled-bookings';
import { type CalendarDate, getYearRange } from '@/lib/calendar-date';
import { type BillableBooking, buildBillableBooking } from '@/lib/invoices/invoice-state';
import type { Page } from '@/lib/page';
import type { LedgerRecord } from '@/lib/taxes/ledger';
import type { PeriodSummary } from '@/lib/taxes/ledger-groups';
import { TAX_ITEMS, TAX_LINE_IDS_BY_ITEM } from '@/lib/taxes/schedule-c';
import { listUsedLines, summarizeAmounts, type TaxLine } from '@/lib/taxes/tax-summary';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { loadLedger, loadPeriodSummary } from './ledger';
import { loadAwaitedInvoices } from '../invoices/invoice-views';

const UNSETTLED_PREVIEW_PAGE = { offset: 0, limit: 3 };

/** Past bookings with an open balance or unpaid cuts. */
interface UnsettledPage {
  /** Of all pages. */
  unsettledCount: number;
  /** Newest first. */
  unsettledBookings: BillableBooking[];
}

/** The past bookings up to `latestDate` on which money is open, and the invoices that await payment. */
export async function loadUnsettledIds(context: ServiceContext, db: Db, latestDate: CalendarDate) {
  const sentInvoices = await loadAwaitedInvoices(context, db);
  const invoicedIds = sentInvoices.map((invoice) => invoice.bookingId);
  const ids = await selectUnsettledBookingIds(db, context.ports.device.getNowMs(), latestDate, invoicedIds);
  return { ids, sentInvoices };
}

async function loadUnsettledPage(
  context: ServiceContext,
  db: Db,
  year: number,
  page: Page,
): Promise<UnsettledPage> {
  const { ids, sentInvoices } = await loadUnsettledIds(context, db, getYearRange(year).endDate);
  const bookings = await selectBookingDetails(
    db,
    matchBookingIds(ids.slice(page.offset, page.offset + page.limit)),
  );
  return {
    unsettledCount: ids.length,
    unsettledBookings: bookings.reverse().map((booking) => buildBillableBooking(booking, sentInvoices)),
  };
}

export async function listUnsettledBookings(
  context: ServiceContext,
  year: number,
  page: Page,
): Promise<BillableBooking[]> {
  assertFeature(context, 'taxYear');
  return (await context.database.runQuery((db) => loadUnsettledPage(context, db, year, page)))
    .unsettledBookings;
}

export interface TaxYear extends PeriodSummary, UnsettledPage {
  year: number;
}

export async function getTaxYear(context: ServiceContext, year: number): Promise<TaxYear> {
  assertFeature(context, 'taxYear');
  return context.database.runQuery(async (db) => ({
    year,
    ...(await loadPeriodSummary(context, db, getYearRange(year))),
    ...(await loadUnsettledPage(context, db, year, UNSETTLED_PREVIEW_PAGE)),
  }));
}

export interface TaxLineDetail extends TaxLine {
  /** Newest first. */
  records: LedgerRecord[];
}

/** Returns null when the line has no records in `year`. */
export async function getTaxLineDetail(
  context: ServiceContext,
  year: number,
  lineId: string,
): Promise<TaxLineDetail | null> {
  assertFeature(context, 'taxYear');
  const items = TAX_ITEMS.filter((item) => TAX_LINE_IDS_BY_ITEM[item] === lineId);
  const records = await context.database.runQuery((db) => loadLedger(context, db, getYearRange(year), items));
  const [line] = listUsedLines(summarizeAmounts(records));
  return line ? { ...line, records: records.reverse() } : null;
}
