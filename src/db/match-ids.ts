import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, for any number of `ids`: they travel as one parameter, and SQLite allows only 32,766. */
export function matchIds(column: SQLWrapper, ids: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}
