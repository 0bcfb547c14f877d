/** AES-256-GCM. A ciphertext is a random 12-byte nonce, the encrypted bytes and a 16-byte tag. */
export interface Crypto {
  createRandomBytes(byteCount: number): Uint8Array;
  encryptBytes(key: Uint8Array, plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `ciphertext` was altered, or was encrypted with another `key` or `additionalData`. */
  decryptBytes(key: Uint8Array, ciphertext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}
