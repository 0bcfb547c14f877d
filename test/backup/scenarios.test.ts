import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { selectRecordCounts } from '@/db/backup-records';
import { LOCAL_COPY_DAYS } from '@/lib/backup/backup-state';
import { DAY_MS } from '@/lib/calendar-date';
import { fetchPhotoSizes } from '@/services/api/backup';
import { runBackupQueue } from '@/services/backup/backup-queue';
import { findOwnBackup } from '@/services/backup/find-backup';
import { deleteExpiredLocalCopies } from '@/services/backup/local-copies';
import { deleteBackup, getBackupStatus, keepPhoneData, runBackupNow } from '@/services/backup/manage-backup';
import { confirmRecoveryCodeSaved, getRecoveryCode } from '@/services/backup/recovery-code';
import { getRestoreStatus, undoRestore } from '@/services/backup/restore-backup';
import { updateSettings } from '@/services/settings';
import { writeTaxId } from '@/services/tax-id-store';

import { addBooking, addPerson, addVenue } from '../factories';
import { createFakeKeyValueStore } from '../fakes/key-value-store';
import { startTestServer, type TestServer } from '../server/test-server';
import { createTestContext, restartApp, type TestContext } from '../test-context';
import {
  addReceipt,
  getBackupSummary,
  previewFromCode,
  removeReceipts,
  restoreFromCode,
} from './backup-actions';
import { dumpPhotoHashes, dumpUserData } from './data-dump';
import { addInvoice } from '../invoice-factories';

let server: TestServer;
/** Has backed up one venue and one receipt. */
let firstPhone: TestContext;
let secondPhone: TestContext;
let recoveryCode: string;

beforeAll(async () => {
  server = await startTestServer({ PHOTO_QUOTA_BYTES: 1024 ** 2 });
});
afterAll(() => server.stopServer());

beforeEach(async () => {
  firstPhone = await createTestContext({ serverUrl: server.url });
  secondPhone = await createTestContext({ serverUrl: server.url });
  await addVenue(firstPhone);
  await addReceipt(firstPhone);
  await runBackupNow(firstPhone);
  recoveryCode = await getRecoveryCode(firstPhone);
});

async function countBackedUpVenues() {
  const { preview } = await previewFromCode(secondPhone, recoveryCode);
  return preview.status === 'ready' && preview.counts.venues;
}

/** The keychain of an iPhone outlives the app's other data. */
function reinstallWithKeychain(): Promise<TestContext> {
  return restartApp({ ...secondPhone, ports: { ...secondPhone.ports, secrets: firstPhone.ports.secrets } });
}

async function uploadFromSecondPhone() {
  await restoreFromCode(secondPhone, recoveryCode);
  await addVenue(secondPhone, { name: 'Harbor Hall' });
  await runBackupNow(secondPhone);
}

describe('conflicts', () => {
  test('a reinstall finds its backup and does not overwrite it', async () => {
    const reinstall = await reinstallWithKeychain();

    await runBackupQueue(reinstall);

    expect((await getBackupSummary(reinstall)).title).toBe('Your backup was found');
    expect(await countBackedUpVenues()).toBe(1);
  });

  test('a phone pauses after another phone has uploaded', async () => {
    await uploadFromSecondPhone();

    await runBackupNow(firstPhone);

    expect((await getBackupSummary(firstPhone)).title).toBe('Backup is paused');
    expect(await countBackedUpVenues()).toBe(2);
  });

  test('of two phones that upload together, exactly one wins', async () => {
    await restoreFromCode(secondPhone, recoveryCode);

    await Promise.all([runBackupNow(firstPhone), runBackupNow(secondPhone)]);

    const summaries = await Promise.all([firstPhone, secondPhone].map(getBackupSummary));
    expect(summaries.map(({ kind }) => kind).sort()).toEqual(['conflict', 'current']);
  });

  test('keeping this phone replaces the backup', async () => {
    await uploadFromSecondPhone();

    await keepPhoneData(firstPhone, (await findOwnBackup(firstPhone))!);
    await runBackupQueue(firstPhone);

    expect(await countBackedUpVenues()).toBe(1);
  });

  test('the replaced snapshot and its photos can be restored after the server has dropped it', async () => {
    const reinstall = await reinstallWithKeychain();
    await keepPhoneData(reinstall, (await findOwnBackup(reinstall))!);
    for (let uploadCount = 0; uploadCount < 6; uploadCount += 1) await runBackupNow(reinstall);

    await restoreFromCode(reinstall, recoveryCode, -1);
    await runBackupQueue(reinstall);

    expect(await dumpUserData(reinstall)).toEqual(await dumpUserData(firstPhone));
    expect(dumpPhotoHashes(reinstall)).toEqual(dumpPhotoHashes(firstPhone));
  });
});

describe('a new install', () => {
  test('uploads nothing while it has no records', async () => {
    await runBackupQueue(secondPhone);

    expect(await findOwnBackup(secondPhone)).toBeNull();
  });

  test('whose database was transferred without the secret reports no backup and no saved code', async () => {
    await confirmRecoveryCodeSaved(firstPhone);

    const transfer = await restartApp({
      ...firstPhone,
      ports: { ...firstPhone.ports, secrets: createFakeKeyValueStore() },
    });

    expect(await getBackupStatus(transfer)).toMatchObject({
      lastSuccessAtMs: null,
      isRecoveryCodeSaved: false,
    });
  });

  test('is told that a well-formed code has no backup', async () => {
    await expect(restoreFromCode(secondPhone, await getRecoveryCode(secondPhone))).rejects.toThrow(
      'no backup was found',
    );
  });
});

describe('photos', () => {
  test('a removed photo is deleted from the server', async () => {
    await removeReceipts(firstPhone);

    await runBackupNow(firstPhone);

    expect((await fetchPhotoSizes(firstPhone)).size).toBe(0);
  });

  test('restoring an earlier snapshot puts its removed photo back into the backup', async () => {
    await removeReceipts(firstPhone);
    await runBackupNow(firstPhone);

    await restoreFromCode(secondPhone, recoveryCode, 1);
    await runBackupQueue(secondPhone);
    await runBackupQueue(secondPhone);

    expect((await fetchPhotoSizes(secondPhone)).size).toBe(1);
  });

  test('a photo taken with the toggle off is reported as missing after a restore', async () => {
    await updateSettings(firstPhone, { isPhotoBackupOn: false });
    await addReceipt(firstPhone);
    await runBackupNow(firstPhone);

    await restoreFromCode(secondPhone, recoveryCode);
    await runBackupQueue(secondPhone);

    expect(await getRestoreStatus(secondPhone)).toMatchObject({
      photoCount: 2,
      queuedPhotoCount: 0,
      missingPhotoCount: 1,
    });
  });

  describe('over the quota', () => {
    beforeEach(async () => {
      firstPhone.ports.photoFiles.files.set(`${await addReceipt(firstPhone)}.jpg`, new Uint8Array(1024 ** 2));
      await addVenue(firstPhone, { name: 'Harbor Hall' });
      await runBackupNow(firstPhone);
    });

    test('the status names the limit', async () => {
      expect((await getBackupSummary(firstPhone)).message).toContain('Your 1 MB of backup space is full');
    });

    test('the records are still backed up', async () => {
      expect(await countBackedUpVenues()).toBe(2);
    });
  });
});

describe('a restore over existing data', () => {
  const TAX_ID = '987654320';

  beforeEach(async () => {
    await writeTaxId(secondPhone, (await addPerson(secondPhone)).id, TAX_ID);
  });

  test('removes the tax IDs of the replaced people', async () => {
    await restoreFromCode(secondPhone, recoveryCode);

    expect((await dumpUserData(secondPhone)).taxIds).toEqual({});
  });

  test('encrypts its undo copy', async () => {
    await restoreFromCode(secondPhone, recoveryCode);

    const files = [...secondPhone.ports.dataFiles.files.values()];
    expect(files.map((bytes) => Buffer.from(bytes).includes(TAX_ID))).toEqual([false]);
  });

  test('can be undone after a second restore', async () => {
    const earlierData = await dumpUserData(secondPhone);
    await restoreFromCode(secondPhone, recoveryCode);
    await restoreFromCode(secondPhone, recoveryCode);

    await undoRestore(secondPhone);
    await undoRestore(secondPhone);

    expect(await dumpUserData(secondPhone)).toEqual(earlierData);
  });

  test.each([
    [LOCAL_COPY_DAYS - 1, 1],
    [LOCAL_COPY_DAYS, 0],
  ])('after %i days has %i undo copies', async (dayCount, expectedFileCount) => {
    await restoreFromCode(secondPhone, recoveryCode);
    secondPhone.ports.device.nowMs += dayCount * DAY_MS;

    await deleteExpiredLocalCopies(secondPhone);

    expect(secondPhone.ports.dataFiles.files.size).toBe(expectedFileCount);
  });
});

describe('undoing a restore', () => {
  async function restoreAndUndo() {
    await restoreFromCode(firstPhone, recoveryCode);
    await runBackupQueue(firstPhone);
    await undoRestore(firstPhone);
    await runBackupQueue(firstPhone);
  }

  test('continues the backup when the phone was up to date', async () => {
    await restoreAndUndo();

    expect((await getBackupSummary(firstPhone)).kind).toBe('current');
  });

  test('is a conflict again when the phone was behind', async () => {
    await uploadFromSecondPhone();

    await restoreAndUndo();

    expect((await getBackupSummary(firstPhone)).kind).toBe('conflict');
  });
});

describe('deleting the backup', () => {
  test('leaves nothing on the server, also after the next run', async () => {
    await deleteBackup(firstPhone);
    await runBackupQueue(firstPhone);

    expect(await findOwnBackup(firstPhone)).toBeNull();
    expect((await fetchPhotoSizes(firstPhone)).size).toBe(0);
  });

  test('keeps the phone’s records', async () => {
    await deleteBackup(firstPhone);

    expect((await firstPhone.database.runQuery(selectRecordCounts)).venues).toBe(1);
  });
});

test('a change is uploaded although the app was killed right after its commit', async () => {
  await addVenue(firstPhone, { name: 'Harbor Hall' });

  await runBackupQueue(await restartApp(firstPhone));

  expect(await countBackedUpVenues()).toBe(2);
});

test('an invoice number that was issued after the restored backup is not reused', async () => {
  await addInvoice(firstPhone, await addBooking(firstPhone));

  await restoreFromCode(firstPhone, recoveryCode);

  expect((await addInvoice(firstPhone, await addBooking(firstPhone))).number).toBe('INV-0002');
});
