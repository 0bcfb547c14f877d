import { concatBytes } from '@noble/hashes/utils.js';

import type { Crypto } from '@/ports/crypto';

const NONCE_BYTE_COUNT = 12;
const webCrypto = globalThis.crypto;

function importKey(key: Uint8Array) {
  return webCrypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

function buildAlgorithm(nonce: Uint8Array, additionalData: Uint8Array): AesGcmParams {
  return { name: 'AES-GCM', iv: nonce.slice(), additionalData: additionalData.slice() };
}

export const crypto: Crypto = {
  createRandomBytes: (byteCount) => webCrypto.getRandomValues(new Uint8Array(byteCount)),
  async encryptBytes(key, plaintext, additionalData) {
    const nonce = crypto.createRandomBytes(NONCE_BYTE_COUNT);
    const algorithm = buildAlgorithm(nonce, additionalData);
    const encrypted = await webCrypto.subtle.encrypt(algorithm, await importKey(key), plaintext.slice());
    return concatBytes(nonce, new Uint8Array(encrypted));
  },
  async decryptBytes(key, ciphertext, additionalData) {
    const algorithm = buildAlgorithm(ciphertext.subarray(0, NONCE_BYTE_COUNT), additionalData);
    const encrypted = ciphertext.slice(NONCE_BYTE_COUNT);
    return new Uint8Array(await webCrypto.subtle.decrypt(algorithm, await importKey(key), encrypted));
  },
};
