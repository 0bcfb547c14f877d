import { strFromU8 } from 'fflate';

import type { UriFiles } from '@/adapters/receipts/uri-files';

async function readBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** A browser's photos are blob and data URIs, which leave no file to delete. */
export const uriFiles: UriFiles = {
  readBytes,
  getSizeBytes: async (uri) => (await readBytes(uri)).length,
  readBase64: async (uri) => btoa(strFromU8(await readBytes(uri), true)),
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
};
