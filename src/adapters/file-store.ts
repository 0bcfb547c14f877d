import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/ports/file-store';

function createFileStore(getDirectory: () => Directory): FileStore {
  function findFile(fileName: string): File | null {
    const file = new File(getDirectory(), fileName);
    return file.exists ? file : null;
  }

  return {
    async writeFile(fileName, bytes) {
      getDirectory().create({ idempotent: true });
      const temporaryFile = new File(Paths.cache, randomUUID());
      temporaryFile.write(bytes);
      await temporaryFile.move(new File(getDirectory(), fileName), { overwrite: true });
    },
    readFile: async (fileName) => findFile(fileName)?.bytes() ?? null,
    getFileUri: async (fileName) => findFile(fileName)?.uri ?? null,
    deleteFile: async (fileName) => findFile(fileName)?.delete(),
    async listFileNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },
  };
}

export const photoFiles = createFileStore(() => new Directory(Paths.document, 'receipts'));
export const dataFiles = createFileStore(() => new Directory(Paths.document, 'data'));
export const cacheFiles = createFileStore(() => new Directory(Paths.cache, 'data'));
