import type { Locator, Page } from '@playwright/test';

import { DEV_SERVER_PORT, type Environment } from '@dev/environment';

import { NOW_MS } from '../fakes/device';

export interface PreviewOptions {
  /** The default is `sample`. */
  dataSetName?: Environment['dataSetName'];
  /** The server that receives the app's requests. Without it, the app is offline. */
  serverUrl?: string;
}

/** Opens the preview at `path`, with the clock at noon on June 11, 2027. */
export async function openPreview(
  page: Page,
  path: string,
  { dataSetName = 'sample', serverUrl }: PreviewOptions = {},
) {
  // A route on the page takes precedence over this one, so a test can answer single endpoints itself.
  await page.context().route(`http://localhost:${DEV_SERVER_PORT}/**`, async (route) => {
    if (!serverUrl) return route.abort('internetdisconnected');
    const { pathname, search } = new URL(route.request().url());
    await route.fulfill({ response: await route.fetch({ url: serverUrl + pathname + search }) });
  });
  await page.clock.setSystemTime(NOW_MS);
  await page.addInitScript((name) => localStorage.setItem('showtally-install', name), dataSetName);
  await page.goto(path);
  await page.getByRole('button').first().waitFor({ timeout: 60_000 });
}

/** The topmost visible control whose name contains `name`. */
export function findControl(page: Page, name: string | RegExp): Locator {
  const pattern = typeof name === 'string' ? new RegExp(name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')) : name;
  const roles = ['button', 'radio', 'checkbox', 'tab', 'switch'] as const;
  return roles
    .map((role) => page.getByRole(role, { name: pattern }))
    .reduce((first, second) => first.or(second))
    .last();
}

/** Taps each of `names` in turn. */
export async function tapControls(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await findControl(page, name).click();
}

export async function typeText(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}
