import { bytesToHex } from '@noble/hashes/utils.js';
import { Mutex } from 'async-mutex';

import { type Credentials, deriveCredentials, SECRET_BYTE_COUNT } from '@/lib/backup/credentials';

import type { ServiceContext } from '../context';

const SECRET_KEY = 'install-secret';
const secretMutex = new Mutex();
const credentialCache = new WeakMap<ServiceContext, Credentials>();

/** A failed read rejects. It must not create a secret, which would orphan the backup. */
export async function readOrCreateSecret({ ports }: ServiceContext, storageKey: string): Promise<string> {
  const storedSecret = await ports.secrets.getItem(storageKey);
  if (storedSecret !== null) return storedSecret;

  const secret = bytesToHex(ports.crypto.createRandomBytes(SECRET_BYTE_COUNT));
  await ports.secrets.setItem(storageKey, secret);
  return secret;
}

export function getInstallCredentials(context: ServiceContext): Promise<Credentials> {
  return secretMutex.runExclusive(async () => {
    const credentials =
      credentialCache.get(context) ?? deriveCredentials(await readOrCreateSecret(context, SECRET_KEY));
    credentialCache.set(context, credentials);
    return credentials;
  });
}

export function replaceInstallSecret(context: ServiceContext, secret: string): Promise<void> {
  return secretMutex.runExclusive(async () => {
    await context.ports.secrets.setItem(SECRET_KEY, secret);
    credentialCache.delete(context);
  });
}
