import { runWithConnection } from '../../server/src/db/database';

/** Returns every value of every table as text. Binary values are decoded, so plaintext in them shows. */
export function dumpDatabase(databaseUrl: string): Promise<string> {
  return runWithConnection(databaseUrl, async (client) => {
    const tables = await client.query<{ name: string }>(
      `SELECT format('%I.%I', schemaname, relname) AS name FROM pg_stat_user_tables`,
    );
    const lines: string[] = [];
    for (const { name } of tables.rows) {
      const { rows } = await client.query<unknown[]>({ text: `SELECT * FROM ${name}`, rowMode: 'array' });
      for (const value of rows.flat())
        lines.push(Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value));
    }
    return lines.join('\n');
  });
}
