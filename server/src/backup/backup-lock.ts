import { sql } from 'drizzle-orm';

import { type Database, LOCK_CLASSES } from '../db/database';

/** Runs `task` in a transaction that excludes other writers of the same backup, on every instance. */
export function runWithBackupLock<T>(
  database: Database,
  tokenHash: string,
  task: (transaction: Database) => Promise<T>,
): Promise<T> {
  return database.transaction(async (transaction) => {
    await transaction.execute(
      sql`SELECT pg_advisory_xact_lock(${LOCK_CLASSES.backup}, hashtext(${tokenHash}))`,
    );
    return task(transaction);
  });
}
