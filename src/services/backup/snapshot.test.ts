import { deflateSync, inflateSync } from 'fflate';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { copyDeviceTables } from '@/db/database-copy';
import { decodeContainer, encodeContainer } from '@/lib/backup/container';
import { addVenue } from '@test/factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { createSnapshot, openSnapshot } from './snapshot';

const KEY = new Uint8Array(32);
const ADDITIONAL_DATA = Buffer.from('snapshot');

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await addVenue(context, { name: 'Copper Kettle' });
});

function executeStatements(...statements: string[]) {
  return context.database.runExclusive(async (connection) => {
    for (const statement of statements) await connection.executeSql(statement);
  });
}

async function createDecodedSnapshot() {
  const { ciphertext } = await createSnapshot(context, KEY);
  const { manifest, body } = decodeContainer(
    await context.ports.crypto.decryptBytes(KEY, ciphertext, ADDITIONAL_DATA),
  );
  return { manifest: manifest as object, databaseBytes: Buffer.from(inflateSync(body)) };
}

async function getOpenStatus(manifest: object, databaseBytes: Uint8Array) {
  const plaintext = encodeContainer(manifest, deflateSync(databaseBytes));
  const ciphertext = await context.ports.crypto.encryptBytes(KEY, plaintext, ADDITIONAL_DATA);
  return (await openSnapshot(context, KEY, ciphertext)).status;
}

describe('createSnapshot', () => {
  test.each([
    ['includes', 'later_records', true],
    ['leaves out', 'device_cache', false],
  ])('%s the rows of a new table named %s', async (_, tableName, isIncluded) => {
    await executeStatements(
      `CREATE TABLE ${tableName} (value)`,
      `INSERT INTO ${tableName} VALUES ('Row value')`,
    );

    expect((await createDecodedSnapshot()).databaseBytes.includes('Row value')).toBe(isIncluded);
  });

  test('leaves out the bytes of deleted records', async () => {
    await executeStatements('PRAGMA secure_delete = OFF', 'DELETE FROM venues');

    expect((await createDecodedSnapshot()).databaseBytes.includes('Copper Kettle')).toBe(false);
  });

  test('lets a save finish while it compresses', async () => {
    const waitSpy = vi.spyOn(context.ports.backgroundTasks, 'waitUntilIdle');
    waitSpy.mockImplementationOnce(async () => void (await addVenue(context, { name: 'Harbor Hall' })));

    await createSnapshot(context, KEY);

    expect(waitSpy).toHaveResolved();
  });
});

describe('openSnapshot', () => {
  test('accepts the documented format', async () => {
    const { manifest, databaseBytes } = await createDecodedSnapshot();

    expect(await getOpenStatus(manifest, databaseBytes)).toBe('ready');
  });

  test('reports one changed bit as damage', async () => {
    const { ciphertext } = await createSnapshot(context, KEY);
    ciphertext[100]! ^= 1;

    expect((await openSnapshot(context, KEY, ciphertext)).status).toBe('damaged');
  });

  test('reports a database that fails the integrity check as damage', async () => {
    const { id } = await addVenue(context, { name: 'Harbor Hall' });
    const { manifest, databaseBytes } = await createDecodedSnapshot();
    // The row no longer matches its entry in the primary key's index.
    databaseBytes.write('#', databaseBytes.indexOf(id));

    expect(await getOpenStatus(manifest, databaseBytes)).toBe('damaged');
  });

  test('reports a later schema as newer', async () => {
    const { manifest, databaseBytes } = await createDecodedSnapshot();
    const userVersionOffset = 60;
    databaseBytes.writeUInt32BE(999, userVersionOffset);

    expect(await getOpenStatus(manifest, databaseBytes)).toBe('newer');
  });

  test('reports a later format as newer', async () => {
    const { manifest, databaseBytes } = await createDecodedSnapshot();

    expect(await getOpenStatus({ ...manifest, formatVersion: 2 }, databaseBytes)).toBe('newer');
  });

  test('migrates an earlier schema', async () => {
    const { manifest } = await createDecodedSnapshot();
    const unmigratedDatabase = await context.ports.sqlite.openMemoryDatabase(new Uint8Array());
    await unmigratedDatabase.executeSql('CREATE TABLE earlier_records (value)');

    const status = await getOpenStatus(
      { ...manifest, indexStatements: [] },
      await unmigratedDatabase.serializeDatabase(),
    );

    expect(status).toBe('ready');
  });
});

test('copyDeviceTables keeps the rows whose records exist in the target', async () => {
  await executeStatements('CREATE TABLE device_cache (venue_id REFERENCES venues (id), name)');
  const targetBytes = await context.database.runExclusive((connection) => connection.serializeDatabase());
  const target = await context.ports.sqlite.openMemoryDatabase(targetBytes);
  await addVenue(context, { name: 'Harbor Hall' });
  await executeStatements('INSERT INTO device_cache SELECT id, name FROM venues');

  await context.database.runExclusive((connection) => copyDeviceTables(connection, target));

  expect(await target.executeSql('SELECT name FROM device_cache')).toEqual([['Copper Kettle']]);
});
