import { expect, type Locator, type Page, test } from '@playwright/test';

import { findControl, openPreview, tapControls } from './preview';

const EDITOR_PATH = '/setlists/setlist-friday';
/** The sortable grid ignores touches until it has measured its rows, and animates each change. */
const SETTLE_MS = 600;

interface Point {
  x: number;
  y: number;
}

async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

function findHandle(page: Page, name: string): Locator {
  return page.getByTestId(`drag-handle-${name}`);
}

async function grabRow(page: Page, name: string) {
  await findHandle(page, name).waitFor();
  await page.waitForTimeout(SETTLE_MS);
  await findHandle(page, name).hover();
  await page.mouse.down();
  await page.waitForTimeout(SETTLE_MS);
}

async function dropRow(page: Page, { x, y }: Point) {
  await page.mouse.move(x, y, { steps: 15 });
  await page.waitForTimeout(SETTLE_MS);
  await page.mouse.up();
}

/** The names of the rows from top to bottom on the screen, which can differ from their order in the DOM. */
function listRowNames(page: Page): Promise<string[]> {
  return page
    .getByTestId(/^drag-handle-/)
    .evaluateAll((handles) =>
      handles
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((handle) => handle.dataset.testid!.replace('drag-handle-', '')),
    );
}

async function expectAdjacentRows(page: Page, ...names: string[]) {
  await expect.poll(async () => (await listRowNames(page)).join(' / ')).toContain(names.join(' / '));
}

test('a song is dragged into another section, and not by a drop outside the list', async ({ page }) => {
  await openPreview(page, EDITOR_PATH);

  await test.step('outside the list', async () => {
    await grabRow(page, 'Shenandoah');
    await dropRow(page, await getCenter(findControl(page, /^Back$/)));

    await expectAdjacentRows(page, 'Porch Light', 'Shenandoah', 'St. Louis Blues');
    await expect(findControl(page, 'Undo')).toBeHidden();
  });

  await test.step('in another section', async () => {
    await grabRow(page, 'Shenandoah');
    // A row's center is the boundary between the positions above and below it.
    const { x, y } = await getCenter(findHandle(page, 'House of the Rising Sun'));
    await dropRow(page, { x, y: y + 25 });

    await expect(findControl(page, /^Set 2, 11 songs/)).toBeVisible();
    await expectAdjacentRows(page, 'Set 2', 'House of the Rising Sun', 'Shenandoah');
  });
});

test('a section is dragged with its songs', async ({ page }) => {
  await openPreview(page, EDITOR_PATH);

  await grabRow(page, 'Set 1');
  await dropRow(page, await getCenter(findHandle(page, 'Midnight Special')));

  await expectAdjacentRows(page, 'Down by the Riverside', 'Set 1', 'Wayfaring Stranger');
});

test('a song held at the edge scrolls a 150-song setlist past the rows that were mounted', async ({
  page,
}) => {
  await openPreview(page, '/setlists/setlist-marathon', { dataSetName: 'typical' });

  await grabRow(page, 'Shenandoah');
  await page.mouse.move(44, 840, { steps: 15 });
  await findHandle(page, 'Set 4').waitFor({ timeout: 60_000 });
  await dropRow(page, { x: 44, y: 500 });

  await expect(page.getByText(/^Moved to song \d+ of Set [3-5]$/)).toBeVisible();
});

test('stage mode changes song on a swipe, and scrolls until the lyrics are touched', async ({ page }) => {
  await openPreview(page, EDITOR_PATH);
  await tapControls(page, 'Porch Light', 'Stage from here', 'Turn on and start');
  const title = page.getByRole('heading', { name: 'Shenandoah' });

  await test.step('swipe', async () => {
    await page.getByText('We packed the van').hover();
    await page.mouse.down();
    await page.mouse.move(20, (await getCenter(page.getByText('We packed the van'))).y, { steps: 10 });
    await page.mouse.up();

    await expect(title).toBeVisible();
  });

  await test.step('autoscroll', async () => {
    const start = await getCenter(title);
    await tapControls(page, 'Start autoscroll');

    await expect.poll(async () => (await getCenter(title)).y).toBeLessThan(start.y - 5);
  });

  await test.step('touch', async () => {
    await page.mouse.click(200, 400);
    await expect(findControl(page, 'Start autoscroll')).toBeVisible();
    const paused = await getCenter(title);
    await page.waitForTimeout(SETTLE_MS);

    expect(await getCenter(title)).toEqual(paused);
  });
});
