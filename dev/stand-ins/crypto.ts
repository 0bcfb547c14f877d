import { createWebCrypto } from './web-crypto';

export const crypto = createWebCrypto(globalThis.crypto);
