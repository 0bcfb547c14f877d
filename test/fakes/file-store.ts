import type { FileStore } from '@/ports/file-store';

export function createFakeFileStore() {
  const files = new Map<string, Uint8Array>();
  const store: FileStore = {
    writeFile: async (fileName, bytes) => void files.set(fileName, bytes),
    readFile: async (fileName) => files.get(fileName) ?? null,
    getFileUri: async (fileName) => (files.has(fileName) ? `file:///${fileName}` : null),
    deleteFile: async (fileName) => void files.delete(fileName),
    listFileNames: async () => [...files.keys()],
  };
  return { ...store, files };
}
