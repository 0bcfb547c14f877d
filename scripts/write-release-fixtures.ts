// Writes the sample data set as this release stores it, for the tests of every later release.
// Usage: npm run fixtures
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getInstallCredentials } from '@/services/api/install-secret';
import { getRecoveryCode } from '@/services/backup/recovery-code';
import { createSnapshot } from '@/services/backup/snapshot';
import { generateDataSet } from '@dev/sample-data';
import { FIXTURE_DIRECTORY, readFixtureContents } from '@test/backup/fixture-contents';
import { createTestContext } from '@test/test-context';

import { version } from '../package.json';

async function writeFixtures() {
  const context = await createTestContext();
  await generateDataSet(context, 'sample');

  const { key, token } = await getInstallCredentials(context);
  const expectedValues = {
    recoveryCode: await getRecoveryCode(context),
    token,
    ...(await readFixtureContents(context)),
  };
  const files = {
    'database.sqlite': await context.database.runExclusive((connection) => connection.serializeDatabase()),
    'snapshot.bin': (await createSnapshot(context, key)).ciphertext,
    'expected.json': `${JSON.stringify(expectedValues, null, 2)}\n`,
  };

  const outputDirectory = path.join(FIXTURE_DIRECTORY, version);
  mkdirSync(outputDirectory, { recursive: true });
  // The flag refuses to overwrite: the fixtures of a released version never change.
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(path.join(outputDirectory, fileName), content, { flag: 'wx' });
  }
  console.log(`Wrote ${outputDirectory}`);
}

void writeFixtures();
