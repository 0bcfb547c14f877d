import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { openPrintedDocument } from './documents';
import { openPreview, tapControls } from './preview';

test('the rendered report has the net profit of the tax year screen', async ({ page }) => {
  await openPreview(page, '/taxes/year?year=2026');
  const label = await page.getByRole('group', { name: /^Net profit/ }).getAttribute('aria-label');

  await tapControls(page, 'Export 2026', 'PDF report');

  const report = await openPrintedDocument(page);
  await expect(report.locator('.figures')).toContainText(label ?? 'no label');
});

test('the books of the chosen month download as a CSV file', async ({ page }) => {
  await openPreview(page, '/taxes/exports?month=2027-06');
  await tapControls(page, 'Previous month');

  const [download] = await Promise.all([page.waitForEvent('download'), tapControls(page, /^Books/)]);

  expect(download.suggestedFilename()).toBe('Showtally books May 2027.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFDate,Type,.*\r\n2027-05-/);
});
