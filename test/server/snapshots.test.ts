import { randomBytes } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { readResult, TestClient } from './test-client';
import { startTestServer, type TestServer } from './test-server';

let server: TestServer;
let client: TestClient;

beforeAll(async () => {
  server = await startTestServer();
  return server.stopServer;
});
beforeEach(() => {
  client = new TestClient(server.url);
});

test('returns the uploaded bytes of a snapshot that spans several chunks', async () => {
  const ciphertext = randomBytes(3_000_001);
  await client.appendSnapshot(ciphertext);

  const response = await client.sendGet('/backup/latest');

  expect(ciphertext.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('describes the latest snapshot in its headers', async () => {
  const snapshot = await client.appendSnapshot('first');

  const response = await client.sendGet('/backup/latest');

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'snapshot-revision': String(snapshot.revision),
    'snapshot-created-at': snapshot.createdAt,
    'idempotency-key': snapshot.idempotencyKey,
    'cache-control': 'no-store',
  });
});

test('answers snapshot_not_found for a token without a backup', async () => {
  expect(await readResult(client.sendGet('/backup/latest'))).toMatchObject({
    status: 404,
    body: { code: 'snapshot_not_found' },
  });
});

test('lists snapshots newest first', async () => {
  const first = await client.appendSnapshot('first');
  const second = await client.appendSnapshot('second');

  expect(await client.listSnapshots()).toEqual([second, first]);
});

test('returns an earlier snapshot by revision', async () => {
  const { revision } = await client.appendSnapshot('first');
  await client.appendSnapshot('second');

  expect(await client.getText(`/backup/snapshots/${revision}`)).toBe('first');
});

describe('conflicts', () => {
  test('refuses a reinstalled phone and describes the latest snapshot', async () => {
    const latest = await client.appendSnapshot('books');

    const result = await readResult(client.putSnapshot('empty', 0));

    expect(result).toMatchObject({ status: 409, body: { code: 'revision_conflict', latest } });
    expect(await client.getText('/backup/latest')).toBe('books');
  });

  test('refuses a revision from before the backup was deleted and started again', async () => {
    const { revision } = await client.appendSnapshot('first phone');
    await client.delete('/backup');
    await client.appendSnapshot('second phone');

    expect((await client.putSnapshot('first phone', revision)).status).toBe(409);
  });

  test('accepts any revision when there is no snapshot to overwrite', async () => {
    expect((await client.putSnapshot('books', 17)).status).toBe(200);
  });
});

describe('after a lost response', () => {
  test('returns the stored revision for the same bytes', async () => {
    const original = await readResult(client.putSnapshot('books', 0, 'key'));

    const retry = await readResult(client.putSnapshot('books', 0, 'key'));

    expect(retry).toEqual(original);
    expect(await client.listSnapshots()).toHaveLength(1);
  });

  test('stores changed bytes as the latest snapshot', async () => {
    await client.putSnapshot('books', 0, 'key');

    await client.putSnapshot('changed books', 0, 'key');

    expect(await client.getText('/backup/latest')).toBe('changed books');
  });

  test('refuses the retry once another phone has uploaded', async () => {
    await client.putSnapshot('first phone', 0, 'key');
    await client.appendSnapshot('second phone');

    expect((await client.putSnapshot('first phone', 0, 'key')).status).toBe(409);
  });
});

describe('invalid uploads', () => {
  test.each<[string, Record<string, string>]>([
    ['if-match', { 'idempotency-key': 'key' }],
    ['if-match', { 'if-match': '*', 'idempotency-key': 'key' }],
    ['idempotency-key', { 'if-match': '0' }],
    ['idempotency-key', { 'if-match': '0', 'idempotency-key': 'a b' }],
  ])('names the header %s for %j', async (header, headers) => {
    expect(await readResult(client.put('/backup/data', 'books', headers))).toEqual({
      status: 400,
      body: { code: 'invalid_request', message: expect.stringContaining(`${header} must be`) },
    });
  });

  test('refuses an empty body', async () => {
    expect((await client.putSnapshot('')).status).toBe(400);
  });

  test('refuses JSON', async () => {
    const result = await readResult(client.put('/backup/data', '{}', { 'content-type': 'application/json' }));

    expect(result).toMatchObject({ status: 415, body: { code: 'unsupported_media_type' } });
  });
});
