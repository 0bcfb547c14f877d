import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { ServiceContext } from '../context';
import { ApiError, type ApiErrorKind } from './api-error';
import { getInstallCredentials } from './install-secret';

const BASE_TIMEOUT_MS = 10_000;
/** A transfer's timeout allows for 200 kbit/s, because on Android it covers the whole request. */
const SLOWEST_BYTES_PER_MS = 25;

const errorBodySchema = z.object({ code: z.string(), limit: z.number().optional() });

interface ApiRequest {
  method?: 'GET' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number>;
  headers?: Record<string, string>;
  body?: Uint8Array;
  /** The expected size of a large response. It extends the timeout, as the size of `body` does. */
  responseSizeBytes?: number;
  /** The default is this install's token. */
  token?: string;
}

function parseJsonBody<Body>(
  response: AxiosResponse<ArrayBuffer>,
  schema: z.ZodType<Body>,
): Body | undefined {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(new Uint8Array(response.data))));
  } catch {
    return undefined;
  }
}

function getErrorKind(status: number, code: string | undefined): ApiErrorKind {
  if (status === 404 && code !== undefined && code !== 'unknown_route') return 'notFound';
  return status === 409 ? 'conflict' : 'refused';
}

async function sendRequest(
  context: ServiceContext,
  request: ApiRequest,
): Promise<AxiosResponse<ArrayBuffer>> {
  const { method = 'GET', path, body, responseSizeBytes = 0 } = request;
  const { serverUrl } = context.ports;
  if (serverUrl === null) throw new ApiError('unreachable', 'serverUrl is not set.');

  const token = request.token ?? (await getInstallCredentials(context)).token;
  const transferSizeBytes = (body?.length ?? 0) + responseSizeBytes;
  const response = await axios
    .request<ArrayBuffer>({
      method,
      baseURL: serverUrl,
      url: path,
      params: request.query,
      headers: {
        Authorization: `Bearer ${token}`,
        ...(body && { 'Content-Type': 'application/octet-stream' }),
        ...request.headers,
      },
      // axios uploads the whole backing buffer of a view, so the bytes are copied to an exact one.
      data: body && new Uint8Array(body).buffer,
      responseType: 'arraybuffer',
      timeout: BASE_TIMEOUT_MS + Math.floor(transferSizeBytes / SLOWEST_BYTES_PER_MS),
      validateStatus: () => true,
    })
    .catch((error: Error) => {
      throw new ApiError('unreachable', `${method} ${path} failed: ${error.message}`);
    });

  const { status } = response;
  if (status >= 200 && status < 300) return response;
  const errorBody = parseJsonBody(response, errorBodySchema);
  const kind = getErrorKind(status, errorBody?.code);
  throw new ApiError(kind, `${method} ${path} returned status ${status}.`, { status, ...errorBody });
}

/** Resolves with the JSON body, validated by `schema`. A failed request rejects with an `ApiError`. */
export async function requestJson<Body>(
  context: ServiceContext,
  request: ApiRequest,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const body = parseJsonBody(await sendRequest(context, request), schema);
  if (body === undefined)
    throw new ApiError('malformed', `The body of ${request.path} does not match its schema.`);
  return body;
}

/** Resolves with the binary body, which is empty for a 204. A failed request rejects with an `ApiError`. */
export async function requestBytes(context: ServiceContext, request: ApiRequest): Promise<Uint8Array> {
  const { status, headers, data } = await sendRequest(context, request);
  if (status === 204) return new Uint8Array();

  // A captive portal answers any request with a 200 and its own page.
  const contentType = String(headers['content-type']);
  if (!contentType.startsWith('application/')) {
    throw new ApiError('malformed', `The body of ${request.path} has Content-Type ${contentType}.`);
  }
  return new Uint8Array(data);
}
