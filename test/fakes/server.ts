import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import axios from 'axios';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** The names are in lower case. */
  headers: Record<string, string>;
  body: Uint8Array;
}

/** The default status is 200 with a body, and 204 without one. */
interface FakeReply {
  status?: number;
  json?: unknown;
  bytes?: Uint8Array;
  html?: string;
}

type FakeHandler = (request: FakeRequest) => FakeReply | Promise<FakeReply>;

export const SERVER_FAILURES = ['timeout', 'unauthorized', 'serverError', 'malformedBody'] as const;

export interface FakeServer {
  /** Pass it to `createTestContext` as `serverUrl`. */
  url: string;
  /** While a test sets it, every request fails in this way. */
  failure: (typeof SERVER_FAILURES)[number] | null;
  requests: FakeRequest[];
  /** `route` is a method and a path, such as `GET /weather`. A final `*` matches any suffix. */
  setReply(route: string, reply: FakeReply | FakeHandler): void;
  stopServer(): Promise<void>;
}

/** In the `timeout` mode, it replaces the client's timeout, so that no test waits 10 seconds. */
const SHORT_TIMEOUT_MS = 50;

export function buildErrorReply(status: number, code: string, fields: object = {}): FakeReply {
  return { status, json: { code, message: code, ...fields } };
}

const FAILURE_HANDLERS: Record<NonNullable<FakeServer['failure']>, FakeHandler> = {
  timeout: () => new Promise(() => undefined),
  unauthorized: () => buildErrorReply(401, 'invalid_token'),
  serverError: () => buildErrorReply(500, 'internal_error'),
  malformedBody: () => ({ html: '<h1>Sign in to Wi-Fi</h1>' }),
};

function encodeReply({ status, json, bytes, html }: FakeReply) {
  const encodeBody = (contentType: string, body: Uint8Array | string) => ({
    status: status ?? 200,
    headers: { 'content-type': contentType },
    data: Buffer.from(body),
  });
  if (json !== undefined) return encodeBody('application/json', JSON.stringify(json));
  if (bytes !== undefined) return encodeBody('application/octet-stream', bytes);
  if (html !== undefined) return encodeBody('text/html', html);
  return { status: status ?? 204, headers: {}, data: Buffer.alloc(0) };
}

function buildRequest(method: string, url: URL, headers: object, body: Uint8Array): FakeRequest {
  return {
    method: method.toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value])),
    body,
  };
}

function createFakeServer(url: string, stopServer: () => Promise<void>) {
  const handlers = new Map<string, FakeHandler>();
  const server: FakeServer = {
    url,
    failure: null,
    requests: [],
    setReply: (route, reply) => void handlers.set(route, typeof reply === 'function' ? reply : () => reply),
    stopServer,
  };

  function findHandler({ method, path }: FakeRequest): FakeHandler | undefined {
    if (server.failure) return FAILURE_HANDLERS[server.failure];
    const route = `${method} ${path}`;
    const pattern = [...handlers.keys()].find(
      (key) => key.endsWith('*') && route.startsWith(key.slice(0, -1)),
    );
    return handlers.get(route) ?? handlers.get(pattern ?? route);
  }

  async function handleRequest(request: FakeRequest) {
    server.requests.push(request);
    return encodeReply((await findHandler(request)?.(request)) ?? buildErrorReply(404, 'unknown_route'));
  }

  return { server, handleRequest };
}

/** For vitest: real HTTP on a free loopback port. */
export async function startFakeServer(): Promise<FakeServer> {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const { server, handleRequest } = createFakeServer(url, async () => {
    axios.interceptors.request.eject(interceptorId);
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
  });
  const interceptorId: number = axios.interceptors.request.use((config) =>
    config.baseURL === url && server.failure === 'timeout'
      ? { ...config, timeout: SHORT_TIMEOUT_MS }
      : config,
  );

  httpServer.on('request', async (request, response) => {
    // Reading rejects when the client aborts.
    const body = await buffer(request).catch(() => null);
    if (body === null) return;
    const reply = await handleRequest(
      buildRequest(request.method!, new URL(request.url!, url), request.headers, body),
    );
    response.writeHead(reply.status, reply.headers).end(reply.data);
  });
  return server;
}

/** For screen tests, whose fake timers cannot wait for a socket: the same server as an axios adapter. */
export function startInProcessServer(): FakeServer {
  const defaultAdapter = axios.defaults.adapter;
  const { server, handleRequest } = createFakeServer('http://server.invalid', async () => {
    axios.defaults.adapter = defaultAdapter;
  });

  axios.defaults.adapter = async (config) => {
    const url = new URL(axios.getUri(config));
    const reply = handleRequest(
      buildRequest(config.method!, url, config.headers.toJSON(), new Uint8Array(config.data)),
    );
    if (server.failure === 'timeout') throw new Error(`timeout of ${config.timeout}ms exceeded`);
    return { ...(await reply), statusText: '', config };
  };
  return server;
}
