import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { getSharedContext } from '@/services/open-context';

import { createFakePorts } from '../fakes';
import { addBackupRoutes } from '../fakes/backup-routes';
import { startFakeServer } from '../fakes/server';
import { createTestSqlite } from '../fakes/sqlite';
import { createTestContext } from '../test-context';
import { restoreFromCode } from './backup-actions';
import { FIXTURE_DIRECTORY, readFixtureContents } from './fixture-contents';

describe.each(readdirSync(FIXTURE_DIRECTORY))('release %s', (version) => {
  function readFixture(fileName: string) {
    return readFileSync(path.join(FIXTURE_DIRECTORY, version, fileName));
  }
  const { recoveryCode, token, ...expectedContents } = JSON.parse(readFixture('expected.json').toString());

  test('its database opens with the same records', async () => {
    const sqlite = await createTestSqlite(readFixture('database.sqlite'));

    const context = await getSharedContext({ ...(await createFakePorts()), sqlite });

    expect((await readFixtureContents(context)).records).toMatchObject(expectedContents.records);
  });

  test('its snapshot restores from its recovery code', async () => {
    const server = await startFakeServer();
    onTestFinished(() => server.stopServer());
    const bytes = readFixture('snapshot.bin');
    addBackupRoutes(server).snapshots.push({
      revision: 1,
      createdAt: '2027-06-11T19:00:00.000Z',
      sizeBytes: bytes.length,
      idempotencyKey: 'fixture',
      authorization: `Bearer ${token}`,
      bytes,
    });
    const context = await createTestContext({ serverUrl: server.url });

    await restoreFromCode(context, recoveryCode);

    expect(await readFixtureContents(context)).toMatchObject(expectedContents);
  });
});
