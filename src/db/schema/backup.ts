import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BackupFailure, ReplacedSnapshot } from '@/lib/backup/backup-state';

/**
 * Keyed by backup id. A database that the system copies to a phone without the install secret
 * therefore starts a new backup, and does not report the old one as its own.
 */
export const backupStates = sqliteTable('device_backup_states', {
  id: text().primaryKey(),
  revision: integer().notNull(),
  hasChanges: integer({ mode: 'boolean' }).notNull(),
  idempotencyKey: text(),
  lastSuccessAtMs: integer(),
  hasConflict: integer({ mode: 'boolean' }).notNull(),
  failure: text({ mode: 'json' }).$type<BackupFailure>(),
  failedRunCount: integer().notNull(),
  retryAtMs: integer().notNull(),
  isRecoveryCodeSaved: integer({ mode: 'boolean' }).notNull(),
  replacedSnapshot: text({ mode: 'json' }).$type<ReplacedSnapshot>(),
});

/** A cache of the server's photo list, to count the waiting photos offline. */
export const uploadedPhotos = sqliteTable('device_uploaded_photos', { id: text().primaryKey() });

/** The photos that a restore has yet to request. */
export const photoDownloads = sqliteTable('device_photo_downloads', { id: text().primaryKey() });

/** A stack: undoing the latest restore exposes the one before it. */
export const restores = sqliteTable('device_restores', {
  id: integer().primaryKey(),
  restoredAtMs: integer().notNull(),
  undoFileName: text().notNull(),
  /** The phone's revision before the restore, if the server was ahead of it. */
  staleRevision: integer(),
});

/** Has a row from the switch of the database until the values outside SQLite are applied. */
export const restoreMarkers = sqliteTable('device_restore_markers', { encryptedValues: text().notNull() });
