import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import type { Crypto } from '@/ports/crypto';

export const crypto: Crypto = {
  // Not `getRandomBytes`, which falls back to Math.random in development builds.
  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async encryptBytes(key, plaintext, additionalData) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealedData.combined();
  },
  async decryptBytes(key, ciphertext, additionalData) {
    const sealedData = AESSealedData.fromCombined(ciphertext);
    return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), { additionalData });
  },
};
