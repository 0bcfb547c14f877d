import { desc, eq } from 'drizzle-orm';

import { type BackupState, INITIAL_BACKUP_STATE } from '@/lib/backup/backup-state';

import type { Db } from './database';
import { backupStates, restoreMarkers, restores } from './schema/backup';

export async function selectBackupState(db: Db, backupId: string): Promise<BackupState> {
  const [state] = await db.select().from(backupStates).where(eq(backupStates.id, backupId));
  return state ?? INITIAL_BACKUP_STATE;
}

export async function upsertBackupState(db: Db, backupId: string, changes: Partial<BackupState>) {
  await db
    .insert(backupStates)
    .values({ ...INITIAL_BACKUP_STATE, ...changes, id: backupId })
    .onConflictDoUpdate({ target: backupStates.id, set: changes });
}

/** A backup without a row already counts as changed. */
export async function markBackupsChanged(db: Db) {
  await db.update(backupStates).set({ hasChanges: true });
}

export async function selectLatestRestore(db: Db) {
  const [restore] = await db.select().from(restores).orderBy(desc(restores.id)).limit(1);
  return restore ?? null;
}

export async function insertRestore(db: Db, restore: typeof restores.$inferInsert) {
  await db.insert(restores).values(restore);
}

export async function deleteRestore(db: Db, id: number) {
  await db.delete(restores).where(eq(restores.id, id));
}

export async function selectRestoreMarker(db: Db): Promise<string | null> {
  const [marker] = await db.select().from(restoreMarkers);
  return marker?.encryptedValues ?? null;
}

export async function insertRestoreMarker(db: Db, encryptedValues: string) {
  await db.insert(restoreMarkers).values({ encryptedValues });
}

export async function deleteRestoreMarker(db: Db) {
  await db.delete(restoreMarkers);
}
