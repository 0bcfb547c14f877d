import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { writeOsmFile } from './osm-builder';
import { type RegionServer, startRegionServer } from './region-server';
import { spawnEntryPoint } from './server-process';
import { TestClient } from './test-client';
import { AUSTIN_TILE_PATH, buildRoundRockElements, TEST_POINTS } from './test-region';
import { LOCK_CLASSES, runWithConnection } from '../../server/src/db/database';
import { importOsm } from '../../server/src/import/import-osm';

const AUSTIN_IN_SERVICE = { matchPrecision: 'address', driveTimeStatuses: new Set([200]) };

let server: RegionServer;
let client: TestClient;

async function startServer() {
  server = await startRegionServer();
  client = new TestClient(server.url);
  return server.stopServer;
}

function getDataPath(fileName: string): string {
  return path.join(server.dataDirectory, fileName);
}

function importFiles(...fileNames: string[]): Promise<number> {
  return importOsm({ ...server, filePaths: fileNames.map(getDataPath) });
}

/** Sends enough route requests to reach each of Valhalla's threads. */
async function probeAustin() {
  const { body } = await client.geocode('500 Pecan St, Austin');
  const driveTimes = await Promise.all(
    Array.from({ length: 8 }, () => client.getDriveTime(TEST_POINTS.blueHeron, TEST_POINTS.pecan500)),
  );
  return {
    matchPrecision: body.matchPrecision,
    driveTimeStatuses: new Set(driveTimes.map(({ status }) => status)),
  };
}

describe('a failed import', () => {
  beforeAll(startServer);

  test.each<[string, (bytes: Buffer) => Buffer]>([
    ['truncated', (bytes) => bytes.subarray(0, -20)],
    ['corrupt', (bytes) => bytes.fill(0xff, bytes.length - 40, bytes.length - 20)],
    ['empty', () => Buffer.alloc(0)],
    ['XML', () => Buffer.from('<?xml version="1.0"?><osm></osm>')],
  ])('names a file that is %s, and leaves the previous data in service', async (_, damage) => {
    await writeFile(getDataPath('bad.osm.pbf'), damage(await readFile(getDataPath('round-rock.osm.pbf'))));

    await expect(importFiles('bad.osm.pbf')).rejects.toThrow(
      'bad.osm.pbf is missing, truncated or not an OSM',
    );

    expect(await probeAustin()).toEqual(AUSTIN_IN_SERVICE);
  });

  test('leaves the previous data in service when the file has no roads', async () => {
    const nodes = buildRoundRockElements().filter(({ type }) => type === 'node');
    await writeOsmFile(getDataPath('nodes.osm.pbf'), nodes);

    await expect(importFiles('nodes.osm.pbf')).rejects.toThrow('roads');

    expect(await probeAustin()).toEqual(AUSTIN_IN_SERVICE);
  });

  test('names a missing file', async () => {
    await expect(importFiles('absent.osm.pbf')).rejects.toThrow('absent.osm.pbf is missing');
  });

  test('refuses to run beside another import', async () => {
    await runWithConnection(server.databaseUrl, async (otherImport) => {
      await otherImport.query('SELECT pg_advisory_lock($1, 0)', [LOCK_CLASSES.osmImport]);

      await expect(importFiles('austin.osm.pbf')).rejects.toThrow('Another import is running');
    });
  });
});

describe('overlapping files', () => {
  beforeAll(startServer);

  test('add a shared road once', async () => {
    const expectedTile = await client.getText(AUSTIN_TILE_PATH);

    await importFiles('austin.osm.pbf', 'round-rock.osm.pbf', 'austin.osm.pbf');

    expect(await client.getText(AUSTIN_TILE_PATH)).toBe(expectedTile);
  });
});

describe('the command, run beside a live server with a path relative to the user', () => {
  let outputLines: string[];

  beforeAll(startServer);
  beforeAll(async () => {
    await importFiles('austin.osm.pbf');
    await probeAustin();
    const environment = {
      DATABASE_URL: server.databaseUrl,
      ROUTING_DATA_DIRECTORY: '.',
      INIT_CWD: server.dataDirectory,
    };
    ({ outputLines } = await spawnEntryPoint('server/src/import/main.ts', environment, ['round-rock.osm.pbf'])
      .result);
  });

  test('prints its progress', () => {
    expect(outputLines).toContain('Reading nodes of round-rock.osm.pbf: 100%');
  });

  test('puts the new roads in service', async () => {
    const from = TEST_POINTS.roundRockPecan100;

    expect((await client.getDriveTime(from, { ...from, lat: from.lat + 0.004 })).status).toBe(200);
  });

  test('takes the previous data out of service', async () => {
    expect(await probeAustin()).toEqual({ matchPrecision: 'town', driveTimeStatuses: new Set([404]) });
  });

  test('keeps the tiles of the last two imports only', async () => {
    const names = await readdir(server.dataDirectory);

    expect(names.filter((name) => name.startsWith('tiles-'))).toHaveLength(2);
  });
});
