import type { Crypto } from '@/ports/crypto';

export function createFakeCrypto(): Crypto {
  return {};
}
