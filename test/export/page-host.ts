import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

/** Where `npm run export` writes the pages of the phone's WebViews. */
const PAGE_DIRECTORY = 'dist/www.bundle';

/** The function props of a DOM component, which run in the app. */
export type Actions = Record<string, (...parameters: never[]) => unknown>;

interface PageProps {
  actions: Actions;
  values?: object;
}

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

function serializeProps({ actions, values = {} }: PageProps) {
  return { names: Object.keys(actions), props: values };
}

function sendMessage(page: Page, type: string, data: unknown) {
  return page.evaluate((detail) => dispatchEvent(new CustomEvent('$$dom_event', { detail })), { type, data });
}

export function updatePageProps(page: Page, props: PageProps) {
  return sendMessage(page, '$$props', serializeProps(props));
}

/**
 * Opens an exported DOM component offline from `file://`, as a phone does, and takes the app's side of
 * Expo's bridge. The export names its files by hash, so `scriptText` identifies the page's script.
 */
export async function openExportedPage(page: Page, scriptText: string, props: PageProps) {
  const scriptName = findFileName('.js', scriptText);
  copyFonts(scriptName);
  await page.exposeFunction('postToApp', async (message: string) => {
    const { type, data } = JSON.parse(message);
    if (type !== '$$native_action') return;
    const result = await props.actions[data.actionId]?.(...(data.args as never[]));
    await sendMessage(page, '$$native_action_result', { ...data, result });
  });
  const injectedObject = { EXPO_DOM_HOST_OS: 'ios', initialProps: serializeProps(props) };
  await page.addInitScript(`window.ReactNativeWebView = {
    postMessage: (message) => postToApp(message),
    injectedObjectJson: () => \`${JSON.stringify(injectedObject)}\`,
  };`);
  await page.context().setOffline(true);
  await page.goto(pathToFileURL(path.resolve(PAGE_DIRECTORY, findFileName('.html', scriptName))).href);
}
