/** One directory of files. Records hold file names, because the directory's path changes with app updates. */
export interface FileStore {
  /** The file appears whole or not at all. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Resolves with null when the file does not exist. */
  readFile(fileName: string): Promise<Uint8Array | null>;
  /** A URI that an image view can load, or null when the file does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}
