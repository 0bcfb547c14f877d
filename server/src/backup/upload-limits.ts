import { type FastifyInstance, type FastifyRequest } from 'fastify';

import { type Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { type Settings } from '../settings';
import { type BlobDescriptor, createBlob, getUsedBytes } from './blobs';
import { registerToken } from './installs';

/** The limits on uploads. Each is checked from the headers, before the body is read. */
export class UploadLimits {
  private readonly activeUploads = new Set<BlobDescriptor>();
  private readonly countNewToken;

  constructor(
    app: FastifyInstance,
    private readonly settings: Settings,
  ) {
    this.countNewToken = app.createRateLimit({ max: settings.MAX_NEW_TOKENS_PER_DAY, timeWindow: '1 day' });
  }

  checkSize({ kind, sizeBytes }: BlobDescriptor): void {
    const limit = kind === 'snapshot' ? this.settings.MAX_SNAPSHOT_BYTES : this.settings.MAX_PHOTO_BYTES;
    if (sizeBytes > limit) {
      throw new ApiError('body_too_large', `A ${kind} may have ${limit} bytes; received ${sizeBytes}.`, {
        limit,
      });
    }
  }

  acquireSlot(upload: BlobDescriptor): void {
    const { MAX_CONCURRENT_UPLOADS: serverLimit, MAX_CONCURRENT_UPLOADS_PER_TOKEN: tokenLimit } =
      this.settings;
    if (this.activeUploads.size >= serverLimit) {
      throw new ApiError('too_many_uploads', `The server accepts ${serverLimit} concurrent uploads.`, {
        limit: serverLimit,
      });
    }
    if (
      [...this.activeUploads].filter((other) => other.tokenHash === upload.tokenHash).length >= tokenLimit
    ) {
      throw new ApiError('too_many_uploads', `A token may have ${tokenLimit} concurrent uploads.`, {
        limit: tokenLimit,
      });
    }
    this.activeUploads.add(upload);
  }

  releaseSlot(upload: BlobDescriptor): void {
    this.activeUploads.delete(upload);
  }

  /** Creates the blob for `upload` and returns its id. A refusal must roll `transaction` back. */
  async reserveStorage(
    transaction: Database,
    upload: BlobDescriptor,
    request: FastifyRequest,
  ): Promise<number> {
    this.checkQuota(upload, await getUsedBytes(transaction, upload));
    if (await registerToken(transaction, upload.tokenHash)) await this.checkNewToken(request);

    const { blobId, totalStorageBytes } = await createBlob(transaction, upload);
    const limit = this.settings.MAX_STORAGE_BYTES;
    if (totalStorageBytes > limit) {
      throw new ApiError('storage_full', `The server stores at most ${limit} bytes.`, { limit });
    }
    return blobId;
  }

  private checkQuota({ kind, sizeBytes }: BlobDescriptor, usedBytes: number): void {
    const limit = kind === 'snapshot' ? this.settings.SNAPSHOT_QUOTA_BYTES : this.settings.PHOTO_QUOTA_BYTES;
    if (usedBytes + sizeBytes > limit) {
      throw new ApiError(
        'quota_exceeded',
        `A token may store ${limit} bytes of ${kind}s; ${usedBytes} are in use.`,
        { limit },
      );
    }
  }

  private async checkNewToken(request: FastifyRequest): Promise<void> {
    const result = await this.countNewToken(request);
    if (!result.isAllowed && result.isExceeded) {
      const limit = result.max;
      throw new ApiError('too_many_new_tokens', `An address may start ${limit} backups a day.`, { limit });
    }
  }
}
