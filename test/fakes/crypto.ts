import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Crypto } from '@/ports/crypto';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Real AES-256-GCM. Node's synchronous cipher needs no thread pool, so it works under fake timers. */
export function createFakeCrypto(): Crypto {
  return {
    createRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    async encryptBytes(key, plaintext, additionalData) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      return new Uint8Array(
        Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
      );
    },
    async decryptBytes(key, ciphertext, additionalData) {
      const decipher = createDecipheriv('aes-256-gcm', key, ciphertext.subarray(0, NONCE_BYTE_COUNT))
        .setAAD(additionalData)
        .setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
      const encrypted = ciphertext.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
      return new Uint8Array(Buffer.concat([decipher.update(encrypted), decipher.final()]));
    },
  };
}
