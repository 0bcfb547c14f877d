import { expect, type Page, test } from '@playwright/test';

import { openPreview, tapControls } from './preview';
import { choosePhoto, stubCamera, waitForCamera } from './receipt-photos';
import { layOutReceipt, MUSIC_SHOP_ROWS } from '../receipts/receipt-layout';
import { drawReceiptPhoto } from '../receipts/receipt-photo';

const SCAN_TIMEOUT_MS = 60_000;
const RECEIPT_LINES = layOutReceipt(MUSIC_SHOP_ROWS);

/** Inserts an XMP segment with a location after the JPEG's start marker. */
function addLocation(jpeg: Buffer): Buffer {
  const xmp = Buffer.from('http://ns.adobe.com/xap/1.0/\0<exif:GPSLatitude>45,30.3N</exif:GPSLatitude>');
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.of(0xff, 0xe1, 0, xmp.length + 2),
    xmp,
    jpeg.subarray(2),
  ]);
}

function findPhoto(page: Page) {
  return page.getByAltText('Photo of the receipt');
}

async function measurePhotoWidth(page: Page): Promise<number> {
  return (await findPhoto(page).boundingBox())!.width;
}

test('fills the form by real OCR of a tilted receipt in a shadow', async ({ page }) => {
  await stubCamera(page, drawReceiptPhoto(RECEIPT_LINES, { tiltDegrees: 5, shadowOpacity: 0.4 }));
  await openPreview(page, '/money/entry-form?kind=expense&start=scan', { dataSetName: 'fresh' });
  await tapControls(page, 'Continue');
  await waitForCamera(page);

  await tapControls(page, 'Take photo');

  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('32.48', {
    timeout: SCAN_TIMEOUT_MS,
  });
  await expect(page.getByRole('textbox', { name: 'Paid to' })).toHaveValue('Eastside Music');
  await expect(page.getByText(/May 27/)).toBeVisible();
});

test('stores a photo without its location', async ({ page }) => {
  await openPreview(page, '/money/entry-form?kind=expense', { dataSetName: 'fresh' });
  await choosePhoto(page, addLocation(drawReceiptPhoto(RECEIPT_LINES)));
  await page.getByText('Receipt scanned').click({ timeout: SCAN_TIMEOUT_MS });

  const storedText = await findPhoto(page).evaluate(async ({ src }: HTMLImageElement) =>
    (await fetch(src)).text(),
  );

  expect(storedText.match(/JFIF|GPSLatitude/g)).toEqual(['JFIF']);
});

test.describe('the viewer', () => {
  test.use({ hasTouch: true });
  test.beforeEach(async ({ page }) => {
    await openPreview(page, '/receipts/receipt-0');
    await expect.poll(() => measurePhotoWidth(page)).toBe(390);
  });

  test('zooms on a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 400);

    await expect.poll(() => measurePhotoWidth(page)).toBeGreaterThan(780);
  });

  test('zooms on a pinch', async ({ page }) => {
    const session = await page.context().newCDPSession(page);

    for (const offset of [20, 40, 60, 90, 120, 150]) {
      const touchPoints = [195 - offset, 195 + offset].map((x, id) => ({ id, x, y: 400 }));
      await session.send('Input.dispatchTouchEvent', {
        type: offset === 20 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }

    await expect.poll(() => measurePhotoWidth(page)).toBeGreaterThan(780);
  });
});
