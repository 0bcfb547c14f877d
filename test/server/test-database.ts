import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  DEVELOPMENT_DATABASE_URL,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/server/database';
import { runWithConnection } from '../../server/src/db/database';

/** Returns the URL of a database that does not exist yet, beside the one in DATABASE_URL. */
export function generateTestDatabaseUrl(): string {
  return replaceDatabaseName(DEVELOPMENT_DATABASE_URL, `showtally_test_${randomBytes(8).toString('hex')}`);
}

/** Creates an empty database, and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const databaseUrl = generateTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  // A test database needs no durability, and waiting for the disk slows tests that run in parallel.
  await queryDatabase(
    databaseUrl,
    `ALTER DATABASE ${getDatabaseName(databaseUrl)} SET synchronous_commit = off`,
  );
  return databaseUrl;
}

export function queryDatabase(databaseUrl: string, text: string, values: unknown[] = []) {
  return runWithConnection(
    databaseUrl,
    async (client) => (await client.query<Record<string, unknown>>(text, values)).rows,
  );
}
