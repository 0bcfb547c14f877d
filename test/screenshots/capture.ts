import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { openPreview, type PreviewOptions, tapControls } from '../browser/preview';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 600;
const LARGE_TEXT_SCALE = 1.3;

const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 640, insets: { top: 24, bottom: 0 } },
];

export interface ScreenState extends PreviewOptions {
  /** The file's name, without the width. */
  name: string;
  path: string;
  /** Runs before the app opens: to answer requests, or to set a permission. */
  beforeOpen?: (page: Page) => Promise<unknown>;
  /** The controls to tap after the app has opened. */
  taps?: (string | RegExp)[];
  /** Runs after `taps`. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Adds this many points of height, to capture content that scrolls. */
  extraHeight?: number;
}

/** react-native-web ignores the system's text size, so this scales the rendered text. Icons keep their size. */
function scaleText(scale: number) {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
  const sizes = elements.map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
    if (/feather/i.test(fontFamily) || element.dataset.scaled || element.closest('[role="tablist"]'))
      continue;
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

async function captureState(page: Page, state: ScreenState) {
  const session = await page.context().newCDPSession(page);
  await state.beforeOpen?.(page);
  for (const [index, { width, height, insets }] of PHONES.entries()) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height: height + (state.extraHeight ?? 0) });
    if (index === 0) {
      await openPreview(page, state.path, state);
      await tapControls(page, ...(state.taps ?? []));
      await state.prepare?.(page);
    }
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    if (state.dataSetName === 'extreme') {
      await page.evaluate(scaleText, LARGE_TEXT_SCALE);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
    }
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${state.name}-${width}.png` });
  }
}

/**
 * Defines one test per state, which saves a screenshot per phone width and fails on a page error or a
 * serious axe violation. The `extreme` data set is captured with large text.
 */
export function captureStates(states: ScreenState[]) {
  for (const state of states) {
    test(state.name, async ({ page }) => {
      await captureState(page, state);

      expect(await page.pageErrors()).toEqual([]);
      expect(await listSeriousViolations(page)).toEqual([]);
    });
  }
}
