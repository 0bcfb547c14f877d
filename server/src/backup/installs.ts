import { eq } from 'drizzle-orm';

import { deleteBlobs } from './blobs';
import { type Database } from '../db/database';
import { installs } from '../db/schema';

/** Returns whether the token is new. */
export async function registerToken(transaction: Database, tokenHash: string): Promise<boolean> {
  const insertedRows = await transaction
    .insert(installs)
    .values({ tokenHash })
    .onConflictDoNothing()
    .returning();
  return insertedRows.length > 0;
}

/** Deletes every snapshot and photo of the token, and its hash. */
export async function deleteInstall(transaction: Database, tokenHash: string): Promise<void> {
  await deleteBlobs(transaction, tokenHash);
  await transaction.delete(installs).where(eq(installs.tokenHash, tokenHash));
}
