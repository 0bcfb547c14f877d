import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { runBackupQueue } from '@/services/backup/backup-queue';
import { queueSnapshot } from '@/services/backup/backup-state';
import { runBackupNow } from '@/services/backup/manage-backup';
import { getRecoveryCode } from '@/services/backup/recovery-code';
import { applyRestoreMarker } from '@/services/backup/replace-data';
import { undoRestore } from '@/services/backup/restore-backup';
import { updateSettings } from '@/services/settings';
import { writeTaxId } from '@/services/tax-id-store';

import { addPerson } from '../factories';
import { startTestServer, type TestServer } from '../server/test-server';
import { createTestContext, restartApp, type TestContext } from '../test-context';
import { addReceipt, getBackupSummary, removeReceipts, restoreFromCode } from './backup-actions';
import { dumpPhotoHashes, dumpUserData } from './data-dump';
import { type Fault, FAULT_KINDS, runWithFault } from './fault-injection';

const MIN_STEP_COUNT = 30;

// Each test repeats its scenario once per step.
vi.setConfig({ testTimeout: 300_000 });

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
});
afterAll(() => server.stopServer());

/** Changes a record, a tax ID, a setting and the photo. */
async function changeEverything(phone: TestContext, version: number) {
  const person = await addPerson(phone, `Person ${version}`);
  await writeTaxId(phone, person.id, `00000000${version}`);
  await updateSettings(phone, { defaultCommissionBasisPoints: version });
  await removeReceipts(phone);
  await addReceipt(phone);
}

async function createPhone(version: number): Promise<TestContext> {
  const phone = await createTestContext({ serverUrl: server.url });
  await changeEverything(phone, version);
  return phone;
}

async function dumpInstall(phone: TestContext) {
  return { ...(await dumpUserData(phone)), recoveryCode: await getRecoveryCode(phone) };
}

async function dumpAfterRestart(phone: TestContext) {
  const restartedPhone = await restartApp(phone);
  await applyRestoreMarker(restartedPhone);
  return dumpInstall(restartedPhone);
}

async function dumpBackup(recoveryCode: string) {
  const phone = await createTestContext({ serverUrl: server.url, tier: 'free' });
  await restoreFromCode(phone, recoveryCode);
  return dumpInstall(phone);
}

/** Calls `checkFault` for each step in turn, until it reports a step that was not reached. */
async function checkEveryStep(kind: Fault['kind'], checkFault: (fault: Fault) => Promise<boolean>) {
  let stepIndex = 0;
  while (await checkFault({ kind, stepIndex })) stepIndex += 1;
  expect(stepIndex).toBeGreaterThan(MIN_STEP_COUNT);
}

test.each(FAULT_KINDS)(
  '%s at any step of a backup leaves the old or the new snapshot, and stays queued',
  async (kind) => {
    await checkEveryStep(kind, async (fault) => {
      const phone = await createPhone(1);
      await runBackupNow(phone);
      const oldData = await dumpInstall(phone);
      await changeEverything(phone, 2);
      await queueSnapshot(phone);
      const newData = await dumpInstall(phone);

      const { isFaultReached } = await runWithFault(phone, fault, runBackupQueue);

      expect([oldData, newData]).toContainEqual(await dumpBackup(newData.recoveryCode));
      await runBackupQueue(await restartApp(phone));
      expect(await dumpBackup(newData.recoveryCode)).toEqual(newData);
      expect((await getBackupSummary(phone)).kind).toBe('current');
      return isFaultReached;
    });
  },
);

test.each(FAULT_KINDS)(
  '%s at any step of a restore leaves the old or the new data, as it reports',
  async (kind) => {
    const lostPhone = await createPhone(1);
    await runBackupNow(lostPhone);
    const newData = await dumpInstall(lostPhone);

    await checkEveryStep(kind, async (fault) => {
      const phone = await createPhone(2);
      const oldData = await dumpInstall(phone);

      const result = await runWithFault(phone, fault, (context) =>
        restoreFromCode(context, newData.recoveryCode),
      );

      expect(await dumpAfterRestart(phone)).toEqual(result.hasTaskSucceeded ? newData : oldData);
      return result.isFaultReached;
    });
  },
);

test('crash at any step of an undo leaves the restored or the earlier data, as it reports', async () => {
  const lostPhone = await createPhone(1);
  await runBackupNow(lostPhone);
  const restoredData = await dumpInstall(lostPhone);

  await checkEveryStep('crash', async (fault) => {
    const phone = await createPhone(2);
    const earlierData = await dumpInstall(phone);
    await restoreFromCode(phone, restoredData.recoveryCode);

    const result = await runWithFault(phone, fault, undoRestore);

    expect(await dumpAfterRestart(phone)).toEqual(result.hasTaskSucceeded ? earlierData : restoredData);
    return result.isFaultReached;
  });
});

test('crash at any step of the photo downloads is made up for by the next run', async () => {
  const lostPhone = await createPhone(1);
  for (let index = 0; index < 5; index += 1) await addReceipt(lostPhone);
  await runBackupNow(lostPhone);

  await checkEveryStep('crash', async (fault) => {
    const phone = await createTestContext({ serverUrl: server.url, tier: 'free' });
    await restoreFromCode(phone, await getRecoveryCode(lostPhone));

    const { isFaultReached } = await runWithFault(phone, fault, runBackupQueue);
    await runBackupQueue(await restartApp(phone));

    expect(dumpPhotoHashes(phone)).toEqual(dumpPhotoHashes(lostPhone));
    return isFaultReached;
  });
});
