import { OperatorError } from '../command';
import { readStagedFeatures, stageFeatures } from './feature-staging';
import { replacePlaces } from './place-loading';
import { buildRoutingTiles } from './routing-tiles';
import { LOCK_CLASSES, migrateDatabase, runWithConnection } from '../db/database';
import { activateTileDirectory, createTileDirectory } from '../routing/data-directory';

interface ImportOptions {
  databaseUrl: string;
  dataDirectory: string;
  filePaths: string[];
  onProgress?: (message: string) => void;
}

/** Replaces the roads and places in service with those of `filePaths`, and returns the place count. */
export async function importOsm({
  databaseUrl,
  dataDirectory,
  filePaths,
  onProgress = () => {},
}: ImportOptions): Promise<number> {
  await migrateDatabase(databaseUrl);
  // A failure closes the connection, which rolls the transaction back.
  return runWithConnection(databaseUrl, async (client) => {
    const lock = await client.query('SELECT WHERE pg_try_advisory_lock($1, 0)', [LOCK_CLASSES.osmImport]);
    if (lock.rowCount === 0) throw new OperatorError('Another import is running on this database.');

    await stageFeatures(client, filePaths, onProgress);
    const tileDirectory = await createTileDirectory(dataDirectory);
    await buildRoutingTiles(filePaths, tileDirectory, onProgress);

    await client.query('BEGIN');
    const placeCount = await replacePlaces(client, readStagedFeatures(client), onProgress);
    await client.query('COMMIT');
    await activateTileDirectory(tileDirectory);

    await client.query('VACUUM ANALYZE places, place_words');
    return placeCount;
  });
}
