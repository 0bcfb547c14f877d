import { matchBookingIds } from '@/db/booking-conditions';
import { selectBookingDetails } from '@/db/booking-details';
import type { Db } from '@/db/database';
import { selectUnsettledBookingIds } from '@/db/unsettled-bookings';
import type { BookingDetail } from '@/lib/booking';
import { getYearRange } from '@/lib/calendar-date';
import type { Page } from '@/lib/page';
import type { LedgerRecord } from '@/lib/taxes/ledger';
import type { PeriodSummary } from '@/lib/taxes/ledger-groups';
import { TAX_ITEMS, TAX_LINE_IDS_BY_ITEM } from '@/lib/taxes/schedule-c';
import { listUsedLines, summarizeAmounts, type TaxLine } from '@/lib/taxes/tax-summary';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { loadLedger, loadPeriodSummary } from './ledger';

const UNSETTLED_PREVIEW_PAGE = { offset: 0, limit: 3 };

/** Past bookings with an open balance or unpaid cuts. */
interface UnsettledPage {
  /** Of all pages. */
  unsettledCount: number;
  /** Newest first. */
  unsettledBookings: BookingDetail[];
}

async function loadUnsettledPage(
  context: ServiceContext,
  db: Db,
  year: number,
  page: Page,
): Promise<UnsettledPage> {
  const ids = await selectUnsettledBookingIds(
    db,
    context.ports.device.getNowMs(),
    getYearRange(year).endDate,
  );
  const bookings = await selectBookingDetails(
    db,
    matchBookingIds(ids.slice(page.offset, page.offset + page.limit)),
  );
  return { unsettledCount: ids.length, unsettledBookings: bookings.reverse() };
}

export async function listUnsettledBookings(
  context: ServiceContext,
  year: number,
  page: Page,
): Promise<BookingDetail[]> {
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
