import { OperatorError, resolveUserPath, runCommand } from '../command';
import { parseSettings } from '../settings';
import { importOsm } from './import-osm';

runCommand(async () => {
  const filePaths = process.argv.slice(2).map(resolveUserPath);
  if (filePaths.length === 0) throw new OperatorError('Usage: npm run import-osm -- FILE.osm.pbf...');

  const { DATABASE_URL: databaseUrl, ROUTING_DATA_DIRECTORY: dataDirectory } = parseSettings(process.env);
  if (!dataDirectory)
    throw new OperatorError(
      'ROUTING_DATA_DIRECTORY is missing; set it to the directory for the routing tiles',
    );

  const placeCount = await importOsm({ databaseUrl, dataDirectory, filePaths, onProgress: console.log });
  console.log(`The roads and ${placeCount} places are in service.`);
});
