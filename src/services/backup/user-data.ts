import { z } from 'zod';

import { selectPersonIds } from '@/db/backup-records';
import type { Db } from '@/db/database';
import type { SqlConnection } from '@/ports/sqlite';

import type { ServiceContext } from '../context';
import { readTaxId } from '../tax-id-store';

/** The user's data that is stored outside SQLite. `taxIds` is keyed by person id. */
export const externalValuesSchema = z.object({
  settings: z.record(z.string(), z.unknown()),
  taxIds: z.record(z.string(), z.string().nullable()),
});

type ExternalValues = z.output<typeof externalValuesSchema>;

export interface UserData extends ExternalValues {
  databaseBytes: Uint8Array;
}

/** A person of `db` who has no tax ID gets a null. */
export async function loadExternalValues(context: ServiceContext, db: Db): Promise<ExternalValues> {
  const taxIds: ExternalValues['taxIds'] = {};
  for (const personId of await selectPersonIds(db)) taxIds[personId] = await readTaxId(context, personId);
  return { settings: context.settingsStore.getState(), taxIds };
}

/** Runs `task` on a temporary database in memory. */
export async function runOnDatabaseCopy<Result>(
  { ports }: ServiceContext,
  databaseBytes: Uint8Array,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await ports.sqlite.openMemoryDatabase(databaseBytes);
  try {
    return await task(connection);
  } finally {
    await connection.closeDatabase();
  }
}
