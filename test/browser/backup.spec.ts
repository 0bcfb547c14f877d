import { expect, test } from '@playwright/test';

import { openPreview, tapControls, typeText } from './preview';
import { addBackupRoutes } from '../fakes/backup-routes';
import { type FakeServer, startFakeServer } from '../fakes/server';

let server: FakeServer;

test.beforeEach(async () => {
  server = await startFakeServer();
  addBackupRoutes(server);
});

test.afterEach(() => server.stopServer());

test('the printed recovery code restores the sample on a fresh install', async ({ page, context }) => {
  await openPreview(page, '/backup', { serverUrl: server.url });
  await tapControls(page, 'Back up now');
  await expect(page.getByText('You’re backed up')).toBeVisible({ timeout: 60_000 });
  await tapControls(page, 'Recovery code', 'Print');
  const recoveryCode = await page.frameLocator('#print-frame').locator('.code').textContent();
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await page.close();

  const newPage = await context.newPage();
  await openPreview(newPage, '/', { dataSetName: 'fresh', serverUrl: server.url });
  await tapControls(newPage, 'A backup');
  await typeText(newPage, 'Recovery code', recoveryCode!);
  await tapControls(newPage, 'Find my backup', 'Restore this backup', 'See my gigs');
  await newPage.reload();

  await expect(newPage.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await context.unrouteAll({ behavior: 'ignoreErrors' });
});
