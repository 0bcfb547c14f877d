import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const people = sqliteTable(
  'people',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    isArchived: integer({ mode: 'boolean' }).notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('people_by_name').on(table.isArchived, table.searchText)],
);

export const bands = sqliteTable('bands', {
  id: text().primaryKey(),
  name: text().notNull(),
  isSplitEvenly: integer({ mode: 'boolean' }).notNull(),
  searchText: text().notNull(),
});

export const bandMembers = sqliteTable(
  'band_members',
  {
    bandId: text()
      .notNull()
      .references(() => bands.id, { onDelete: 'cascade' }),
    personId: text()
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
    shareBasisPoints: integer().notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.bandId, table.personId] })],
);
