import { expect, test } from '@playwright/test';

import { openPreview, tapControls, typeText } from './preview';

test('a gig booked on a fresh install is still there after a reload', async ({ page }) => {
  await openPreview(page, '/', { dataSetName: 'fresh' });
  await tapControls(page, 'Book your first gig', 'Choose or add a venue');
  await typeText(page, 'Find or add a venue', 'Copper Kettle');
  await tapControls(page, 'Add “Copper Kettle”', 'Save venue', 'Saturday, June 19', 'Done');
  await typeText(page, 'Pay', '500');
  await tapControls(page, 'Book gig');
  await expect(page.getByRole('button', { name: 'Book again' })).toBeVisible();

  await page.goto('/');

  await expect(page.getByRole('button', { name: /Copper Kettle \$500 Jun 19/ })).toBeVisible();
});
