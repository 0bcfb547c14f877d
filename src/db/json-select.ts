import { type GetColumnData, SQL, sql } from 'drizzle-orm';
import { SQLiteAsyncDialect, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

// Drizzle renders each selected column on every query and maps each cell in JavaScript, which takes most
// of a query's time on a phone. A wide or nested record is therefore selected as one JSON value.

type JsonField = SQLiteColumn | SQL;

type JsonRecord<Fields extends Record<string, JsonField>> = {
  [Key in keyof Fields]: Fields[Key] extends SQL<infer Value>
    ? Value
    : GetColumnData<Fields[Key] & SQLiteColumn>;
};

const dialect = new SQLiteAsyncDialect({ casing: 'snake_case' });

function toJsonValue(field: JsonField): JsonField {
  if (field instanceof SQL) return field;
  if (field.dataType === 'boolean')
    return sql`json(case ${field} when 1 then 'true' when 0 then 'false' end)`;
  return field.dataType === 'json' ? sql`json(${field})` : field;
}

export function buildJsonObject<Fields extends Record<string, JsonField>>(
  fields: Fields,
): SQL<JsonRecord<Fields>> {
  const pairs = Object.entries(fields).map(([key, field]) => sql`${key}, ${toJsonValue(field)}`);
  return sql`json_object(${sql.join(pairs, sql`, `)})`;
}

/** A subquery that yields one `element` per row of `source`, which is a FROM clause with its WHERE. */
export function buildJsonArray<Element>(
  element: SQL<Element>,
  source: SQL,
  order: SQLiteColumn | SQL,
): SQL<Element[]> {
  return sql`json((select json_group_array(${element} order by ${order}) ${source}))`;
}

/** Renders `json` once, as a selection for `db.select` whose rows go to `readRecords`. */
export function defineJsonSelection<Value>(json: SQL<Value>) {
  const renderedSql = dialect.sqlToQuery(sql`${json}`.inlineParams()).sql;
  return { record: sql.raw(renderedSql).mapWith((text: string): Value => JSON.parse(text)) };
}

export async function readRecords<Value>(query: PromiseLike<{ record: Value }[]>): Promise<Value[]> {
  return (await query).map((row) => row.record);
}
