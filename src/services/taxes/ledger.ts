import type { Db } from '@/db/database';
import { selectLedgerSources } from '@/db/ledger';
import type { DateRange } from '@/lib/calendar-date';
import { buildLedger, type LedgerRecord } from '@/lib/taxes/ledger';

import type { ServiceContext } from '../context';
import { getMileageRates } from '../settings';

export async function loadLedger(context: ServiceContext, db: Db, range: DateRange): Promise<LedgerRecord[]> {
  return buildLedger(await selectLedgerSources(db, range), getMileageRates(context));
}
