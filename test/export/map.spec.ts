import { expect, type Page, test } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Pin } from '@/lib/map/pins';
import { mapColors } from '@/theme/map';

import { openExportedMap } from './map-page-host';

/** On the shore of San Francisco Bay. */
const PIN: Pin = {
  id: 'pier',
  name: 'The "Pier" `<b>${1}</b>`',
  status: 'booked',
  isApproximate: false,
  latitude: 37.7955,
  longitude: -122.3937,
};

/** The share of the screen that has the color of water. */
async function measureWaterShare(page: Page): Promise<number> {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const waterColor = parseInt(mapColors.water.slice(1), 16);
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data.readUIntBE(offset, 3) === waterColor) pixelCount += 1;
  }
  return pixelCount / (width * height);
}

// The tests share the exported files.
test.describe.configure({ mode: 'default' });

test('the exported page draws the basemap offline', async ({ page }) => {
  await openExportedMap(page, [PIN]);

  await expect.poll(() => measureWaterShare(page)).toBeGreaterThan(0.3);
  expect(await page.pageErrors()).toEqual([]);
});

test('the exported page reports a tap on a pin', async ({ page }) => {
  const openedIds: string[] = [];
  await openExportedMap(page, [PIN], { onOpenVenues: (venueIds: string[]) => openedIds.push(...venueIds) });

  await page.getByRole('button', { name: PIN.name }).click();

  await expect.poll(() => openedIds).toEqual([PIN.id]);
});
