import { between, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DateRange } from '@/lib/calendar-date';

/** Matches the rows of `table` whose `date` is within `range`, both ends included. */
export function matchPeriod(table: { date: SQLiteColumn }, range: DateRange): SQL {
  return between(table.date, range.startDate, range.endDate);
}
