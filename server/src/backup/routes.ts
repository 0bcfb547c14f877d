import { Readable } from 'node:stream';

import { type FastifyInstance, type FastifyReply } from 'fastify';
import { type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { type Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { scheduleHourlyTask } from '../http/hourly-task';
import { type Settings } from '../settings';
import { runWithBackupLock } from './backup-lock';
import { readBlob, type StoredBlob } from './blobs';
import { deleteInstall } from './installs';
import { commitPhoto, deletePhoto, findPhoto, listPhotos } from './photos';
import { applyRetentionToAllBackups } from './retention';
import { commitSnapshot, findReplacedSnapshot } from './snapshot-commit';
import { describeSnapshot, listSnapshots, type Snapshot } from './snapshots';
import { UploadLimits } from './upload-limits';
import { receiveUpload } from './uploads';

const snapshotHeadersSchema = z.object({
  'if-match': z
    .string('must be the revision that the upload replaces, or "0"')
    .regex(/^(\d{1,15}|"\d{1,15}")$/)
    .transform((value) => Number(value.replaceAll('"', ''))),
  'idempotency-key': z.string('must be 1 to 64 letters, digits, "_" or "-"').regex(/^[\w-]{1,64}$/),
});

const revisionParamsSchema = z.object({
  revision: z
    .string('must be an integer')
    .regex(/^\d{1,15}$/)
    .transform(Number),
});

const photoParamsSchema = z.object({
  id: z.string('must be 1 to 100 letters, digits, "_", "-" or "."').regex(/^[\w.-]{1,100}$/),
});

function sendBlob(reply: FastifyReply, database: Database, blob: StoredBlob): FastifyReply {
  return reply
    .type('application/octet-stream')
    .header('content-length', blob.sizeBytes)
    .send(Readable.from(readBlob(database, blob), { objectMode: false }));
}

function sendSnapshot(reply: FastifyReply, database: Database, snapshot: Snapshot | undefined): FastifyReply {
  if (!snapshot) throw new ApiError('snapshot_not_found', 'This token has no such snapshot.');
  reply.headers({
    'snapshot-revision': snapshot.revision,
    'snapshot-created-at': snapshot.createdAt.toISOString(),
    'idempotency-key': snapshot.idempotencyKey,
  });
  return sendBlob(reply, database, snapshot);
}

function registerSnapshotRoutes(app: FastifyInstance, database: Database, limits: UploadLimits): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();

  routes.put('/backup/data', { schema: { headers: snapshotHeadersSchema.loose() } }, async (request) => {
    const upload = {
      tokenHash: request.tokenHash,
      replacedRevision: request.headers['if-match'],
      idempotencyKey: request.headers['idempotency-key'],
    };
    // Refuses a conflict before the body is read. The commit checks again under the lock.
    await findReplacedSnapshot(database, upload);
    const snapshot = await receiveUpload(request, {
      database,
      limits,
      kind: 'snapshot',
      commit: (transaction, blob) => commitSnapshot(transaction, upload, blob),
    });
    return describeSnapshot(snapshot);
  });

  routes.get('/backup/latest', async (request, reply) => {
    const [latest] = await listSnapshots(database, request.tokenHash);
    return sendSnapshot(reply, database, latest);
  });

  routes.get('/backup/snapshots', async (request) => {
    const snapshots = await listSnapshots(database, request.tokenHash);
    return { snapshots: snapshots.map(describeSnapshot) };
  });

  routes.get(
    '/backup/snapshots/:revision',
    { schema: { params: revisionParamsSchema } },
    async (request, reply) => {
      const snapshots = await listSnapshots(database, request.tokenHash);
      const snapshot = snapshots.find(({ revision }) => revision === request.params.revision);
      return sendSnapshot(reply, database, snapshot);
    },
  );
}

function registerPhotoRoutes(app: FastifyInstance, database: Database, limits: UploadLimits): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();
  const options = { schema: { params: photoParamsSchema } };

  routes.get('/backup/photos', async (request) => ({
    photos: await listPhotos(database, request.tokenHash),
  }));

  routes.put('/backup/photos/:id', options, async (request, reply) => {
    const key = { tokenHash: request.tokenHash, photoId: request.params.id };
    await receiveUpload(request, {
      database,
      limits,
      kind: 'photo',
      commit: (transaction, { blobId }) => commitPhoto(transaction, key, blobId),
    });
    return reply.code(204).send();
  });

  routes.get('/backup/photos/:id', options, async ({ tokenHash, params }, reply) => {
    const photo = await findPhoto(database, { tokenHash, photoId: params.id });
    if (!photo) throw new ApiError('photo_not_found', `This token has no photo with id ${params.id}.`);
    return sendBlob(reply, database, photo);
  });

  routes.delete('/backup/photos/:id', options, async ({ tokenHash, params }, reply) => {
    await runWithBackupLock(database, tokenHash, (transaction) =>
      deletePhoto(transaction, { tokenHash, photoId: params.id }),
    );
    return reply.code(204).send();
  });
}

export function registerBackupRoutes(app: FastifyInstance, database: Database, settings: Settings): void {
  // The parser leaves the body unread, so that receiveUpload can refuse it or stream it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/octet-stream', (_request, _body, done) => done(null));

  const limits = new UploadLimits(app, settings);
  registerSnapshotRoutes(app, database, limits);
  registerPhotoRoutes(app, database, limits);

  app.delete('/backup', async ({ tokenHash }, reply) => {
    await runWithBackupLock(database, tokenHash, (transaction) => deleteInstall(transaction, tokenHash));
    return reply.code(204).send();
  });

  scheduleHourlyTask(app, (signal) => applyRetentionToAllBackups(database, signal));
}
