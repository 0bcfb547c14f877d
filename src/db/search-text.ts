import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { joinParts, normalizeText } from '@/lib/text';

/**
 * Builds the `search_text` column: the normalized `fields`, one per line. The record's name comes
 * first, so the column also sorts by name.
 */
export function buildSearchText(...fields: (string | null)[]): string {
  return joinParts(
    fields.map((field) => field && normalizeText(field)),
    '\n',
  );
}

/** Matches rows whose `column` contains every word of `query`. `instr` treats `%` and `_` as text. */
export function matchSearchText(column: SQLWrapper, query: string): SQL | undefined {
  const words = normalizeText(query).split(' ').filter(Boolean);
  return and(...words.map((word) => sql`instr(${column}, ${word}) > 0`));
}

/** Returns the columns that make up a table's record type. */
export function omitSearchText<Columns extends { searchText: unknown }>(columns: Columns) {
  const { searchText, ...recordColumns } = columns;
  return recordColumns;
}
