import { beforeAll, beforeEach, expect, test } from 'vitest';

import { readResult, TestClient } from './test-client';
import { startTestServer, type TestServer } from './test-server';

const PHOTO_PATH = '/backup/photos/receipt.jpg';

let server: TestServer;
let client: TestClient;

beforeAll(async () => {
  server = await startTestServer();
  return server.stopServer;
});
beforeEach(async () => {
  client = new TestClient(server.url);
  await client.put(PHOTO_PATH, 'first');
});

test('returns an uploaded photo', async () => {
  expect(await client.getText(PHOTO_PATH)).toBe('first');
});

test('replaces a photo with the same id', async () => {
  await client.put(PHOTO_PATH, 'second');

  expect(await client.listPhotos()).toEqual([{ id: 'receipt.jpg', sizeBytes: 6 }]);
});

test('deletes a photo at once when no snapshot can refer to it', async () => {
  await client.delete(PHOTO_PATH);

  expect(await readResult(client.sendGet(PHOTO_PATH))).toMatchObject({
    status: 404,
    body: { code: 'photo_not_found' },
  });
});

test('keeps a deleted photo for an earlier snapshot, but does not list it', async () => {
  await client.appendSnapshot('books');

  await client.delete(PHOTO_PATH);

  expect(await client.getText(PHOTO_PATH)).toBe('first');
  expect(await client.listPhotos()).toEqual([]);
});

test('keeps a deleted photo after a later snapshot, while an earlier one is retained', async () => {
  await client.appendSnapshot('books');
  await client.delete(PHOTO_PATH);

  await client.appendSnapshot('later books');

  expect(await client.getText(PHOTO_PATH)).toBe('first');
});

test('discards a deleted photo with the last snapshot from before its deletion', async () => {
  await client.appendSnapshot('books');
  await client.delete(PHOTO_PATH);

  for (const body of ['1', '2', '3', '4', '5']) await client.appendSnapshot(body);

  expect((await client.sendGet(PHOTO_PATH)).status).toBe(404);
});

test('lists a deleted photo that is uploaded again', async () => {
  await client.appendSnapshot('books');
  await client.delete(PHOTO_PATH);

  await client.put(PHOTO_PATH, 'first');

  expect(await client.listPhotos()).toHaveLength(1);
});

test('accepts the deletion of an unknown photo', async () => {
  expect((await client.delete('/backup/photos/unknown.jpg')).status).toBe(204);
});

test.each(['a%2Fb', 'a%00', '%zz', 'a'.repeat(101)])('refuses the id %s', async (id) => {
  expect(await readResult(client.put(`/backup/photos/${id}`, 'bytes'))).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});
