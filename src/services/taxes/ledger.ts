import type { Db } from '@/db/database';
import { selectLedgerGroups, selectLedgerSources } from '@/db/ledger';
import type { DateRange } from '@/lib/calendar-date';
import { buildLedger, type LedgerRecord } from '@/lib/taxes/ledger';
import { type PeriodSummary, summarizeLedgerGroups } from '@/lib/taxes/ledger-groups';
import { TAX_ITEMS } from '@/lib/taxes/schedule-c';

import type { ServiceContext } from '../context';
import { getMileageRates } from '../settings';

/** Loads the records of `range` that count as one of `items`, oldest first. */
export async function loadLedger(
  context: ServiceContext,
  db: Db,
  range: DateRange,
  items = TAX_ITEMS,
): Promise<LedgerRecord[]> {
  const ledger = buildLedger(await selectLedgerSources(db, range, items), getMileageRates(context));
  return ledger.filter((record) => items.includes(record.taxItem));
}

export async function loadPeriodSummary(
  context: ServiceContext,
  db: Db,
  range: DateRange,
): Promise<PeriodSummary> {
  return summarizeLedgerGroups(await selectLedgerGroups(db, range), getMileageRates(context));
}
