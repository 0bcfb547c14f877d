import { matchDateRange } from '@/db/booking-conditions';
import { selectBookingDetails } from '@/db/booking-details';
import { selectEntriesInRange } from '@/db/money-entries';
import { buildAudit, calculateAuditTotals } from '@/lib/books/audit';
import { listAuditChecks } from '@/lib/books/audit-checks';
import { type CalendarMonth, type DateRange, getMonth, getMonthRange, shiftMonth } from '@/lib/calendar-date';
import { groupBy } from '@/lib/collections';

import type { ServiceContext } from '../context';
import { getMileageRates } from '../settings';

const CHART_MONTH_COUNT = 6;

async function getAudit(context: ServiceContext, range: DateRange) {
  const records = await context.database.runQuery(async (db) => ({
    bookings: await selectBookingDetails(db, matchDateRange(range)),
    entries: await selectEntriesInRange(db, range),
  }));
  return {
    ...buildAudit(records, getMileageRates(context), context.ports.device.getNowMs()),
    entries: records.entries,
  };
}

export type MonthlyAudit = Awaited<ReturnType<typeof getMonthlyAudit>>;

export async function getMonthlyAudit(context: ServiceContext, month: CalendarMonth) {
  const audit = await getAudit(context, getMonthRange(month));
  return {
    ...audit,
    ...calculateAuditTotals(audit.lines),
    checks: listAuditChecks(audit.countedBookings, audit.entries),
  };
}

export type MonthTotals = Awaited<ReturnType<typeof listMonthTotals>>[number];

/** The audit's totals for the six months that end with `lastMonth`, oldest first. */
export async function listMonthTotals(context: ServiceContext, lastMonth: CalendarMonth) {
  const firstMonth = shiftMonth(lastMonth, 1 - CHART_MONTH_COUNT);
  const { lines } = await getAudit(context, {
    startDate: getMonthRange(firstMonth).startDate,
    endDate: getMonthRange(lastMonth).endDate,
  });
  const linesByMonth = groupBy(lines, (line) => getMonth(line.date));
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = shiftMonth(firstMonth, index);
    return { month, ...calculateAuditTotals(linesByMonth.get(month) ?? []) };
  });
}
