import { randomBytes, randomUUID } from 'node:crypto';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';

import { type describeSnapshot } from '../../server/src/backup/snapshots';
import { type Coordinate } from '../../server/src/coordinates';

type SnapshotDescription = ReturnType<typeof describeSnapshot>;
type RequestBody = string | Uint8Array<ArrayBuffer>;

/** Speaks the wire contract directly, independently of the app's API client. */
export class TestClient {
  constructor(
    private readonly baseUrl: string,
    readonly token = randomBytes(32).toString('hex'),
  ) {}

  sendGet(path: string, query: Record<string, string> = {}): Promise<Response> {
    return fetch(`${this.baseUrl}${path}?${new URLSearchParams(query)}`, { headers: this.getHeaders() });
  }

  delete(path: string): Promise<Response> {
    return fetch(this.baseUrl + path, { method: 'DELETE', headers: this.getHeaders() });
  }

  put(path: string, body: RequestBody, headers: Record<string, string> = {}): Promise<Response> {
    return fetch(this.baseUrl + path, { method: 'PUT', body, headers: this.getUploadHeaders(headers) });
  }

  async getText(path: string): Promise<string> {
    return (await this.sendGet(path)).text();
  }

  geocode(text: string) {
    return readResult(this.sendGet('/geocode', { q: text }));
  }

  getDriveTime(from: Coordinate, to: Coordinate) {
    return readResult(
      this.sendGet('/drive-time', { from: `${from.lat},${from.lng}`, to: `${to.lat},${to.lng}` }),
    );
  }

  putSnapshot(
    body: RequestBody,
    replacedRevision = 0,
    idempotencyKey: string = randomUUID(),
  ): Promise<Response> {
    return this.put('/backup/data', body, {
      'if-match': `"${replacedRevision}"`,
      'idempotency-key': idempotencyKey,
    });
  }

  /** Uploads `body` over the latest snapshot, and throws if the server refuses it. */
  async appendSnapshot(body: RequestBody): Promise<SnapshotDescription> {
    const [latest] = await this.listSnapshots();
    const response = await this.putSnapshot(body, latest?.revision);
    if (!response.ok) throw new Error(`PUT /backup/data failed: ${await response.text()}`);
    return response.json();
  }

  async listSnapshots(): Promise<SnapshotDescription[]> {
    return (await (await this.sendGet('/backup/snapshots')).json()).snapshots;
  }

  async listPhotos(): Promise<{ id: string; sizeBytes: number }[]> {
    return (await (await this.sendGet('/backup/photos')).json()).photos;
  }

  /** Sends the headers of a snapshot upload, chunked without `sizeBytes`. The caller writes the body to `request`. */
  openSnapshotUpload(sizeBytes: number | undefined, replacedRevision = 0) {
    const request = createRequest(`${this.baseUrl}/backup/data`, {
      method: 'PUT',
      headers: this.getUploadHeaders({
        ...(sizeBytes === undefined ? {} : { 'content-length': String(sizeBytes) }),
        'if-match': String(replacedRevision),
        'idempotency-key': randomUUID(),
      }),
    });
    const result = new Promise<{ status?: number; body?: unknown; error?: Error }>((resolve) => {
      request.on('response', async (response) =>
        resolve({ status: response.statusCode, body: await json(response) }),
      );
      request.on('error', (error) => resolve({ error }));
    });
    request.flushHeaders();
    return { request, result };
  }

  private getHeaders() {
    return { authorization: `Bearer ${this.token}` };
  }

  private getUploadHeaders(headers: Record<string, string>) {
    return { ...this.getHeaders(), 'content-type': 'application/octet-stream', ...headers };
  }
}

/** Returns the status and the JSON body of a response, for one assertion on both. */
export async function readResult(pendingResponse: Promise<Response>) {
  const response = await pendingResponse;
  return { status: response.status, body: await response.json() };
}
