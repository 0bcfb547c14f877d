import { expect, test } from '@playwright/test';

import { buildSongsCsv, chooseImportFile } from './import-files';
import { findControl, openPreview, tapControls, typeText } from './preview';

test('songs from a file of several slices can be found by search', async ({ page }) => {
  await openPreview(page, '/import', { dataSetName: 'fresh' });
  await chooseImportFile(page, 'Songs', buildSongsCsv(1_000));

  await tapControls(page, 'Import 1,000 rows', 'See songs', /^Search$/);
  await typeText(page, 'Search', 'etdue 1000');

  await expect(findControl(page, 'Étude 1000, Chopin')).toBeVisible();
});
