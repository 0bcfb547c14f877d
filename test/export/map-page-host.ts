import type { Page } from '@playwright/test';

import { framePins } from '@/lib/map/camera';
import type { Pin } from '@/lib/map/pins';

import { type Actions, openExportedPage, updatePageProps } from './page-host';
import { createFakeMapAssets } from '../fakes/map-assets';

/** Opens the exported map as `MapView` does, and waits for a marker. `actionOverrides` replaces function props. */
export async function openExportedMap(page: Page, pins: Pin[], actionOverrides: Actions = {}) {
  const mapAssets = createFakeMapAssets();
  const framing = framePins(pins);
  const actions: Actions = {
    readBasemap: async (offset: number, byteCount: number) =>
      Buffer.from(await mapAssets.readBasemap(offset, byteCount)).toString('base64'),
    loadStreetTile: () => null,
    onLoad: () => updatePageProps(page, { actions, values: { pins, framing } }),
    onFailure: () => console.error('The map page called onFailure.'),
    onOpenVenues: () => undefined,
    ...actionOverrides,
  };
  await openExportedPage(page, 'maplibregl', { actions, values: { pins: [], framing } });
  await page.locator('.maplibregl-marker').first().waitFor({ timeout: 60_000 });
}
