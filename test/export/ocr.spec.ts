import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import type { InputName } from '@/adapters/receipts/TesseractPage';
import { type ParsedReceipt, parseReceipt } from '@/lib/receipt-parser';
import type { TextLine } from '@/lib/receipts/text-line';

import { openExportedPage } from './page-host';
import { ENGINE_PATH, MODEL_PATH } from '../receipts/node-recognizer';
import { layOutReceipt, MUSIC_SHOP_ROWS } from '../receipts/receipt-layout';
import { drawReceiptPhoto } from '../receipts/receipt-photo';

test('the exported page reads a receipt offline', async ({ page }) => {
  const inputs: Record<InputName, string> = {
    engine: readFileSync(ENGINE_PATH, 'base64'),
    model: readFileSync(MODEL_PATH, 'base64'),
    image: drawReceiptPhoto(layOutReceipt(MUSIC_SHOP_ROWS), { tiltDegrees: 4 }).toString('base64'),
  };
  const results: (ParsedReceipt | string)[] = [];

  await openExportedPage(page, 'tessedit_pageseg_mode', {
    actions: {
      readInput: (name: InputName) => inputs[name],
      onRecognized: (lines: TextLine[]) => results.push(parseReceipt(lines, 'MDY')),
      onError: (message: string) => results.push(message),
    },
  });

  await expect
    .poll(() => results, { timeout: 60_000 })
    .toEqual([{ vendor: 'EASTSIDE MUSIC', date: '2027-05-27', totalCents: 3_248 }]);
});
