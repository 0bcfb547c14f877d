import type { SnapshotDescription } from '@/lib/backup/snapshot';

import { NOW_MS } from './device';
import { buildErrorReply, type FakeRequest, type FakeServer } from './server';

/** What the routes have stored. A test can change it. */
export interface FakeBackupStorage {
  /** Newest first. */
  snapshots: (SnapshotDescription & { authorization?: string; bytes: Uint8Array })[];
  photos: Map<string, Uint8Array>;
}

function getLastSegment({ path }: FakeRequest): string {
  return path.split('/').at(-1)!;
}

/** Adds backup routes without limits, retention or revision checks, which tests leave to the real server. */
export function addBackupRoutes(server: FakeServer): FakeBackupStorage {
  const storage: FakeBackupStorage = { snapshots: [], photos: new Map() };
  const { snapshots, photos } = storage;

  server.setReply('PUT /backup/data', ({ headers, body }) => {
    const description = {
      revision: (snapshots[0]?.revision ?? 0) + 1,
      createdAt: new Date(NOW_MS).toISOString(),
      sizeBytes: body.length,
      idempotencyKey: headers['idempotency-key']!,
    };
    snapshots.unshift({ ...description, authorization: headers.authorization, bytes: body });
    return { json: description };
  });
  server.setReply('GET /backup/snapshots', ({ headers }) => {
    const ownSnapshots = snapshots.filter(({ authorization }) => authorization === headers.authorization);
    return {
      json: { snapshots: ownSnapshots.map(({ authorization, bytes, ...description }) => description) },
    };
  });
  server.setReply('GET /backup/snapshots/*', (request) => {
    const snapshot = snapshots.find(({ revision }) => revision === Number(getLastSegment(request)));
    return snapshot ? { bytes: snapshot.bytes } : buildErrorReply(404, 'snapshot_not_found');
  });
  server.setReply('GET /backup/photos', () => ({
    json: { photos: [...photos].map(([id, bytes]) => ({ id, sizeBytes: bytes.length })) },
  }));
  server.setReply('PUT /backup/photos/*', (request) => {
    photos.set(getLastSegment(request), request.body);
    return {};
  });
  server.setReply('GET /backup/photos/*', (request) => {
    const bytes = photos.get(getLastSegment(request));
    return bytes ? { bytes } : buildErrorReply(404, 'photo_not_found');
  });
  server.setReply('DELETE /backup/photos/*', (request) => {
    photos.delete(getLastSegment(request));
    return {};
  });
  server.setReply('DELETE /backup', () => {
    snapshots.length = 0;
    photos.clear();
    return {};
  });
  return storage;
}
