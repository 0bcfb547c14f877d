import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGIN_POINTS } from '@/lib/html';
import type { Documents } from '@/ports/documents';

// iOS takes the margins from this option, and Android from the page's CSS.
const margins = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-documents');
}

function deleteSharedFiles() {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

function prepareSharedFile(fileName: string): File {
  deleteSharedFiles();
  getShareDirectory().create();
  return new File(getShareDirectory(), fileName);
}

export const documents: Documents = {
  deleteSharedFiles: async () => deleteSharedFiles(),
  async shareCsv({ fileName, text }) {
    const file = prepareSharedFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, margins });
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async printHtml(html) {
    try {
      await printAsync({ html, margins });
    } catch (error) {
      if (!(error instanceof Error && 'code' in error && error.code === PRINT_CANCELLED_CODE)) throw error;
    }
  },
};
