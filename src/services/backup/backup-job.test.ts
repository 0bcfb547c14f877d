import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@/lib/calendar-date';
import { TierError } from '@/lib/tiers';
import { addReceipt, getBackupSummary, restoreFromCode } from '@test/backup/backup-actions';
import { addVenue } from '@test/factories';
import { addBackupRoutes, type FakeBackupStorage } from '@test/fakes/backup-routes';
import { NOW_MS } from '@test/fakes/device';
import { type FakeServer, SERVER_FAILURES, startInProcessServer } from '@test/fakes/server';
import { createTestContext, restartApp, type TestContext } from '@test/test-context';

import type { AppJob } from '../app-job';
import { listAttentionItems } from '../attention';
import { updateSettings } from '../settings';
import { BACKUP_DELAY_MS, defineBackupTask, startBackupJob } from './backup-job';
import { runBackupQueue } from './backup-queue';
import { deleteBackup, runBackupNow } from './manage-backup';
import { confirmRecoveryCodeSaved, getRecoveryCode } from './recovery-code';

let server: FakeServer;
let storage: FakeBackupStorage;
let context: TestContext;
let job: AppJob;

function launchJob() {
  job = startBackupJob(context);
  job.handleEvent('foregrounded');
}

async function relaunchApp() {
  job.stopJob();
  context = await restartApp(context);
  launchJob();
}

async function changeRecords() {
  await addVenue(context);
  job.handleEvent('recordsCommitted');
}

async function listAttentionTitles(): Promise<string[]> {
  return (await listAttentionItems(context)).map((item) => item.title);
}

beforeEach(async () => {
  server = startInProcessServer();
  storage = addBackupRoutes(server);
  context = await createTestContext({ serverUrl: server.url, tier: 'premium' });
  vi.useFakeTimers({ now: NOW_MS });
  context.ports.device.getNowMs = () => Date.now();
  launchJob();
  await changeRecords();
});

afterEach(async () => {
  job.stopJob();
  vi.useRealTimers();
  await server.stopServer();
});

describe('an upload', () => {
  test('follows several changes once, with the default settings', async () => {
    await changeRecords();

    await vi.advanceTimersByTimeAsync(10 * BACKUP_DELAY_MS);

    expect(storage.snapshots).toHaveLength(1);
  });

  test.each([
    ['records', changeRecords],
    ['settings', () => job.handleEvent('settingsChanged')],
  ])('follows a later change of %s', async (_, makeChange) => {
    await vi.advanceTimersByTimeAsync(10 * BACKUP_DELAY_MS);

    await makeChange();
    await vi.advanceTimersByTimeAsync(BACKUP_DELAY_MS);

    expect(storage.snapshots).toHaveLength(2);
  });

  test('follows a change that was made during the previous upload', async () => {
    vi.spyOn(context.ports.backgroundTasks, 'waitUntilIdle').mockImplementationOnce(changeRecords);

    await vi.advanceTimersByTimeAsync(10 * BACKUP_DELAY_MS);

    expect(storage.snapshots).toHaveLength(2);
  });

  test('starts at once on leaving the app', async () => {
    job.handleEvent('backgrounded');
    await vi.advanceTimersByTimeAsync(0);

    expect(storage.snapshots).toHaveLength(1);
  });

  test('runs from the background task', async () => {
    job.stopJob();
    defineBackupTask({ ...context.ports });

    await context.ports.backgroundTasks.runBackupTask?.();

    expect(storage.snapshots).toHaveLength(1);
  });

  test('sends a photo once, before its snapshot', async () => {
    const photoId = await addReceipt(context);

    await runBackupNow(context);
    await runBackupNow(context);

    const uploadPaths = server.requests.filter(({ method }) => method === 'PUT').map(({ path }) => path);
    expect(uploadPaths).toEqual([`/backup/photos/${photoId}`, '/backup/data', '/backup/data']);
  });

  test('of photos gives way to a command', async () => {
    for (let index = 0; index < 3; index += 1) await addReceipt(context);

    await Promise.all([runBackupQueue(context), deleteBackup(context)]);

    expect(server.requests.filter(({ path }) => path.startsWith('/backup/photos/'))).toEqual([]);
  });

  test.each([
    ['on the free tier', () => context.tierStore.setState({ tier: 'free' })],
    ['with backup turned off', () => updateSettings(context, { isDataBackupOn: false })],
  ])('does not start %s', async (_, disableBackup) => {
    await disableBackup();

    await vi.advanceTimersByTimeAsync(10 * BACKUP_DELAY_MS);

    expect(server.requests).toEqual([]);
  });

  test('on request is refused on the free tier', async () => {
    context.tierStore.setState({ tier: 'free' });

    await expect(runBackupNow(context)).rejects.toThrow(TierError);
  });
});

test.each([true, false])('the background task follows the backup toggle: %s', async (isDataBackupOn) => {
  await updateSettings(context, { isDataBackupOn });

  job.handleEvent('settingsChanged');
  await vi.advanceTimersByTimeAsync(0);

  expect(context.ports.backgroundTasks.isBackupTaskScheduled).toBe(isDataBackupOn);
});

describe('a failure', () => {
  test.each(SERVER_FAILURES)('by %s shows the quiet notice', async (failure) => {
    server.failure = failure;

    await vi.advanceTimersByTimeAsync(BACKUP_DELAY_MS);

    expect((await getBackupSummary(context)).message).toContain('Showtally keeps trying');
  });

  test.each(SERVER_FAILURES)('by %s keeps the queue across a restart', async (failure) => {
    await addReceipt(context);
    server.failure = failure;
    await vi.advanceTimersByTimeAsync(BACKUP_DELAY_MS);

    server.failure = null;
    await relaunchApp();
    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect([storage.snapshots.length, storage.photos.size]).toEqual([1, 1]);
  });

  test('of "Back up now" is retried', async () => {
    await vi.advanceTimersByTimeAsync(10 * BACKUP_DELAY_MS);
    server.failure = 'serverError';
    await runBackupNow(context);
    job.handleEvent('deviceStateCommitted');

    server.failure = null;
    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(storage.snapshots).toHaveLength(2);
  });

  test('doubles the retry delay up to 30 minutes', async () => {
    const attemptTimesMs: number[] = [];
    server.setReply('GET /backup/snapshots', () => {
      attemptTimesMs.push(Date.now());
      return { status: 503 };
    });

    await vi.advanceTimersByTimeAsync(100 * MINUTE_MS);

    const delaysMinutes = attemptTimesMs
      .slice(1)
      .map((timeMs, index) => (timeMs - attemptTimesMs[index]!) / MINUTE_MS);
    expect(delaysMinutes).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  test.each(SERVER_FAILURES)('by %s in a lookup is not reported as a missing backup', async (failure) => {
    server.failure = failure;

    await expect(restoreFromCode(context, await getRecoveryCode(context))).rejects.toThrow('Couldn’t reach');
  });
});

describe('Home', () => {
  test.each([
    [2.9, []],
    [3, ['Backup hasn’t finished in 3 days']],
  ])('after %d days of failures lists %j', async (dayCount, expectedTitles) => {
    server.failure = 'unauthorized';
    await runBackupNow(context);

    vi.setSystemTime(NOW_MS + dayCount * DAY_MS);
    await runBackupNow(context);

    expect(await listAttentionTitles()).toEqual(expectedTitles);
  });

  test('asks to save the recovery code until the user confirms', async () => {
    await runBackupNow(context);
    expect(await listAttentionTitles()).toEqual(['Save your recovery code']);

    await confirmRecoveryCodeSaved(context);

    expect(await listAttentionTitles()).toEqual([]);
  });
});

describe('a restore', () => {
  beforeEach(async () => {
    await runBackupNow(context);
    await updateSettings(context, { currencyCode: 'EUR' });
  });

  test('informs the jobs that the records changed', async () => {
    const listener = vi.fn();
    context.database.addCommitListener(listener);

    await restoreFromCode(context, await getRecoveryCode(context));

    expect(listener).toHaveBeenCalledWith('records');
  });

  test('that could not write the settings finishes at the next launch', async () => {
    vi.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    vi.spyOn(context.ports.preferences, 'setItem').mockRejectedValueOnce(new Error('The disk is full.'));
    await restoreFromCode(context, await getRecoveryCode(context));

    await relaunchApp();
    await vi.advanceTimersByTimeAsync(0);

    expect(context.settingsStore.getState().currencyCode).toBe('USD');
  });
});
