// Runs the exported Tesseract page as a phone's web view does: from file://, offline, through Expo's bridge.
// The browser preview bundles it differently. Usage, after `npm run export`: tsx scripts/check-ocr-page.ts [DIRECTORY]
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { parseReceipt } from '@/lib/receipt-parser';
import { ENGINE_PATH, MODEL_PATH } from '@test/receipts/node-recognizer';
import { layOutReceipt, MUSIC_SHOP_ROWS } from '@test/receipts/receipt-layout';
import { drawReceiptPhoto } from '@test/receipts/receipt-photo';

import playwrightConfig from '../playwright.config';

const pageDirectory = path.resolve(process.argv[2] ?? 'dist', 'www.bundle');

/** Exported files are named by their hash. */
function findFileName(extension: string, content: string): string {
  const fileName = readdirSync(pageDirectory).find(
    (name) =>
      name.endsWith(extension) && readFileSync(path.join(pageDirectory, name), 'utf8').includes(content),
  );
  assert(fileName, `No ${extension} file in ${pageDirectory} contains "${content}".`);
  return fileName;
}

/** Runs in the page. It answers `readInput`, and writes any other call into the page's title. */
function installBridge(inputs: Record<string, string>) {
  const initialProps = { names: ['readInput', 'onRecognized', 'onError'], props: {} };
  const ReactNativeWebView = {
    injectedObjectJson() {
      return JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps });
    },
    postMessage(message: string) {
      const { type, data } = JSON.parse(message);
      if (type !== '$$native_action') return;
      if (data.actionId === 'readInput') {
        const detail = { type: '$$native_action_result', data: { ...data, result: inputs[data.args[0]] } };
        setTimeout(() => dispatchEvent(new CustomEvent('$$dom_event', { detail })));
      } else {
        document.title = JSON.stringify(data);
      }
    },
  };
  Object.assign(window, { ReactNativeWebView });
}

async function main() {
  const pageName = findFileName('.html', findFileName('.js', 'tessedit_pageseg_mode'));
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ offline: true });
  page.on('pageerror', console.error);
  await page.addInitScript(installBridge, {
    engine: readFileSync(ENGINE_PATH, 'base64'),
    model: readFileSync(MODEL_PATH, 'base64'),
    image: drawReceiptPhoto(layOutReceipt(MUSIC_SHOP_ROWS), { tiltDegrees: 4 }).toString('base64'),
  });

  const startMs = performance.now();
  await page.goto(pathToFileURL(path.join(pageDirectory, pageName)).href);
  await page.waitForFunction(() => document.title !== '');
  const durationMs = performance.now() - startMs;
  const { actionId, args } = JSON.parse(await page.title());
  await browser.close();

  assert.equal(actionId, 'onRecognized', `The page called ${actionId} with ${args}.`);
  assert.deepEqual(parseReceipt(args[0], 'MDY'), {
    vendor: 'EASTSIDE MUSIC',
    date: '2027-05-27',
    totalCents: 3_248,
  });
  console.log(`The exported page read the receipt in ${durationMs.toFixed(0)} ms.`);
}

void main();
