import {
  bigint,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The tokens that have started a backup. */
export const installs = pgTable('installs', { tokenHash: text().primaryKey() });

/** One uploaded ciphertext. The row reserves its quota from the start of the upload. */
export const blobs = pgTable(
  'blobs',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    tokenHash: text()
      .notNull()
      .references(() => installs.tokenHash),
    kind: text({ enum: ['snapshot', 'photo'] }).notNull(),
    sizeBytes: integer().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('blobs_token_hash_index').on(table.tokenHash, table.kind)],
);

function referenceBlob() {
  return bigint({ mode: 'number' })
    .notNull()
    .references(() => blobs.id, { onDelete: 'cascade' });
}

export const blobChunks = pgTable(
  'blob_chunks',
  { blobId: referenceBlob(), offsetBytes: integer().notNull(), bytes: bytea().notNull() },
  (table) => [primaryKey({ columns: [table.blobId, table.offsetBytes] })],
);

/** One row: the sum of `blobs.size_bytes`. */
export const storageUsage = pgTable('storage_usage', {
  id: integer().primaryKey().default(1),
  totalBytes: bigint({ mode: 'number' }).notNull(),
});

export const snapshots = pgTable('snapshots', {
  blobId: referenceBlob().primaryKey(),
  // One sequence for all tokens, so that a revision is not reused after a backup is deleted.
  revision: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
  idempotencyKey: text().notNull(),
  sha256: text().notNull(),
});

export const photos = pgTable(
  'photos',
  {
    blobId: referenceBlob().primaryKey(),
    photoId: text().notNull(),
    deletedAt: timestamp({ withTimezone: true }),
  },
  (table) => [index('photos_photo_id_index').on(table.photoId)],
);
