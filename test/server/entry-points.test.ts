import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { type ServerProcess, spawnEntryPoint, startServerProcess } from './server-process';
import { readResult, TestClient } from './test-client';
import { generateTestDatabaseUrl } from './test-database';
import { startTestServer } from './test-server';
import { dropDatabase } from '../../dev/server/database';
import { DAY_MS } from '../../server/src/time';

/** Names an empty socket directory, where no PostgreSQL can be listening. */
let unreachableDatabaseUrl: string;

beforeAll(async () => {
  const socketDirectory = await mkdtemp(path.join(tmpdir(), 'showtally-'));
  unreachableDatabaseUrl = `postgres://user@${encodeURIComponent(socketDirectory)}/showtally`;
  return () => rm(socketDirectory, { recursive: true });
});

async function fetchAllowedOrigin(serverUrl: string): Promise<string | null> {
  const headers = { origin: 'http://localhost:8081', 'access-control-request-method': 'PUT' };
  const response = await fetch(`${serverUrl}/backup/data`, { method: 'OPTIONS', headers });
  return response.headers.get('access-control-allow-origin');
}

describe('the production server', () => {
  test('names each missing or invalid setting', async () => {
    const { result } = spawnEntryPoint('server/src/main.ts', { PORT: 'http', FORECAST_URL: 'weather' });

    expect(await result).toEqual({
      exitCode: 1,
      outputLines: [
        expect.stringContaining('DATABASE_URL is missing'),
        expect.stringContaining('PORT must be'),
        expect.stringContaining('FORECAST_URL must be'),
      ],
    });
  });

  test('fails with one line when PostgreSQL is unreachable', async () => {
    const { result } = spawnEntryPoint('server/src/main.ts', { DATABASE_URL: unreachableDatabaseUrl });

    expect(await result).toEqual({ exitCode: 1, outputLines: [expect.stringContaining('DATABASE_URL')] });
  });

  test('allows no cross-origin request', async () => {
    const server = await startTestServer();
    onTestFinished(server.stopServer);

    expect(await fetchAllowedOrigin(server.url)).toBeNull();
  });
});

describe('the development server', () => {
  let server: ServerProcess;

  beforeAll(async () => {
    const databaseUrl = generateTestDatabaseUrl();
    server = await startServerProcess(
      { DATABASE_URL: databaseUrl, LOG_LEVEL: 'info' },
      'dev/server/index.ts',
    );
    return async () => {
      await server.stopServer();
      await dropDatabase(databaseUrl);
    };
  });

  test('creates its database', async () => {
    expect((await new TestClient(server.url).putSnapshot('books')).status).toBe(200);
  });

  test('says which stand-ins it uses', () => {
    expect(server.outputLines.filter((line) => line.includes('stand-in'))).toEqual([
      expect.stringContaining('ROUTING_DATA_DIRECTORY'),
      expect.stringContaining('FORECAST_URL'),
    ]);
  });

  test('estimates a drive time without imported roads', async () => {
    const { body } = await new TestClient(server.url).getDriveTime(
      { lat: 30, lng: -97 },
      { lat: 31, lng: -97 },
    );

    expect(body.distanceMeters).toBeGreaterThan(111_000);
  });

  test('generates weather without FORECAST_URL', async () => {
    const query = { lat: '30', lng: '-97', at: new Date(Date.now() + DAY_MS).toISOString() };

    const { body } = await readResult(new TestClient(server.url).sendGet('/weather', query));

    expect(body).toEqual({ tempF: expect.any(Number), rainChance: expect.any(Number) });
  });

  test('allows cross-origin requests, for the browser preview', async () => {
    expect(await fetchAllowedOrigin(server.url)).toBe('*');
  });

  test('prints one line and succeeds when PostgreSQL is unreachable', async () => {
    const { result } = spawnEntryPoint('dev/server/index.ts', { DATABASE_URL: unreachableDatabaseUrl });

    expect(await result).toEqual({ exitCode: 0, outputLines: [expect.stringContaining('DATABASE_URL')] });
  });
});
