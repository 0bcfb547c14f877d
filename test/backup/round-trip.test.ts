import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { getPhotoFileName } from '@/lib/file-name';
import { getInstallCredentials } from '@/services/api/install-secret';
import { runBackupQueue } from '@/services/backup/backup-queue';
import { runBackupNow } from '@/services/backup/manage-backup';
import { getRecoveryCode } from '@/services/backup/recovery-code';
import { writeTaxId } from '@/services/tax-id-store';
import { generateDataSet } from '@dev/sample-data';

import { addVenue } from '../factories';
import { dumpDatabase } from '../server/database-dump';
import { startTestServer, type TestServer } from '../server/test-server';
import { createTestContext, restartApp, type TestContext } from '../test-context';
import { addReceipt, restoreFromCode } from './backup-actions';
import { dumpPhotoHashes, dumpUserData } from './data-dump';

const VENUE_NAME = 'O’Malley’s 酒場';
const TAX_ID = '987654320';
const PHOTO_CONTENT = 'The bytes of a receipt photo';

let server: TestServer;
let lostPhone: TestContext;
let newPhone: TestContext;

beforeAll(async () => {
  server = await startTestServer();
  lostPhone = await createTestContext({ serverUrl: server.url, settings: { currencyCode: 'EUR' } });
  await generateDataSet(lostPhone, 'sample');
  await addVenue(lostPhone, { name: VENUE_NAME });
  await writeTaxId(lostPhone, 'person-0', TAX_ID);
  lostPhone.ports.photoFiles.files.set(
    getPhotoFileName(await addReceipt(lostPhone)),
    Buffer.from(PHOTO_CONTENT),
  );
  await runBackupNow(lostPhone);

  newPhone = await createTestContext({ serverUrl: server.url, tier: 'free' });
  await restoreFromCode(newPhone, await getRecoveryCode(lostPhone));
  await runBackupQueue(newPhone);
  newPhone = await restartApp(newPhone);
});
afterAll(() => server.stopServer());

describe('a fresh install restored from the recovery code alone', () => {
  test('has every record, setting and tax ID', async () => {
    expect(await dumpUserData(newPhone)).toEqual(await dumpUserData(lostPhone));
  });

  test('has rows in every table, so that the comparison covers a table added later', async () => {
    const { tables } = await dumpUserData(newPhone);

    expect(Object.keys(tables).filter((tableName) => tables[tableName]?.length === 0)).toEqual([]);
  });

  test('has every photo', () => {
    expect(dumpPhotoHashes(newPhone)).toEqual(dumpPhotoHashes(lostPhone));
  });

  test('continues with the same recovery code', async () => {
    expect(await getRecoveryCode(newPhone)).toBe(await getRecoveryCode(lostPhone));
  });

  test('keeps its own tier', () => {
    expect(newPhone.tierStore.getState().tier).toBe('free');
  });
});

test('the server’s database and logs hold no venue name, tax ID, photo, token or secret', async () => {
  const { token, secret } = await getInstallCredentials(lostPhone);

  const dump = [await dumpDatabase(server.databaseUrl), ...server.logLines].join('\n');

  expect(dump).toContain('/backup/data');
  expect([VENUE_NAME, TAX_ID, PHOTO_CONTENT, token, secret].filter((text) => dump.includes(text))).toEqual(
    [],
  );
});
