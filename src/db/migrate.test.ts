import { expect, test } from 'vitest';

import { createTestSqlite } from '@test/fakes/sqlite';

import { migrateDatabase, NewerSchemaError } from './migrate';

const FIRST_MIGRATION = ['create table notes (body text)', "insert into notes values ('kept')"];

async function openMigratedConnection() {
  const connection = await (await createTestSqlite()).openAppDatabase();
  await migrateDatabase(connection, [FIRST_MIGRATION]);
  return connection;
}

test('applies only the pending migrations', async () => {
  const connection = await openMigratedConnection();

  await migrateDatabase(connection, [FIRST_MIGRATION, ["insert into notes values ('added')"]]);

  expect(await connection.executeSql('select body from notes')).toEqual([['kept'], ['added']]);
});

test('leaves the file unchanged when a migration fails', async () => {
  const connection = await openMigratedConnection();
  const expectedBytes = await connection.serializeDatabase();

  await expect(
    migrateDatabase(connection, [FIRST_MIGRATION, ['delete from notes', 'not sql']]),
  ).rejects.toThrow();

  expect(await connection.serializeDatabase()).toEqual(expectedBytes);
});

test('refuses a database from a later release', async () => {
  await expect(migrateDatabase(await openMigratedConnection(), [])).rejects.toThrow(NewerSchemaError);
});
