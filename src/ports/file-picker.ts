/** A temporary copy of the file that the user chose. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  deleteCopy(): Promise<void>;
}

export interface FilePicker {
  /** Offers files of every type. Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
