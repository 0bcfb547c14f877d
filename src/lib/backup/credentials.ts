import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export const SECRET_BYTE_COUNT = 16;

export interface Credentials {
  /** The random secret in hexadecimal. The recovery code encodes it. */
  secret: string;
  /** The install's only identity on the server. */
  token: string;
  /** The AES-256 key, which never leaves the phone. */
  key: Uint8Array;
  /** Names the backup in SQLite. It gives no access. */
  backupId: string;
}

function deriveBytes(secret: string, purpose: string): Uint8Array {
  return hkdf(sha256, hexToBytes(secret), undefined, utf8ToBytes(purpose), 32);
}

/** A change to this derivation makes every existing backup unreachable. */
export function deriveCredentials(secret: string): Credentials {
  return {
    secret,
    token: bytesToHex(deriveBytes(secret, 'showtally/v1/install-token')),
    key: deriveBytes(secret, 'showtally/v1/backup-key'),
    backupId: bytesToHex(deriveBytes(secret, 'showtally/v1/backup-id')),
  };
}
