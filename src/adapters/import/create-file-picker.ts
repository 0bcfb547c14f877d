import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/ports/file-picker';

import type { UriFiles } from '../receipts/uri-files';

export function createFilePicker(uriFiles: UriFiles): FilePicker {
  return {
    async pickFile() {
      // Android's file providers report many different MIME types for a CSV file.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false });
      const asset = assets?.[0];
      if (!asset) return null;
      return {
        name: asset.name,
        sizeBytes: await uriFiles.getSizeBytes(asset.uri),
        readBytes: () => uriFiles.readBytes(asset.uri),
        deleteCopy: () => uriFiles.deleteFile(asset.uri),
      };
    },
  };
}
