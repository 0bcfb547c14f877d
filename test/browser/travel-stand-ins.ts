import type { Page } from '@playwright/test';

import { DEV_SERVER_PORT } from '@dev/environment';

const TRAVEL_REPLIES = {
  'drive-time': { seconds: 1_260, distanceMeters: 19_300 },
  weather: { tempF: 71, rainChance: 20 },
};

/** A `beforeOpen` that answers with a 21-minute drive, 71°F and a 20% chance of rain. */
export async function answerTravelRequests(page: Page) {
  for (const [path, json] of Object.entries(TRAVEL_REPLIES)) {
    await page.route(`http://localhost:${DEV_SERVER_PORT}/${path}?*`, (route) => route.fulfill({ json }));
  }
}

/** Sets a stored value of a stand-in, such as `permission-location`, before the app opens. */
export function setStandInValue(page: Page, name: string, value: unknown, installName = 'sample') {
  const entry = { key: `showtally-${installName}-${name}`, json: JSON.stringify(value) };
  return page.addInitScript(({ key, json }) => localStorage.setItem(key, json), entry);
}
