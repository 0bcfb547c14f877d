import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

import { framePins } from '@/lib/map/camera';
import type { Pin } from '@/lib/map/pins';

import { createFakeMapAssets } from '../fakes/map-assets';

/** Where `npm run export` writes the pages of the phone's WebViews. */
const PAGE_DIRECTORY = 'dist/www.bundle';

type Actions = Record<string, (...parameters: never[]) => unknown>;

function findFileName(extension: string, content: string): string {
  const fileName = readdirSync(PAGE_DIRECTORY).find(
    (name) =>
      name.endsWith(extension) && readFileSync(path.join(PAGE_DIRECTORY, name), 'utf8').includes(content),
  );
  if (!fileName) throw new Error(`No ${extension} file in ${PAGE_DIRECTORY} contains "${content}".`);
  return fileName;
}

/** A native build copies a page's fonts beside it. The export leaves them in dist/assets. */
function copyFonts(scriptName: string) {
  const script = readFileSync(path.join(PAGE_DIRECTORY, scriptName), 'utf8');
  for (const [fontName, hash] of script.matchAll(/([0-9a-f]{32})\.ttf/g)) {
    copyFileSync(`dist/assets/${hash}`, path.join(PAGE_DIRECTORY, fontName));
  }
}

/** Returns the page's URL. The export names its files by hash, so they are found by content. */
function prepareMapPage(): string {
  const scriptName = findFileName('.js', 'maplibregl');
  copyFonts(scriptName);
  const pageName = findFileName('.html', scriptName);
  return pathToFileURL(path.resolve(PAGE_DIRECTORY, pageName)).href;
}

/**
 * Opens the exported map page from `file://`, as a phone does, and takes the app's side of Expo's DOM
 * component bridge. `actionOverrides` replaces function props.
 */
export async function openExportedMap(page: Page, pins: Pin[], actionOverrides: Actions = {}) {
  const mapAssets = createFakeMapAssets();
  const actions: Actions = {
    readBasemap: async (offset: number, byteCount: number) =>
      Buffer.from(await mapAssets.readBasemap(offset, byteCount)).toString('base64'),
    loadStreetTile: () => null,
    onLoad: () => sendMessage('$$props', buildProps(pins)),
    onFailure: () => console.error('The map page called onFailure.'),
    onOpenVenues: () => undefined,
    ...actionOverrides,
  };

  function buildProps(visiblePins: Pin[]) {
    return { names: Object.keys(actions), props: { pins: visiblePins, framing: framePins(pins) } };
  }

  function sendMessage(type: string, data: unknown) {
    return page.evaluate((detail) => dispatchEvent(new CustomEvent('$$dom_event', { detail })), {
      type,
      data,
    });
  }

  await page.exposeFunction('postToApp', async (message: string) => {
    const { type, data } = JSON.parse(message);
    if (type !== '$$native_action') return;
    const result = await actions[data.actionId]?.(...(data.args as never[]));
    await sendMessage('$$native_action_result', { ...data, result });
  });
  const injectedObject = { EXPO_DOM_HOST_OS: 'ios', initialProps: buildProps([]) };
  await page.addInitScript(`window.ReactNativeWebView = {
    postMessage: (message) => postToApp(message),
    injectedObjectJson: () => \`${JSON.stringify(injectedObject)}\`,
  };`);
  await page.context().setOffline(true);
  await page.goto(prepareMapPage());
  await page.locator('.maplibregl-marker').first().waitFor({ timeout: 60_000 });
}
