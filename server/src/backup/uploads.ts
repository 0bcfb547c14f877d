import { and, eq } from 'drizzle-orm';
import { type FastifyRequest } from 'fastify';

import { runWithBackupLock } from './backup-lock';
import { type BlobDescriptor, deleteBlobs, IS_UNCOMMITTED, writeBlob } from './blobs';
import { type UploadLimits } from './upload-limits';
import { type Database } from '../db/database';
import { blobs } from '../db/schema';
import { ApiError } from '../http/api-error';

export interface ReceivedBlob {
  blobId: number;
  sha256: string;
}

interface UploadOptions<T> {
  database: Database;
  limits: UploadLimits;
  kind: BlobDescriptor['kind'];
  /** Makes the complete blob visible. Runs under the backup lock. */
  commit: (transaction: Database, blob: ReceivedBlob) => Promise<T>;
}

function getContentLength(request: FastifyRequest): number {
  const header = request.headers['content-length'];
  if (header === undefined) throw new ApiError('length_required', 'An upload requires Content-Length.');
  if (Number(header) === 0) throw new ApiError('invalid_request', 'The request body is empty.');
  return Number(header);
}

async function* readBody(request: FastifyRequest): AsyncGenerator<Buffer> {
  try {
    yield* request.raw;
  } catch {
    throw new ApiError('invalid_request', 'The connection closed before Content-Length bytes arrived.');
  }
}

/** Checks the limits, streams the request body into a blob and commits it. A failure leaves nothing visible. */
export async function receiveUpload<T>(
  request: FastifyRequest,
  { database, limits, kind, commit }: UploadOptions<T>,
): Promise<T> {
  const { tokenHash } = request;
  const upload = { tokenHash, kind, sizeBytes: getContentLength(request) };
  limits.checkSize(upload);
  limits.acquireSlot(upload);
  try {
    const blobId = await runWithBackupLock(database, tokenHash, (transaction) =>
      limits.reserveStorage(transaction, upload, request),
    );
    try {
      const sha256 = await writeBlob(database, blobId, readBody(request));
      return await runWithBackupLock(database, tokenHash, (transaction) =>
        commit(transaction, { blobId, sha256 }),
      );
    } catch (error) {
      // A commit whose acknowledgement was lost also throws, and its blob must stay.
      await runWithBackupLock(database, tokenHash, (transaction) =>
        deleteBlobs(transaction, tokenHash, and(eq(blobs.id, blobId), IS_UNCOMMITTED)),
      );
      throw error;
    }
  } finally {
    limits.releaseSlot(upload);
  }
}
