import { expect } from 'vitest';

import { queryDatabase } from './test-database';

const OPEN_UPLOADS_QUERY =
  'SELECT id FROM blobs EXCEPT SELECT blob_id FROM snapshots EXCEPT SELECT blob_id FROM photos';

/** Waits until exactly `count` uploads have reserved storage and are not committed. */
export async function waitForOpenUploads(databaseUrl: string, count: number): Promise<void> {
  await expect
    .poll(() => queryDatabase(databaseUrl, OPEN_UPLOADS_QUERY), { timeout: 20_000 })
    .toHaveLength(count);
}
