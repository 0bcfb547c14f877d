import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { dumpDatabase } from './database-dump';
import { waitForOpenUploads } from './open-uploads';
import { readResult, TestClient } from './test-client';
import { startTestServer, type TestServer } from './test-server';

const PHOTO_PATH = '/backup/photos/receipt.jpg';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stopServer;
});

test.each([
  'PUT /backup/data',
  'GET /backup/latest',
  'GET /backup/snapshots',
  'GET /backup/snapshots/1',
  'GET /backup/photos',
  'PUT /backup/photos/a',
  'GET /backup/photos/a',
  'DELETE /backup/photos/a',
  'DELETE /backup',
  'GET /geocode',
  'GET /drive-time',
  'GET /tiles/7/0/0',
  'GET /weather',
])('refuses %s without a token', async (route) => {
  const [method, path] = route.split(' ');

  expect(await readResult(fetch(`${server.url}${path}`, { method }))).toMatchObject({
    status: 401,
    body: { code: 'invalid_token' },
  });
});

test.each(['a'.repeat(63), 'a'.repeat(65), 'g'.repeat(64)])('refuses the token %s', async (token) => {
  expect((await new TestClient(server.url, token).sendGet('/backup/snapshots')).status).toBe(401);
});

describe('another token', () => {
  let owner: TestClient;
  let other: TestClient;
  let revision: number;

  function readOwnerBackup() {
    return Promise.all([owner.getText('/backup/latest'), owner.getText(PHOTO_PATH)]);
  }

  beforeEach(async () => {
    owner = new TestClient(server.url);
    other = new TestClient(server.url);
    await owner.put(PHOTO_PATH, 'receipt');
    ({ revision } = await owner.appendSnapshot('books'));
  });

  test('cannot read the backup', async () => {
    const paths = ['/backup/latest', `/backup/snapshots/${revision}`, PHOTO_PATH];

    const responses = await Promise.all(paths.map((path) => other.sendGet(path)));

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  test('cannot list the backup', async () => {
    expect([await other.listSnapshots(), await other.listPhotos()]).toEqual([[], []]);
  });

  test('cannot overwrite the backup', async () => {
    await other.putSnapshot('other books', revision);
    await other.put(PHOTO_PATH, 'other receipt');

    expect(await readOwnerBackup()).toEqual(['books', 'receipt']);
  });

  test('cannot delete a photo', async () => {
    await other.delete(PHOTO_PATH);

    expect(await owner.listPhotos()).toHaveLength(1);
  });

  test('leaves the database as it was after deleting its own backup', async () => {
    const dumpBefore = await dumpDatabase(server.databaseUrl);
    await other.appendSnapshot('other books');
    await other.put(PHOTO_PATH, 'other receipt');

    await other.delete('/backup');

    expect(await dumpDatabase(server.databaseUrl)).toBe(dumpBefore);
  });
});

test('discards an upload that was in progress when its backup was deleted', async () => {
  const client = new TestClient(server.url);
  const upload = client.openSnapshotUpload(5);
  await waitForOpenUploads(server.databaseUrl, 1);

  await client.delete('/backup');
  upload.request.end('books');

  expect(await upload.result).not.toMatchObject({ status: 200 });
  expect(await client.listSnapshots()).toEqual([]);
});
