import { randomBytes } from 'node:crypto';

import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { waitForOpenUploads } from './open-uploads';
import { startServerProcess } from './server-process';
import { readResult, TestClient } from './test-client';
import { createTestDatabase, queryDatabase } from './test-database';
import { startServerInstance } from './test-server';
import { dropDatabase, replaceDatabaseName } from '../../dev/server/database';

const POLL_OPTIONS = { timeout: 20_000 };

let databaseUrl: string;

beforeEach(async (context) => {
  databaseUrl = await createTestDatabase();
  // These callbacks run in reverse order, so the instances stop first.
  context.onTestFinished(() => dropDatabase(databaseUrl));
});

/** Starts another instance on the same database, and returns a client for it. */
async function connectToNewInstance(token?: string): Promise<TestClient> {
  const instance = await startServerInstance(databaseUrl);
  onTestFinished(instance.stopServer);
  return new TestClient(instance.url, token);
}

async function startProcess() {
  const server = await startServerProcess({ DATABASE_URL: databaseUrl });
  onTestFinished(async () => void (await server.stopServer('SIGKILL')));
  return server;
}

test('migrates an empty database once when instances start together', async () => {
  const clients = await Promise.all([connectToNewInstance(), connectToNewInstance(), connectToNewInstance()]);

  expect(await Promise.all(clients.map((client) => client.listSnapshots()))).toEqual([[], [], []]);
});

test('lets exactly one of two concurrent uploads to two instances win', { repeats: 4 }, async () => {
  const first = await connectToNewInstance();
  const second = await connectToNewInstance(first.token);
  const { revision } = await first.appendSnapshot('books');
  const uploads = [first, second].map((client) => client.openSnapshotUpload(7, revision));
  await waitForOpenUploads(databaseUrl, 2);

  uploads.forEach(({ request }, index) => request.end(`phone ${index}`));

  const statuses = (await Promise.all(uploads.map(({ result }) => result))).map(({ status }) => status);
  expect([...statuses].sort()).toEqual([200, 409]);
  expect(await first.getText('/backup/latest')).toBe(`phone ${statuses.indexOf(200)}`);
});

test('serves the previous snapshot after the server is killed in mid-upload', async () => {
  const server = await startProcess();
  const client = new TestClient(server.url);
  const previous = await client.appendSnapshot('books');
  client.openSnapshotUpload(3_000_000, previous.revision).request.write(randomBytes(2_000_000));
  const findLaterChunks = () => queryDatabase(databaseUrl, 'SELECT FROM blob_chunks WHERE offset_bytes > 0');
  await expect.poll(findLaterChunks, POLL_OPTIONS).not.toHaveLength(0);

  await server.stopServer('SIGKILL');

  const restarted = await connectToNewInstance(client.token);
  expect(await restarted.listSnapshots()).toEqual([previous]);
  expect(await restarted.getText('/backup/latest')).toBe('books');
});

test('finishes an upload in progress on SIGTERM, then exits with status 0', async () => {
  const server = await startProcess();
  const upload = new TestClient(server.url).openSnapshotUpload(5);
  await waitForOpenUploads(databaseUrl, 1);

  const exit = server.stopServer('SIGTERM');
  await expect.poll(() => server.outputLines.join(), POLL_OPTIONS).toContain('shutting down');
  upload.request.end('books');

  expect(await upload.result).toMatchObject({ status: 200 });
  expect(await exit).toMatchObject({ exitCode: 0 });
});

test('discards an upload that another instance has left open for hours', async () => {
  (await connectToNewInstance()).openSnapshotUpload(5);
  await waitForOpenUploads(databaseUrl, 1);
  await queryDatabase(databaseUrl, `UPDATE blobs SET created_at = now() - interval '2 hours'`);

  await connectToNewInstance();

  await waitForOpenUploads(databaseUrl, 0);
  expect(await queryDatabase(databaseUrl, 'SELECT total_bytes FROM storage_usage')).toEqual([
    { total_bytes: '0' },
  ]);
});

test('expires the daily snapshots of a backup that receives no more uploads', async () => {
  const client = await connectToNewInstance();
  const ageSnapshots = (interval: string) =>
    queryDatabase(databaseUrl, 'UPDATE blobs SET created_at = created_at - $1::interval', [interval]);
  for (let day = 0; day < 7; day++) {
    await client.appendSnapshot(`day ${day}`);
    await ageSnapshots('24 hours');
  }
  await ageSnapshots('30 days');
  expect(await client.listSnapshots()).toHaveLength(7);

  await connectToNewInstance();

  await expect.poll(() => client.listSnapshots(), POLL_OPTIONS).toHaveLength(5);
});

test('fails /health while the database refuses connections, and then recovers', async () => {
  const client = await connectToNewInstance();
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const adminUrl = replaceDatabaseName(databaseUrl, 'postgres');

  await queryDatabase(adminUrl, `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await queryDatabase(
    adminUrl,
    'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
    [databaseName],
  );
  const duringOutage = await readResult(client.sendGet('/health'));
  await queryDatabase(adminUrl, `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);

  expect(duringOutage).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
  expect(await readResult(client.sendGet('/health'))).toEqual({ status: 200, body: { status: 'ok' } });
});
