import axios from 'axios';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { buildErrorReply, type FakeServer, startFakeServer } from '@test/fakes/server';
import { createTestContext, restartApp, type TestContext } from '@test/test-context';

import { requestBytes, requestJson } from './client';
import { getInstallCredentials } from './install-secret';

const countSchema = z.object({ count: z.number() });

let server: FakeServer;
let context: TestContext;

beforeEach(async () => {
  server = await startFakeServer();
  context = await createTestContext({ serverUrl: server.url });
});

afterEach(async () => {
  vi.restoreAllMocks();
  await server.stopServer();
});

function requestCount() {
  return requestJson(context, { path: '/count' }, countSchema);
}

describe('requests', () => {
  test('carry the install token', async () => {
    server.setReply('GET /count', { json: { count: 1 } });

    await requestCount();

    const { token } = await getInstallCredentials(context);
    expect(server.requests[0]?.headers.authorization).toBe(`Bearer ${token}`);
  });

  test('keep the special characters of a query as text', async () => {
    server.setReply('GET /search', {});
    const query = { q: 'Tom & Jerry’s #2, 50% + more?' };

    await requestBytes(context, { path: '/search', query });

    expect(server.requests[0]?.query).toEqual(query);
  });

  test('upload only the bytes of a view', async () => {
    server.setReply('PUT /file', {});

    await requestBytes(context, {
      method: 'PUT',
      path: '/file',
      body: Uint8Array.of(1, 2, 3, 4).subarray(1, 3),
    });

    expect([...server.requests[0]!.body]).toEqual([2, 3]);
  });

  test.each([
    ['an ordinary request', 10_000, {}],
    ['an upload of 1 MB', 50_000, { body: new Uint8Array(1_000_000) }],
    ['a download of 1 MB', 50_000, { responseSizeBytes: 1_000_000 }],
  ])('give %s a timeout of %i ms', async (_, expectedTimeoutMs, transfer) => {
    server.setReply('PUT /file', {});
    const requestSpy = vi.spyOn(axios, 'request');

    await requestBytes(context, { method: 'PUT', path: '/file', ...transfer });

    expect(requestSpy.mock.calls[0]?.[0].timeout).toBe(expectedTimeoutMs);
  });
});

describe('errors', () => {
  test.each([
    ['timeout', 'unreachable'],
    ['unauthorized', 'refused'],
    ['serverError', 'refused'],
    ['malformedBody', 'malformed'],
  ] as const)('report a %s as %s', async (failure, kind) => {
    server.failure = failure;

    await expect(requestCount()).rejects.toMatchObject({ kind });
    await expect(requestBytes(context, { path: '/file' })).rejects.toMatchObject({ kind });
  });

  test.each([
    ['a missing resource', 'notFound', buildErrorReply(404, 'snapshot_not_found')],
    ['an unknown route', 'refused', buildErrorReply(404, 'unknown_route')],
    ['the 404 of a proxy', 'refused', { status: 404, html: 'Not found' }],
    ['a 409', 'conflict', buildErrorReply(409, 'revision_conflict')],
    ['JSON of another shape', 'malformed', { json: { count: 'one' } }],
  ])('report %s as %s', async (_, kind, reply) => {
    server.setReply('GET /count', reply);

    await expect(requestCount()).rejects.toMatchObject({ kind });
  });

  test('carry the limit of a refusal', async () => {
    server.setReply('GET /count', buildErrorReply(413, 'quota_exceeded', { limit: 500 }));

    await expect(requestCount()).rejects.toMatchObject({
      details: { status: 413, code: 'quota_exceeded', limit: 500 },
    });
  });

  test('report a build without a server address as unreachable', async () => {
    context = await createTestContext();

    await expect(requestCount()).rejects.toMatchObject({ kind: 'unreachable' });
  });
});

describe('the install secret', () => {
  test('is created once by concurrent first requests', async () => {
    const [first, second] = await Promise.all([
      getInstallCredentials(context),
      getInstallCredentials(context),
    ]);

    expect(second).toEqual(first);
  });

  test('is not replaced after a failed read', async () => {
    const credentials = await getInstallCredentials(context);
    const restartedContext = await restartApp(context);
    vi.spyOn(context.ports.secrets, 'getItem').mockRejectedValueOnce(new Error('The keychain is locked.'));

    await expect(getInstallCredentials(restartedContext)).rejects.toThrow('locked');

    expect(await getInstallCredentials(restartedContext)).toEqual(credentials);
  });
});
