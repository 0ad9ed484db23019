import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readStoredValue, USER_DATABASE_NAME, writeStoredValue } from '@/shared/database';

import {
  createSampleStorage,
  createTestStorage,
  listPhotoFiles,
  NO_ROWS,
  readAllRows
} from '../../../../test/support/user-records';
import { completeDeletion, deleteRecords } from './delete-personal-data';

async function deleteEverything(storage) {
  await deleteRecords(storage);
  await completeDeletion(storage);
}

function readDatabaseFiles({ services: { directory } }) {
  const names = readdirSync(directory).filter((name) => name.startsWith(USER_DATABASE_NAME));
  return names.map((name) => readFileSync(join(directory, name), 'latin1')).join('');
}

test('empties every record table', async () => {
  const storage = await createSampleStorage();

  await deleteEverything(storage);

  expect(await readAllRows(storage)).toEqual(NO_ROWS);
});

test('leaves the text of a note in none of the database files', async () => {
  const storage = await createSampleStorage();
  expect(readDatabaseFiles(storage)).toContain('Secret spot');

  await deleteEverything(storage);

  expect(readDatabaseFiles(storage)).not.toContain('Secret spot');
});

test.each(['document/photos/photo-1.jpg', 'cache/transfer/export.zip'])(
  'removes %s',
  async (path) => {
    const storage = await createSampleStorage();
    await storage.services.fileStore.writeText(path, 'data');

    await deleteEverything(storage);

    expect(await storage.services.fileStore.hasFile(path)).toBe(false);
  }
);

test('keeps location off if it was off', async () => {
  const storage = createTestStorage();
  await storage.database.write((orm) =>
    writeStoredValue(orm, 'settings', { locationEnabled: false })
  );

  await deleteEverything(storage);

  expect(await storage.database.read((orm) => readStoredValue(orm, 'settings'))).toEqual({
    locationEnabled: false
  });
});

test('the next start completes an interrupted deletion', async () => {
  const storage = await createSampleStorage();
  await deleteRecords(storage);

  await completeDeletion(createTestStorage({ ...storage.services }));

  expect(await listPhotoFiles(storage)).toEqual([]);
});

test('a start without a pending deletion keeps the photos', async () => {
  const storage = await createSampleStorage();

  await completeDeletion(storage);

  expect(await listPhotoFiles(storage)).toHaveLength(1);
});
