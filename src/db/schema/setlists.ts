import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBookingReference } from './bookings';

export const songs = sqliteTable(
  'songs',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    artist: text().notNull(),
    key: text().notNull(),
    genre: text().notNull(),
    tuning: text().notNull(),
    durationSeconds: integer(),
    tempoBpm: integer(),
    normalizedTitle: text().notNull(),
    normalizedArtist: text().notNull(),
    normalizedGenre: text().notNull(),
    searchText: text().notNull(),
    // The long columns come last, so that SQLite reads a list's columns without their overflow pages.
    notes: text().notNull(),
    lyrics: text().notNull(),
  },
  (table) => [
    index('songs_by_search_text').on(table.searchText),
    index('songs_by_title').on(table.normalizedTitle),
    index('songs_by_artist').on(table.normalizedArtist, table.searchText),
    index('songs_by_genre').on(table.normalizedGenre, table.searchText),
    index('songs_by_key').on(table.key, table.searchText),
  ],
);

export const setlists = sqliteTable(
  'setlists',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    updatedAtMs: integer().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('setlists_by_update').on(table.updatedAtMs)],
);

function defineSetlistReference() {
  return text()
    .notNull()
    .references(() => setlists.id, { onDelete: 'cascade' });
}

export const setlistSections = sqliteTable(
  'setlist_sections',
  {
    id: text().primaryKey(),
    setlistId: defineSetlistReference(),
    name: text().notNull(),
    isCollapsed: integer({ mode: 'boolean' }).notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [index('setlist_sections_by_setlist').on(table.setlistId, table.sortIndex)],
);

export const setlistEntries = sqliteTable(
  'setlist_entries',
  {
    id: text().primaryKey(),
    sectionId: text()
      .notNull()
      .references(() => setlistSections.id, { onDelete: 'cascade' }),
    songId: text()
      .notNull()
      .references(() => songs.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
  },
  (table) => [
    index('setlist_entries_by_section').on(table.sectionId, table.sortIndex),
    index('setlist_entries_by_song').on(table.songId),
  ],
);

export const bookingSetlists = sqliteTable(
  'booking_setlists',
  { bookingId: defineBookingReference().primaryKey(), setlistId: defineSetlistReference() },
  (table) => [index('booking_setlists_by_setlist').on(table.setlistId)],
);
