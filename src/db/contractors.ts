import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';

import type { DateRange } from '@/lib/calendar-date';
import { type ContractorTotals, PROCESSOR_METHODS } from '@/lib/taxes/contractors';

import type { Db } from './database';
import { matchPeriod } from './match-period';
import { personColumns } from './people';
import { cuts } from './schema/bookings';
import { cutPayments, moneyEntries } from './schema/money';
import { people } from './schema/people';

/** By date paid, highest total first. Archived people are included. */
export function selectContractorTotals(db: Db, range: DateRange): Promise<ContractorTotals[]> {
  const paidCents = sql<number>`sum(${cutPayments.amountCents})`;
  const processorCents = sql<number>`coalesce(${paidCents} filter (where ${inArray(cutPayments.method, PROCESSOR_METHODS)}), 0)`;
  return db
    .select({ ...personColumns, paidCents, processorCents })
    .from(cutPayments)
    .innerJoin(cuts, eq(cuts.id, cutPayments.cutId))
    .innerJoin(people, eq(people.id, cuts.personId))
    .where(matchPeriod(cutPayments, range))
    .groupBy(people.id)
    .having(ne(paidCents, 0))
    .orderBy(desc(paidCents), people.searchText);
}

export async function sumExpenseLaborCents(db: Db, range: DateRange): Promise<number> {
  const [row] = await db
    .select({ amountCents: sql<number | null>`sum(${moneyEntries.amountCents})` })
    .from(moneyEntries)
    .where(and(matchPeriod(moneyEntries, range), eq(moneyEntries.category, 'contractLabor')));
  return row?.amountCents ?? 0;
}
