import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createDatabaseOpener, createTestDatabase } from '../../../test/support/test-database';
import { createTemporaryDirectory } from '../../../test/support/temporary-directory';
import { migrateDatabase, NewerDatabaseError } from './migrate';
import { readStoredValue, writeStoredValue } from './stored-values';
import { getUserDatabase, USER_DATABASE_NAME } from './user-database';

test('rolls back a write whose operation throws', async () => {
  const database = createTestDatabase();

  const write = database.write(async (orm) => {
    await writeStoredValue(orm, 'key', 1);
    throw new Error('operation failed');
  });

  await expect(write).rejects.toThrow('operation failed');
  expect(await database.read((orm) => readStoredValue(orm, 'key'))).toBeUndefined();
});

test('keeps a write that overlaps a failing write', async () => {
  const database = createTestDatabase();

  await Promise.allSettled([
    database.write(() => Promise.reject(new Error('operation failed'))),
    database.write((orm) => writeStoredValue(orm, 'key', 2))
  ]);

  expect(await database.read((orm) => readStoredValue(orm, 'key'))).toBe(2);
});

test('leaves a damaged database file unchanged', async () => {
  const directory = createTemporaryDirectory();
  const path = join(directory, USER_DATABASE_NAME);
  writeFileSync(path, 'not a database '.repeat(100));
  const database = getUserDatabase({ openDatabase: createDatabaseOpener(directory) });

  await expect(database.read((orm) => readStoredValue(orm, 'key'))).rejects.toMatchObject({
    code: 'SQLITE_NOTADB'
  });

  expect(readFileSync(path, 'utf8')).toBe('not a database '.repeat(100));
});

test('refuses a database written by a newer version', async () => {
  const connection = await createDatabaseOpener(createTemporaryDirectory())('newer.db');
  await connection.executeScript('PRAGMA user_version = 99');

  await expect(migrateDatabase(connection)).rejects.toThrow(NewerDatabaseError);
});

test('stays at the previous version when a migration fails midway', async () => {
  const connection = await createDatabaseOpener(createTemporaryDirectory())('failing.db');
  const scripts = ['CREATE TABLE first (id);', 'CREATE TABLE second (id); INVALID;'];

  await migrateDatabase(connection, scripts).catch(() => undefined);

  expect(await connection.queryRows('SELECT name FROM sqlite_master', [])).toEqual([['first']]);
  expect(await connection.queryRows('PRAGMA user_version', [])).toEqual([[1]]);
});
