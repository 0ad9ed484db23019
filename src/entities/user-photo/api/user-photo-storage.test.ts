import { existsSync, readdirSync } from 'node:fs';

import { getUserDatabase, schema } from '@/shared/database';

import { createNodeFileStore } from '../../../../test/support/node-file-store';
import { createTemporaryDirectory } from '../../../../test/support/temporary-directory';
import { createDatabaseOpener } from '../../../../test/support/test-database';
import { writePickedImage } from '../../../../test/support/test-pickers';
import { addPhotos, deletePhoto, purgeDeletedPhoto, restorePhoto } from './user-photo-storage';

function createFixture() {
  const directory = createTemporaryDirectory();
  const fileStore = createNodeFileStore(directory);
  const database = getUserDatabase({ openDatabase: createDatabaseOpener(directory) });
  let idCount = 0;
  const services = { fileStore, clock: { getTime: () => 1000 }, createId: () => `p${++idCount}` };
  const storage = { database, services } as never;
  const photoDirectory = fileStore.resolvePath('document/photos');
  return {
    storage,
    fileStore,
    addImages: (...names: string[]) =>
      addPhotos(storage, {
        owner: {},
        uris: names.map((name) => writePickedImage(directory, name))
      }),
    rejectStatements: (statement: 'INSERT' | 'DELETE') =>
      database.write((orm) =>
        orm.run(
          `CREATE TRIGGER reject BEFORE ${statement} ON user_photos BEGIN SELECT RAISE(ABORT, 'disk full'); END`
        )
      ),
    async readState() {
      const rows = await database.read((orm) => orm.select().from(schema.userPhotos));
      const entries = existsSync(photoDirectory)
        ? readdirSync(photoDirectory, { recursive: true })
        : [];
      return {
        rows: rows.map(({ fileUri }) => fileUri),
        files: entries.filter((name) => String(name).endsWith('.jpg'))
      };
    }
  };
}

test('stores each image under a relative name', async () => {
  const { addImages, readState } = createFixture();

  await addImages('a', 'b');

  expect(await readState()).toEqual({ rows: ['p1.jpg', 'p2.jpg'], files: ['p1.jpg', 'p2.jpg'] });
});

test('leaves no file or row when the disk fills during the second image', async () => {
  const { addImages, fileStore, readState } = createFixture();
  fileStore.setFreeByteCount(20);

  await expect(addImages('a', 'b')).rejects.toThrow('ENOSPC');

  expect(await readState()).toEqual({ rows: [], files: [] });
});

test('leaves no file when the row cannot be written', async () => {
  const { addImages, rejectStatements, readState } = createFixture();
  await rejectStatements('INSERT');

  await expect(addImages('a')).rejects.toThrow();

  expect(await readState()).toEqual({ rows: [], files: [] });
});

test('leaves no row when the picked file is missing', async () => {
  const { storage, readState } = createFixture();

  await expect(addPhotos(storage, { owner: {}, uris: ['file:///missing.jpg'] })).rejects.toThrow();

  expect(await readState()).toEqual({ rows: [], files: [] });
});

test('undo restores the row and the file', async () => {
  const { storage, addImages, readState } = createFixture();
  await addImages('a');
  const photo = await deletePhoto(storage, 'p1');

  await restorePhoto(storage, photo!);

  expect(await readState()).toEqual({ rows: ['p1.jpg'], files: ['p1.jpg'] });
});

test('a repeated deletion keeps the file that undo needs', async () => {
  const { storage, addImages, readState } = createFixture();
  await addImages('a');

  await Promise.all([deletePhoto(storage, 'p1'), deletePhoto(storage, 'p1')]);

  expect(await readState()).toEqual({ rows: [], files: ['deleted/p1.jpg'] });
});

test('the purge removes the file of a deleted photo', async () => {
  const { storage, fileStore, addImages, readState } = createFixture();
  await addImages('a');
  await deletePhoto(storage, 'p1');

  await purgeDeletedPhoto(fileStore);

  expect(await readState()).toEqual({ rows: [], files: [] });
});

test('a failed deletion keeps the row and the file', async () => {
  const { storage, addImages, rejectStatements, readState } = createFixture();
  await addImages('a');
  await rejectStatements('DELETE');

  await expect(deletePhoto(storage, 'p1')).rejects.toThrow();

  expect(await readState()).toEqual({ rows: ['p1.jpg'], files: ['p1.jpg'] });
});

test('deletes a row whose file is missing', async () => {
  const { storage, fileStore, addImages, readState } = createFixture();
  await addImages('a');
  await fileStore.deleteFile('document/photos/p1.jpg');

  await deletePhoto(storage, 'p1');

  expect(await readState()).toEqual({ rows: [], files: [] });
});
