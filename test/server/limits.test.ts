import { randomBytes } from 'node:crypto';

import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { waitForOpenUploads } from './open-uploads';
import { readResult, TestClient } from './test-client';
import { createTestDatabase } from './test-database';
import { startServerInstance, startTestServer } from './test-server';
import { dropDatabase } from '../../dev/server/database';
import { type Settings } from '../../server/src/settings';

let databaseUrl: string;

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  return () => dropDatabase(databaseUrl);
});

async function startInstance(overrides: Partial<Settings>): Promise<string> {
  const instance = await startServerInstance(databaseUrl, overrides);
  onTestFinished(instance.stopServer);
  return instance.url;
}

/** Starts a 5-byte upload, which stays open until the test ends it. */
async function holdUpload(client: TestClient) {
  const upload = client.openSnapshotUpload(5);
  await waitForOpenUploads(databaseUrl, 1);
  onTestFinished(async () => {
    upload.request.destroy();
    await waitForOpenUploads(databaseUrl, 0);
  });
  return upload;
}

function buildRefusal(status: number, code: string, limit: number) {
  return { status, body: { code, limit, message: expect.stringContaining(String(limit)) } };
}

describe('body size', () => {
  test('accepts a snapshot of exactly the limit', async () => {
    const client = new TestClient(await startInstance({ MAX_SNAPSHOT_BYTES: 100 }));

    expect((await client.putSnapshot(randomBytes(100))).status).toBe(200);
  });

  test('refuses a larger snapshot before its body is sent', async () => {
    const client = new TestClient(await startInstance({ MAX_SNAPSHOT_BYTES: 100 }));

    expect(await client.openSnapshotUpload(101).result).toEqual(buildRefusal(413, 'body_too_large', 100));
  });

  test('delivers the refusal of a photo to a client that sends the whole body', async () => {
    const client = new TestClient(await startInstance({ MAX_PHOTO_BYTES: 100 }));

    const result = await readResult(client.put('/backup/photos/a', randomBytes(20_000_000)));

    expect(result).toEqual(buildRefusal(413, 'body_too_large', 100));
  });

  test('refuses an upload without Content-Length', async () => {
    const client = new TestClient(await startInstance({}));

    expect(await client.openSnapshotUpload(undefined).result).toMatchObject({ status: 411 });
  });
});

describe('quota', () => {
  test('refuses a snapshot over the quota before its body is sent', async () => {
    const client = new TestClient(await startInstance({ SNAPSHOT_QUOTA_BYTES: 100 }));
    const { revision } = await client.appendSnapshot(randomBytes(60));

    expect(await client.openSnapshotUpload(41, revision).result).toEqual(
      buildRefusal(413, 'quota_exceeded', 100),
    );
  });

  test('counts an upload in progress', async () => {
    const client = new TestClient(await startInstance({ SNAPSHOT_QUOTA_BYTES: 9 }));
    await holdUpload(client);

    expect((await client.putSnapshot('books')).status).toBe(413);
  });

  test('accepts a snapshot when photos have used up their quota', async () => {
    const client = new TestClient(await startInstance({ PHOTO_QUOTA_BYTES: 100 }));
    await client.put('/backup/photos/a', randomBytes(100));

    expect(await readResult(client.put('/backup/photos/b', 'x'))).toEqual(
      buildRefusal(413, 'quota_exceeded', 100),
    );
    expect((await client.putSnapshot('books')).status).toBe(200);
  });
});

describe('concurrent uploads', () => {
  test('refuses an upload over the limit of the instance', async () => {
    const url = await startInstance({ MAX_CONCURRENT_UPLOADS: 1 });
    await holdUpload(new TestClient(url));

    expect(await new TestClient(url).openSnapshotUpload(5).result).toEqual(
      buildRefusal(429, 'too_many_uploads', 1),
    );
  });

  test('applies the limit of a token to that token only', async () => {
    const url = await startInstance({ MAX_CONCURRENT_UPLOADS_PER_TOKEN: 1 });
    const client = new TestClient(url);
    await holdUpload(client);

    expect(await readResult(client.putSnapshot('books'))).toEqual(buildRefusal(429, 'too_many_uploads', 1));
    expect((await new TestClient(url).putSnapshot('books')).status).toBe(200);
  });

  test('releases the slot and the quota of a client that disconnects', async () => {
    const client = new TestClient(
      await startInstance({ MAX_CONCURRENT_UPLOADS: 1, SNAPSHOT_QUOTA_BYTES: 5 }),
    );
    const upload = await holdUpload(client);

    upload.request.destroy();

    await expect.poll(async () => (await client.putSnapshot('books')).status, { timeout: 20_000 }).toBe(200);
  });
});

describe('storage for all tokens', () => {
  async function startFullServer() {
    const server = await startTestServer({ MAX_STORAGE_BYTES: 5 });
    onTestFinished(server.stopServer);
    const owner = new TestClient(server.url);
    await owner.appendSnapshot('books');
    return { owner, other: new TestClient(server.url) };
  }

  test('refuses an upload when full, and evicts nothing', async () => {
    const { owner, other } = await startFullServer();

    expect(await other.openSnapshotUpload(1).result).toEqual(buildRefusal(507, 'storage_full', 5));
    expect(await owner.getText('/backup/latest')).toBe('books');
  });

  test('reuses the space of a deleted backup', async () => {
    const { owner, other } = await startFullServer();

    await owner.delete('/backup');

    expect((await other.putSnapshot('books')).status).toBe(200);
  });
});

describe('one address', () => {
  test('cannot start more backups than the limit, while a known token still uploads', async () => {
    const url = await startInstance({ MAX_NEW_TOKENS_PER_DAY: 1 });
    const known = new TestClient(url);
    const { revision } = await known.appendSnapshot('books');

    expect(await new TestClient(url).openSnapshotUpload(5).result).toEqual(
      buildRefusal(429, 'too_many_new_tokens', 1),
    );
    expect((await known.putSnapshot('more books', revision)).status).toBe(200);
  });

  test('has one request limit for all its tokens and routes', async () => {
    const url = await startInstance({ MAX_REQUESTS_PER_MINUTE: 1 });
    await new TestClient(url).sendGet('/backup/photos');

    expect(await readResult(new TestClient(url).sendGet('/backup/latest'))).toEqual(
      buildRefusal(429, 'rate_limited', 1),
    );
  });

  test.each([
    ['is not read from X-Forwarded-For by default', undefined, 429],
    ['is read from X-Forwarded-For behind a trusted proxy', 'loopback', 401],
  ])('%s', async (_, trustedProxies, expectedStatus) => {
    const url = await startInstance({ MAX_REQUESTS_PER_MINUTE: 1, TRUSTED_PROXIES: trustedProxies });
    await fetch(`${url}/backup/latest`, { headers: { 'x-forwarded-for': '192.0.2.1' } });

    const response = await fetch(`${url}/backup/latest`, { headers: { 'x-forwarded-for': '192.0.2.2' } });

    expect(response.status).toBe(expectedStatus);
  });
});
