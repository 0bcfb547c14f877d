import type { Documents } from '@/ports/documents';

const PRINT_FRAME_ID = 'print-frame';

/** The browser's print dialog can also save a PDF. */
async function printHtml(html: string) {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    hidden: true,
    srcdoc: html,
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

export const documents: Documents = {
  async shareCsv({ fileName, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  sharePdf: ({ html }) => printHtml(html),
  printHtml,
  deleteSharedFiles: async () => document.getElementById(PRINT_FRAME_ID)?.remove(),
};
