import type { Page } from '@playwright/test';

import { tapControls } from './preview';

/** Taps the kind on the import screen, and answers the browser's file chooser. */
export async function chooseImportFile(page: Page, kindLabel: string, contents: string | Buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await tapControls(page, new RegExp(`^${kindLabel} `));
  await (
    await chooserPromise
  ).setFiles({
    name: `My ${kindLabel.toLowerCase()}.csv`,
    mimeType: 'text/csv',
    buffer: Buffer.from(contents),
  });
}

export function buildSongsCsv(rowCount: number): string {
  return ['Song,Artist', ...Array.from({ length: rowCount }, (_, index) => `Étude ${index + 1},Chopin`)].join(
    '\n',
  );
}
