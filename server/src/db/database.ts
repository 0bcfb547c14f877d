import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { type PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { OperatorError } from '../command';

const CONNECTION_TIMEOUT_MS = 10_000;
const MIGRATIONS_DIRECTORY = path.resolve(fileURLToPath(import.meta.url), '../../../migrations');

/** The first key of each advisory lock. */
export const LOCK_CLASSES = { migration: 1, backup: 2, osmImport: 3 };

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
type DatabasePool = Database & { $client: pg.Pool };

/** Runs `task` on a dedicated connection, whose advisory locks and temporary tables end with it. */
export async function runWithConnection<T>(
  databaseUrl: string,
  task: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or correct DATABASE_URL.`,
    );
  });
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}

/** Applies pending migrations. Instances that start together run them one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (client) => {
    await client.query('SELECT pg_advisory_lock($1, 0)', [LOCK_CLASSES.migration]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}

export function openDatabase(databaseUrl: string, onConnectionError: (error: Error) => void): DatabasePool {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without a listener, a lost connection ends the process. The pool listens to idle clients only.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}.`);
  return row;
}
