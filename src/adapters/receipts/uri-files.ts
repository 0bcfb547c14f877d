import { File } from 'expo-file-system';

/** Access to the files behind the URIs of the camera, the picker and the bundled assets. */
export const uriFiles = {
  getSizeBytes: async (uri: string): Promise<number> => new File(uri).size,
  readBytes: (uri: string): Promise<Uint8Array> => new File(uri).bytes(),
  readBase64: (uri: string): Promise<string> => new File(uri).base64(),
  deleteFile: async (uri: string): Promise<void> => new File(uri).delete(),
};

export type UriFiles = typeof uriFiles;
