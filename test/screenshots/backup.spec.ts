import { type Page, test } from '@playwright/test';

import { DAY_MS } from '@/lib/calendar-date';
import { runBackupNow } from '@/services/backup/manage-backup';
import { getRecoveryCode } from '@/services/backup/recovery-code';
import { generateDataSet } from '@dev/sample-data';

import { tapControls, typeText } from '../browser/preview';
import { addBackupRoutes, type FakeBackupStorage } from '../fakes/backup-routes';
import { NOW_MS } from '../fakes/device';
import { type FakeServer, startFakeServer } from '../fakes/server';
import { createTestContext, type TestContext } from '../test-context';
import { captureStates, type ScreenState } from './capture';

let server: FakeServer;
let storage: FakeBackupStorage;

test.beforeEach(async () => {
  server = await startFakeServer();
  storage = addBackupRoutes(server);
});

test.afterEach(async ({ context }) => {
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await server.stopServer();
});

/** The server's address is known only when the test runs. */
function connectState(state: ScreenState): ScreenState {
  return {
    ...state,
    get serverUrl() {
      return server.url;
    },
  };
}

async function runBackup(page: Page, expectedTitle = 'You’re backed up') {
  await tapControls(page, 'Back up now');
  await page.getByText(expectedTitle).waitFor({ timeout: 60_000 });
}

async function causeConflict(page: Page) {
  await runBackup(page);
  storage.snapshots[0]!.revision += 1;
  await runBackup(page, 'Backup is paused');
}

/** Backs up the sample twice from another phone, and enters that phone's code. */
async function findOtherBackup(page: Page, alterBackup?: (otherPhone: TestContext) => unknown) {
  const otherPhone = await createTestContext({ serverUrl: server.url });
  await generateDataSet(otherPhone, 'sample');
  await runBackupNow(otherPhone);
  storage.snapshots[0]!.createdAt = new Date(NOW_MS - 1.6 * DAY_MS).toISOString();
  await runBackupNow(otherPhone);
  await alterBackup?.(otherPhone);

  await typeText(page, 'Recovery code', await getRecoveryCode(otherPhone));
  await tapControls(page, 'Find my backup');
  await page.getByText('Latest backup').waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'detached' });
}

async function uploadUnknownSetting(otherPhone: TestContext) {
  otherPhone.settingsStore.setState({ distanceUnit: 'a later unit' as 'miles' });
  await runBackupNow(otherPhone);
}

function failLaterPhotoDownloads() {
  let requestCount = 0;
  server.setReply('GET /backup/photos/*', ({ path }) =>
    requestCount++ < 5 ? { bytes: storage.photos.get(path.split('/').at(-1)!) } : { status: 503 },
  );
}

function buildRestoreState(
  name: string,
  taps: string[],
  alterBackup?: (otherPhone: TestContext) => unknown,
): ScreenState {
  async function openRestoreState(page: Page) {
    await findOtherBackup(page, alterBackup);
    await tapControls(page, ...taps);
    await page.waitForTimeout(1_500);
  }
  return { name, path: '/backup/restore', dataSetName: 'fresh', prepare: openRestoreState };
}

const ONLINE_STATES: ScreenState[] = [
  { name: 'backup', path: '/backup', prepare: runBackup },
  { name: 'backup-extreme', path: '/backup', dataSetName: 'extreme', prepare: runBackup },
  {
    name: 'backup-delete',
    path: '/backup',
    prepare: (page) => runBackup(page).then(() => tapControls(page, 'Delete cloud backup')),
  },
  { name: 'backup-paused', path: '/backup', prepare: causeConflict },
  ...(['sample', 'extreme'] as const).map((dataSetName) => ({
    name: `backup-conflict-${dataSetName}`,
    path: '/backup',
    dataSetName,
    async prepare(page: Page) {
      await causeConflict(page);
      await tapControls(page, 'Compare and choose');
      await page.getByText('Money entries').waitFor();
    },
  })),
  { name: 'backup-conflict-deleted', path: '/backup/conflict' },
  buildRestoreState('backup-preview', []),
  buildRestoreState('backup-preview-dates', ['Choose another date']),
  { ...buildRestoreState('backup-preview-confirm', ['Restore this backup']), dataSetName: 'sample' },
  buildRestoreState('backup-preview-damaged', [], () => storage.snapshots[0]!.bytes.fill(0)),
  buildRestoreState('backup-preview-newer', [], uploadUnknownSetting),
  buildRestoreState('backup-restored', ['Restore this backup'], failLaterPhotoDownloads),
  buildRestoreState('backup-restored-missing-photos', ['Restore this backup'], () => storage.photos.clear()),
];

captureStates([
  ...ONLINE_STATES.map(connectState),
  { name: 'backup-locked', path: '/backup', dataSetName: 'fresh' },
  { name: 'backup-offline', path: '/backup', taps: ['Back up now'] },
  { name: 'backup-off', path: '/backup', taps: ['Back up my data'] },
  { name: 'backup-conflict-offline', path: '/backup/conflict' },
  { name: 'backup-code', path: '/backup/recovery-code' },
  { name: 'backup-code-locked', path: '/backup/recovery-code', dataSetName: 'fresh' },
  { name: 'backup-restore', path: '/backup/restore', dataSetName: 'fresh' },
  {
    name: 'backup-restore-typo',
    path: '/backup/restore',
    dataSetName: 'fresh',
    async prepare(page) {
      await typeText(page, 'Recovery code', '000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS7');
      await tapControls(page, 'Find my backup');
    },
  },
]);
