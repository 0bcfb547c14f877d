import { matchDateRange } from '@/db/booking-conditions';
import { sumBookingPay } from '@/db/bookings';
import type { DateRange } from '@/lib/calendar-date';
import type { PeriodSummary } from '@/lib/taxes/ledger-groups';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { loadPeriodSummary } from '../taxes/ledger';

/** What the exports of a period would contain. */
interface ExportOverview extends PeriodSummary {
  bookingCount: number;
}

export async function getExportOverview(context: ServiceContext, range: DateRange): Promise<ExportOverview> {
  assertFeature(context, 'exports');
  return context.database.runQuery(async (db) => {
    const { bookingCount } = await sumBookingPay(db, matchDateRange(range));
    return { ...(await loadPeriodSummary(context, db, range)), bookingCount };
  });
}
