import { and, desc, eq, sql } from 'drizzle-orm';

import type { Db } from './database';
import { moneyEntries } from './schema/money';

/** Matches `vendor` without its case and spaces, which OCR does not preserve. */
export async function selectLastExpenseAtVendor(db: Db, vendor: string) {
  return db
    .select({ vendor: moneyEntries.vendor, category: moneyEntries.category })
    .from(moneyEntries)
    .where(
      and(
        eq(moneyEntries.kind, 'expense'),
        eq(moneyEntries.isAutomatic, false),
        sql`replace(${moneyEntries.vendor}, ' ', '') = replace(${vendor}, ' ', '') COLLATE NOCASE`,
      ),
    )
    .orderBy(desc(moneyEntries.date))
    .limit(1)
    .get();
}
