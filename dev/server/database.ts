import { runWithConnection } from '../../server/src/db/database';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://showtally:showtally@localhost:5432/showtally_dev';

/** Returns the URL of the database `name` on the same server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${client.escapeIdentifier(name)}`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(`DROP DATABASE ${client.escapeIdentifier(getDatabaseName(databaseUrl))}`),
  );
}
