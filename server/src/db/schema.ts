import {
  bigint,
  customType,
  doublePrecision,
  jsonb,
  smallint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

import { type ForecastHour } from '../weather/forecast';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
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

/** An address, a named place or a point on a street, imported from OpenStreetMap. */
export const places = pgTable(
  'places',
  {
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    name: text(),
    /** The house number as written, such as "767B". */
    houseLabel: text(),
    houseNumber: integer(),
    street: text(),
    /** Town, region and postcode, formatted. */
    locality: text().notNull(),
    nameWordCount: smallint().notNull(),
    streetWordCount: smallint().notNull(),
    lexemes: tsvector().notNull(),
  },
  (table) => [index('places_lexemes_index').using('gin', table.lexemes)],
);

/** Every word of the imported names and streets, for typo correction. */
export const placeWords = pgTable('place_words', { word: text().primaryKey() });

export const forecasts = pgTable(
  'forecasts',
  {
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    fetchedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    hours: jsonb().$type<ForecastHour[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lat, table.lng] })],
);
