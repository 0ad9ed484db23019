import { getUserDatabase, schema } from '@/shared/database';

import { createNodeFileStore } from '../../../../test/support/node-file-store';
import { createTemporaryDirectory } from '../../../../test/support/temporary-directory';
import { createDatabaseOpener } from '../../../../test/support/test-database';
import { writePickedImage } from '../../../../test/support/test-pickers';
import { addPhotos, deletePhoto, restorePhoto } from './user-photo-storage';

function createFixture() {
  const directory = createTemporaryDirectory();
  const fileStore = createNodeFileStore(directory);
  const database = getUserDatabase({ openDatabase: createDatabaseOpener(directory) });
  let idCount = 0;
  const services = { fileStore, clock: { getTime: () => 1000 }, createId: () => `p${++idCount}` };
  const storage = { database, services } as never;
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
      const files = await fileStore.listFiles('document/photos');
      return {
        rows: rows.map(({ fileUri }) => fileUri),
        files: files.map(({ name }) => name)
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

  expect(await readState()).toEqual({ rows: [], files: ['p1.jpg'] });
});

test('a deletion removes the file of the previous deleted photo', async () => {
  const { storage, addImages, readState } = createFixture();
  await addImages('a', 'b');
  await deletePhoto(storage, 'p1');

  await deletePhoto(storage, 'p2');

  expect(await readState()).toEqual({ rows: [], files: ['p2.jpg'] });
});

test('a deletion keeps the file of a restored photo', async () => {
  const { storage, addImages, readState } = createFixture();
  await addImages('a', 'b');
  await restorePhoto(storage, (await deletePhoto(storage, 'p1'))!);

  await deletePhoto(storage, 'p2');

  expect(await readState()).toEqual({ rows: ['p1.jpg'], files: ['p1.jpg', 'p2.jpg'] });
});

test('undo restores no row whose file has been removed', async () => {
  const { storage, addImages, readState } = createFixture();
  await addImages('a', 'b');
  const photo = await deletePhoto(storage, 'p1');
  await deletePhoto(storage, 'p2');

  await expect(restorePhoto(storage, photo!)).rejects.toThrow('p1.jpg');

  expect((await readState()).rows).toEqual([]);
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
