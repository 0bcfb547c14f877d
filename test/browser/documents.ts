import type { Page } from '@playwright/test';

/** Opens the document that the preview last sent to the print dialog, in a page of its own. */
export async function openPrintedDocument(page: Page): Promise<Page> {
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html ?? '');
  return documentPage;
}
