import type { Page } from '@playwright/test';

import { tapControls, typeText } from './preview';
import { AUSTIN_MATCH } from '../fakes/geocoding';

/** Covers the camera's animation, the tiles and the labels' fade, none of which shows in the DOM. */
const MAP_RENDER_DURATION_MS = 2_500;

/** Geocodes every address to one point in Austin. */
export function answerGeocodeRequests(page: Page) {
  return page.route('**/geocode?*', (route) => route.fulfill({ json: AUSTIN_MATCH }));
}

export function blockBasemap(page: Page) {
  return page.route('**/*.pmtiles', (route) => route.abort());
}

/** Starts and ends on the Venues tab. */
export async function addVenue(page: Page, name: string, address: string) {
  await tapControls(page, 'Add venue');
  await typeText(page, 'Name', name);
  await typeText(page, 'Address', address);
  await tapControls(page, 'Save venue', /^Back$/);
}

export async function waitForMap(page: Page) {
  await page.locator('.maplibregl-canvas').last().waitFor({ timeout: 60_000 });
  await page.waitForTimeout(MAP_RENDER_DURATION_MS);
}
