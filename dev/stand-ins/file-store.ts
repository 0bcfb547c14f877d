import { del, get, keys, set, type UseStore } from 'idb-keyval';

import type { FileStore } from '@/ports/file-store';

export function createBrowserFileStore(store: UseStore): FileStore {
  async function readFile(fileName: string) {
    return (await get<Uint8Array<ArrayBuffer>>(fileName, store)) ?? null;
  }

  return {
    readFile,
    writeFile: (fileName, bytes) => set(fileName, bytes.slice(), store),
    async getFileUri(fileName) {
      const bytes = await readFile(fileName);
      return bytes && URL.createObjectURL(new Blob([bytes]));
    },
    deleteFile: (fileName) => del(fileName, store),
    listFileNames: () => keys<string>(store),
  };
}
