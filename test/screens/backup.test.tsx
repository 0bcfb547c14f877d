import { screen } from '@testing-library/react-native';

import { runBackupNow } from '@/services/backup/manage-backup';
import { getRecoveryCode } from '@/services/backup/recovery-code';
import { addReceipt, restoreFromCode } from '@test/backup/backup-actions';
import { addBooking, addVenue } from '@test/factories';
import { addBackupRoutes, type FakeBackupStorage } from '@test/fakes/backup-routes';
import { type FakeServer, startInProcessServer } from '@test/fakes/server';
import { createTestContext, type TestContext } from '@test/test-context';

import { expectLabel, expectText, renderApp, tapControl, typeText } from './render-app';

let server: FakeServer;
let storage: FakeBackupStorage;
/** Has backed up one gig at Harbor Hall. */
let phone: TestContext;
let newPhone: TestContext;
let recoveryCode: string;

beforeEach(async () => {
  server = startInProcessServer();
  storage = addBackupRoutes(server);
  phone = await createTestContext({ serverUrl: server.url });
  newPhone = await createTestContext({ serverUrl: server.url, tier: 'free' });
  await addBooking(phone, { venueId: (await addVenue(phone, { name: 'Harbor Hall' })).id });
  await runBackupNow(phone);
  recoveryCode = await getRecoveryCode(phone);
});

afterEach(() => server.stopServer());

async function submitCode(text: string) {
  await typeText('Recovery code', text);
  await tapControl('Find my backup');
}

describe('backup', () => {
  test('Home asks to save the recovery code until the user confirms', async () => {
    await renderApp(phone);

    await tapControl('Save your recovery code');
    await tapControl('I’ve saved my code');

    await expectText('Harbor Hall');
    expect(screen.queryByText('Save your recovery code')).toBeNull();
  });

  test('the recovery code can be copied', async () => {
    await renderApp(phone, '/backup/recovery-code');

    await tapControl('Copy');

    expect(await phone.ports.clipboard.readText()).toBe(recoveryCode);
  });

  test('a refused upload shows a notice and what is waiting', async () => {
    await addReceipt(phone);
    server.failure = 'unauthorized';
    await renderApp(phone, '/backup');

    await tapControl('Back up now');

    await expectText('Couldn’t back up');
    await expectLabel('Waiting Latest changes and 1 photo');
  });

  test('keeping this phone ends a conflict', async () => {
    storage.snapshots[0]!.revision += 1;
    await runBackupNow(phone);
    await renderApp(phone, '/backup');

    await tapControl('Compare and choose');
    await tapControl('Keep this phone');
    await tapControl('Replace the backup');

    await expectText('You’re backed up');
  });

  test('deleting the cloud backup turns backup off', async () => {
    await renderApp(phone, '/backup');

    await tapControl('Delete cloud backup');
    await tapControl('Delete backup');

    await expectText('Backup is off');
    expect(storage.snapshots).toEqual([]);
  });
});

describe('restore', () => {
  test('a free install restores from the first-run screen, after seeing the counts', async () => {
    await renderApp(newPhone);

    await tapControl('A backup');
    await submitCode(recoveryCode.toLowerCase());
    await expectLabel('Gigs: 1 in the backup, 0 on this phone');
    await tapControl('Restore this backup');
    await tapControl('See my gigs');

    await expectText('Harbor Hall');
  });

  test('a mistyped code is reported as a typo', async () => {
    await renderApp(newPhone, '/backup/restore');

    await submitCode(recoveryCode.replace(/^./, (character) => (character === 'A' ? 'B' : 'A')));

    await expectText(/There’s a typo/);
  });

  test('a damaged backup offers the one before', async () => {
    await runBackupNow(phone);
    storage.snapshots[0]!.bytes = new Uint8Array(100);
    await renderApp(newPhone, '/backup/restore');

    await submitCode(recoveryCode);
    await tapControl('Try the one before');

    await expectLabel('Gigs: 1 in the backup, 0 on this phone');
  });

  test('undo brings back what the phone held', async () => {
    await restoreFromCode(newPhone, recoveryCode);
    await renderApp(newPhone, '/backup/restored');

    await tapControl('Undo the restore');
    await tapControl('Undo restore');

    await expectText('Book your first gig');
  });
});
