export interface Clipboard {
  /** Resolves with "" when the clipboard is empty or the user denies the paste. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}
