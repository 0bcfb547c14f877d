/** A `fileName` comes from `buildFileName`. A share also resolves when the user cancels it. */
export interface Documents {
  shareCsv(document: { fileName: string; text: string }): Promise<void>;
  /** Renders `html`, from `buildPrintPage`, to a PDF. */
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  /** Opens the system's print dialog. */
  printHtml(html: string): Promise<void>;
  /** The receiving app can read a file after the share resolves, so it stays until this call or the next share. */
  deleteSharedFiles(): Promise<void>;
}
