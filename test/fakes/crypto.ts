import { webcrypto } from 'node:crypto';

import type { Crypto } from '@/ports/crypto';
import { createWebCrypto } from '@dev/stand-ins/web-crypto';

/** Real AES-256-GCM, from Node. */
export function createFakeCrypto(): Crypto {
  return createWebCrypto(webcrypto as typeof globalThis.crypto);
}
