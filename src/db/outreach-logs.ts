import { desc, eq } from 'drizzle-orm';

import type { OutreachLog } from '@/lib/outreach';

import type { Db } from './database';
import { outreachLogs } from './schema/venues';
import { upsertRows } from './upsert';

/** Newest first. */
export function selectOutreachLogs(db: Db, venueId: string): Promise<OutreachLog[]> {
  return db
    .select()
    .from(outreachLogs)
    .where(eq(outreachLogs.venueId, venueId))
    .orderBy(desc(outreachLogs.date), desc(outreachLogs.createdAtMs));
}

export async function upsertOutreachLogs(db: Db, records: OutreachLog[]) {
  await upsertRows(db, outreachLogs, records);
}

export async function deleteOutreachLogRow(db: Db, id: string) {
  await db.delete(outreachLogs).where(eq(outreachLogs.id, id));
}
