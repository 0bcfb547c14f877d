import type { Page } from '@playwright/test';

import { captureStates } from './capture';
import { tapControls } from '../browser/preview';
import { choosePhoto, stubCamera, waitForCamera } from '../browser/receipt-photos';
import { layOutReceipt, MUSIC_SHOP_ROWS } from '../receipts/receipt-layout';
import { drawReceiptPhoto } from '../receipts/receipt-photo';

const FORM_PATH = '/money/entry-form?kind=expense';
const SCAN_PATH = `${FORM_PATH}&start=scan`;

function drawPhoto(rows = MUSIC_SHOP_ROWS): Buffer {
  return drawReceiptPhoto(layOutReceipt(rows), { tiltDegrees: -3, shadowOpacity: 0.2 });
}

async function attachPhoto(page: Page, jpeg: Buffer, expectedText: string) {
  await choosePhoto(page, jpeg);
  await page.getByText(expectedText).waitFor({ timeout: 60_000 });
}

captureStates([
  { name: 'receipt-none', path: FORM_PATH },
  { name: 'receipt-permission', path: FORM_PATH, dataSetName: 'fresh', taps: ['Scan a receipt'] },
  {
    name: 'receipt-permission-denied',
    path: FORM_PATH,
    taps: ['Scan a receipt'],
    beforeOpen: (page) =>
      page.addInitScript(() => localStorage.setItem('showtally-sample-permission-camera', '"denied"')),
  },
  {
    name: 'receipt-camera',
    path: SCAN_PATH,
    beforeOpen: (page) => stubCamera(page, drawPhoto()),
    prepare: waitForCamera,
  },
  {
    name: 'receipt-camera-failed',
    path: SCAN_PATH,
    beforeOpen: (page) => stubCamera(page, Buffer.from('no image')),
    prepare: (page) => page.getByText('didn’t start').waitFor(),
  },
  {
    name: 'receipt-scanning',
    path: FORM_PATH,
    // The language data never arrives.
    beforeOpen: (page) => page.route(/traineddata/, () => {}),
    prepare: (page) => attachPhoto(page, drawPhoto(), 'Reading the receipt'),
  },
  {
    name: 'receipt-scanned',
    path: FORM_PATH,
    prepare: (page) => attachPhoto(page, drawPhoto(), 'Receipt scanned'),
  },
  {
    name: 'receipt-partly-read-extreme',
    path: FORM_PATH,
    dataSetName: 'extreme',
    prepare: (page) => attachPhoto(page, drawPhoto(MUSIC_SHOP_ROWS.slice(0, 6)), 'Receipt scanned'),
  },
  {
    name: 'receipt-unreadable',
    path: FORM_PATH,
    prepare: (page) => attachPhoto(page, drawPhoto([]), 'Couldn’t read it'),
  },
  {
    name: 'receipt-not-an-image',
    path: FORM_PATH,
    prepare: (page) => attachPhoto(page, Buffer.from('text'), 'couldn’t be opened'),
  },
  {
    name: 'receipt-options',
    path: FORM_PATH,
    async prepare(page) {
      await attachPhoto(page, drawPhoto(), 'Receipt scanned');
      await tapControls(page, 'Receipt options');
    },
  },
  { name: 'receipt-viewer', path: '/receipts/receipt-0' },
  { name: 'receipt-viewer-missing', path: '/receipts/unknown' },
]);
