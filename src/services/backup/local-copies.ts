import { utf8ToBytes } from '@noble/hashes/utils.js';

import { getLocalCopyExpiryMs } from '@/lib/backup/backup-state';
import { deriveCredentials } from '@/lib/backup/credentials';

import { readOrCreateSecret } from '../api/install-secret';
import type { ServiceContext } from '../context';

/** Unlike the install secret, a restore does not replace it. */
const LOCAL_SECRET_KEY = 'local-copy-secret';
const ADDITIONAL_DATA = utf8ToBytes('local-copy');
const FILE_NAME_PATTERN = /^backup-copy-(\d+)-/;

async function getLocalKey(context: ServiceContext): Promise<Uint8Array> {
  return deriveCredentials(await readOrCreateSecret(context, LOCAL_SECRET_KEY)).key;
}

/** For tax IDs and secrets that must be stored outside the secure store. */
export async function encryptLocally(context: ServiceContext, plaintext: Uint8Array): Promise<Uint8Array> {
  return context.ports.crypto.encryptBytes(await getLocalKey(context), plaintext, ADDITIONAL_DATA);
}

/** Resolves with null on a phone to which the system copied `ciphertext` without the secure store. */
export async function decryptLocally(
  context: ServiceContext,
  ciphertext: Uint8Array,
): Promise<Uint8Array | null> {
  if ((await context.ports.secrets.getItem(LOCAL_SECRET_KEY)) === null) return null;
  return context.ports.crypto.decryptBytes(await getLocalKey(context), ciphertext, ADDITIONAL_DATA);
}

/** Returns the name of the new file in `dataFiles`. */
export async function writeLocalCopy({ ports }: ServiceContext, ciphertext: Uint8Array): Promise<string> {
  const fileName = `backup-copy-${ports.device.getNowMs()}-${ports.device.createId()}`;
  await ports.dataFiles.writeFile(fileName, ciphertext);
  return fileName;
}

export async function deleteExpiredLocalCopies({ ports }: ServiceContext) {
  for (const fileName of await ports.dataFiles.listFileNames()) {
    const match = FILE_NAME_PATTERN.exec(fileName);
    if (match && getLocalCopyExpiryMs(Number(match[1])) <= ports.device.getNowMs()) {
      await ports.dataFiles.deleteFile(fileName);
    }
  }
}
