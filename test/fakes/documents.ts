import type { Documents } from '@/ports/documents';

export function createFakeDocuments() {
  const sharedCsvs: { fileName: string; text: string }[] = [];
  const sharedPdfs: { fileName: string; html: string }[] = [];
  const printedPages: string[] = [];
  const documents: Documents = {
    shareCsv: async (document) => void sharedCsvs.push(document),
    sharePdf: async (document) => void sharedPdfs.push(document),
    printHtml: async (html) => void printedPages.push(html),
    async deleteSharedFiles() {
      sharedCsvs.length = 0;
      sharedPdfs.length = 0;
    },
  };
  return { ...documents, sharedCsvs, sharedPdfs, printedPages };
}
