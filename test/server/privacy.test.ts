import { createHash } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { dumpDatabase } from './database-dump';
import { startRegionServer } from './region-server';
import { TestClient } from './test-client';
import { queryDatabase } from './test-database';

const TOKEN = 'c0ffee42'.repeat(8);
const USER_LOCATION = { lat: 30.26543, lng: -97.74321 };

let databaseDump: string;
let requestLog: string;

async function callEveryRoute(client: TestClient): Promise<void> {
  const { lat, lng } = USER_LOCATION;
  await client.putSnapshot('ciphertext');
  await client.put('/backup/photos/a.jpg', 'ciphertext');
  await client.geocode('77 Zanzibar Way, Austin');
  await client.getDriveTime(USER_LOCATION, { lat: lat + 0.004, lng });
  await client.getDriveTime(USER_LOCATION, { lat: 0, lng });
  await client.sendGet('/tiles/14/3743/6745');
  await client.sendGet('/weather', { lat: String(lat), lng: String(lng), at: new Date().toISOString() });
  await client.sendGet('/weather', { lat: String(lat), lng: 'Zanzibar' });
  await client.sendGet('/zanzibar', { token: TOKEN });
  await client.sendGet('/backup/photos/zanzibar%zz');
}

beforeAll(async () => {
  const server = await startRegionServer();
  const client = new TestClient(server.url, TOKEN);
  const startupLineCount = server.logLines.length;

  server.openMeteo.failure = { statusCode: 400, body: `{"error":true,"reason":"No data for Zanzibar"}` };
  await callEveryRoute(client);
  server.openMeteo.reset();
  await callEveryRoute(client);
  databaseDump = await dumpDatabase(server.databaseUrl);

  // A failed query's error quotes its parameters.
  await queryDatabase(server.databaseUrl, 'DROP TABLE places, forecasts, blobs CASCADE');
  await callEveryRoute(client);
  requestLog = server.logLines.slice(startupLineCount).join('');
  return server.stopServer;
});

test.each([
  ['token', TOKEN],
  ['typed text', 'zanzibar'],
  ['latitude', '30.2654'],
  ['longitude', '97.7432'],
  ['tile address', '3743/6745'],
  ['query string', 'lat='],
  ['IP address', '127.0.0.1'],
])('keeps no %s in the database or the log', (_, text) => {
  expect(`${databaseDump}\n${requestLog}`.toLowerCase()).not.toContain(text);
});

test('stores the hash of the token', () => {
  expect(databaseDump).toContain(createHash('sha256').update(TOKEN).digest('hex'));
});

test('logs the route pattern of a request', () => {
  expect(requestLog).toContain('"route":"/tiles/:z/:x/:y"');
});

test('logs the SQLSTATE of a failed query', () => {
  expect(requestLog).toContain('42P01');
});
