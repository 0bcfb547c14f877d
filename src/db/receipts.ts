import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { Db } from './database';
import { moneyEntries } from './schema/money';

export async function selectReceiptPhotoIds(db: Db): Promise<string[]> {
  const rows = await db
    .select({ photoId: moneyEntries.receiptPhotoId })
    .from(moneyEntries)
    .where(isNotNull(moneyEntries.receiptPhotoId));
  return rows.flatMap((row) => row.photoId ?? []);
}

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
