import { matchDateRange } from '@/db/booking-conditions';
import { sumBookingPay } from '@/db/bookings';
import type { DateRange } from '@/lib/calendar-date';
import type { MoneyEntry } from '@/lib/money-entry';
import { isTrip } from '@/lib/taxes/ledger';
import { summarizeLedger, type TaxSummary } from '@/lib/taxes/tax-summary';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { loadLedger } from '../taxes/ledger';

/** What the exports of a period would contain. */
export interface ExportOverview extends TaxSummary {
  trips: MoneyEntry[];
  bookingCount: number;
}

export async function getExportOverview(context: ServiceContext, range: DateRange): Promise<ExportOverview> {
  assertFeature(context, 'exports');
  return context.database.runQuery(async (db) => {
    const ledger = await loadLedger(context, db, range);
    const { bookingCount } = await sumBookingPay(db, matchDateRange(range));
    return {
      ...summarizeLedger(ledger),
      trips: ledger.filter(isTrip).map((trip) => trip.entry),
      bookingCount,
    };
  });
}
