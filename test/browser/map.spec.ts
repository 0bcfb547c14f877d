import { expect, type Page, test } from '@playwright/test';

import { addVenue, answerGeocodeRequests, blockBasemap } from './map-preview';
import { findControl, openPreview, tapControls } from './preview';

const GREY = 'rgb(168, 163, 179)';
const BLUE = 'rgb(98, 168, 255)';

function findPinGlyph(page: Page, venueName: string) {
  return page.locator('.maplibregl-marker').getByLabel(venueName).locator('div').first();
}

test.beforeEach(async ({ page }) => {
  await answerGeocodeRequests(page);
  await openPreview(page, '/venues', { dataSetName: 'fresh' });
  await addVenue(page, 'The Blue Heron', '100 Pecan St, Austin');
});

test('a venue’s pin turns blue when it is set to booked', async ({ page }) => {
  await tapControls(page, /^Map$/);
  await expect(findPinGlyph(page, 'The Blue Heron')).toHaveCSS('background-color', GREY);

  await tapControls(page, 'The Blue Heron, Potential', /^Booked$/, /^Back$/);

  await expect(findPinGlyph(page, 'The Blue Heron')).toHaveCSS('background-color', BLUE);
});

test('pins at one point fan out, and each leads to its venue', async ({ page }) => {
  await addVenue(page, 'Heron Upstairs', '100 Pecan St, Austin');

  await tapControls(page, /^Map$/, '2 venues', 'Heron Upstairs, Potential');

  await expect(page.getByRole('heading', { name: 'Heron Upstairs' })).toBeVisible();
});

test('"Fit to venues" brings back a pin that was dragged out of view', async ({ page }) => {
  await tapControls(page, /^Map$/);
  const pin = findControl(page, 'The Blue Heron, Potential');
  await pin.hover();
  await page.mouse.move(380, 400);
  await page.mouse.down();
  await page.mouse.move(10, 400, { steps: 4 });
  await page.mouse.up();
  await expect(pin).not.toBeInViewport();

  await tapControls(page, 'Fit to venues');

  await expect(pin).toBeInViewport();
});

test('an unreadable basemap shows the list', async ({ page }) => {
  await blockBasemap(page);

  await tapControls(page, /^Map$/);

  await expect(page.getByText('Map unavailable offline')).toBeVisible();
  await expect(findControl(page, 'The Blue Heron')).toBeVisible();
});
