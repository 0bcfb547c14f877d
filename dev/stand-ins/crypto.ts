import type { Crypto } from '@/ports/crypto';

export const crypto: Crypto = {};
