import type { Crypto } from '@/ports/crypto';

const NONCE_BYTE_COUNT = 12;

/** The phone's cipher and ciphertext layout on the Web Crypto API, for the preview and the tests. */
export function createWebCrypto(webCrypto: typeof globalThis.crypto): Crypto {
  function createRandomBytes(byteCount: number) {
    return webCrypto.getRandomValues(new Uint8Array(byteCount));
  }

  function importKey(key: Uint8Array) {
    return webCrypto.subtle.importKey('raw', new Uint8Array(key), 'AES-GCM', false, ['encrypt', 'decrypt']);
  }

  function buildAlgorithm(nonce: Uint8Array, additionalData: Uint8Array): AesGcmParams {
    return { name: 'AES-GCM', iv: new Uint8Array(nonce), additionalData: new Uint8Array(additionalData) };
  }

  return {
    createRandomBytes,
    async encryptBytes(key, plaintext, additionalData) {
      const nonce = createRandomBytes(NONCE_BYTE_COUNT);
      const algorithm = buildAlgorithm(nonce, additionalData);
      const encrypted = await webCrypto.subtle.encrypt(
        algorithm,
        await importKey(key),
        new Uint8Array(plaintext),
      );
      const ciphertext = new Uint8Array(NONCE_BYTE_COUNT + encrypted.byteLength);
      ciphertext.set(nonce);
      ciphertext.set(new Uint8Array(encrypted), NONCE_BYTE_COUNT);
      return ciphertext;
    },
    async decryptBytes(key, ciphertext, additionalData) {
      const algorithm = buildAlgorithm(ciphertext.subarray(0, NONCE_BYTE_COUNT), additionalData);
      const encrypted = new Uint8Array(ciphertext.subarray(NONCE_BYTE_COUNT));
      return new Uint8Array(await webCrypto.subtle.decrypt(algorithm, await importKey(key), encrypted));
    },
  };
}
