import type { BookingDetail } from '@/lib/booking';
import { getYearRange } from '@/lib/calendar-date';
import type { MoneyEntry } from '@/lib/money-entry';
import { isTrip, type LedgerRecord } from '@/lib/taxes/ledger';
import {
  listLineRecords,
  listUsedLines,
  summarizeLedger,
  type TaxLine,
  type TaxSummary,
} from '@/lib/taxes/tax-summary';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { loadLedger } from './ledger';
import { listUnsettledBookings, loadUnsettledCount } from './unsettled-bookings';

const UNSETTLED_PREVIEW_PAGE = { offset: 0, limit: 3 };

export interface TaxYear extends TaxSummary {
  year: number;
  trips: MoneyEntry[];
  unsettledCount: number;
  /** The newest few of `unsettledCount`. */
  unsettledBookings: BookingDetail[];
}

export async function getTaxYear(context: ServiceContext, year: number): Promise<TaxYear> {
  assertFeature(context, 'taxYear');
  const range = getYearRange(year);
  const unsettledBookings = await listUnsettledBookings(context, year, UNSETTLED_PREVIEW_PAGE);
  return context.database.runQuery(async (db) => {
    const ledger = await loadLedger(context, db, range);
    return {
      ...summarizeLedger(ledger),
      year,
      trips: ledger.filter(isTrip).map((trip) => trip.entry),
      unsettledCount: await loadUnsettledCount(context, db, range.endDate),
      unsettledBookings,
    };
  });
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
  const ledger = await context.database.runQuery((db) => loadLedger(context, db, getYearRange(year)));
  const records = listLineRecords(ledger, lineId).reverse();
  const [line] = listUsedLines(summarizeLedger(records));
  return line ? { ...line, records } : null;
}
