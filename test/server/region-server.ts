import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { OpenMeteoMock } from './open-meteo-mock';
import { writeOsmFile } from './osm-builder';
import { createTestDatabase } from './test-database';
import { buildAustinElements, buildRoundRockElements } from './test-region';
import { startServerInstance, type TestServer } from './test-server';
import { dropDatabase } from '../../dev/server/database';
import { importOsm } from '../../server/src/import/import-osm';

export interface RegionServer extends TestServer {
  /** ROUTING_DATA_DIRECTORY. It also holds austin.osm.pbf and round-rock.osm.pbf. */
  dataDirectory: string;
  openMeteo: OpenMeteoMock;
}

/** Starts the real server with every route in service: the test region is imported, and Open-Meteo is mocked. */
export async function startRegionServer(): Promise<RegionServer> {
  const databaseUrl = await createTestDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'showtally-region-'));
  const openMeteo = new OpenMeteoMock();
  const server = await startServerInstance(databaseUrl, {
    ROUTING_DATA_DIRECTORY: dataDirectory,
    FORECAST_URL: await openMeteo.startServer(),
  });

  const austinPath = path.join(dataDirectory, 'austin.osm.pbf');
  const roundRockPath = path.join(dataDirectory, 'round-rock.osm.pbf');
  await writeOsmFile(austinPath, buildAustinElements());
  await writeOsmFile(roundRockPath, buildRoundRockElements());
  await importOsm({ databaseUrl, dataDirectory, filePaths: [austinPath, roundRockPath] });

  async function stopServer(): Promise<void> {
    await server.stopServer();
    await openMeteo.stopServer();
    await dropDatabase(databaseUrl);
    await rm(dataDirectory, { recursive: true });
  }
  return { ...server, dataDirectory, openMeteo, stopServer };
}
