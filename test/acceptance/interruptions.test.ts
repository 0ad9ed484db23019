import { pathToFileURL } from 'node:url';

import { addPhotos, deletePhoto, restorePhoto } from '@/entities/user-photo/api/user-photo-storage';
import { cleanUpImport, importBackup } from '@/features/backup/api/import-backup';
import { completeDeletion, deleteRecords } from '@/features/data-deletion/api/delete-personal-data';
import { migrateDatabase } from '@/shared/database/migrate';

import {
  injectInterruption,
  INTERRUPTION_MODES,
  runEveryInterruption
} from '../support/interruption';
import { writePickedImage } from '../support/test-pickers';
import { createTestServices } from '../support/test-services';
import {
  createSampleStorage,
  createTestStorage,
  listPhotoFiles,
  NO_ROWS,
  PHOTO_TEXT,
  readAllRows,
  SAMPLE_ROWS
} from '../support/user-records';

const BACKUP = { uri: pathToFileURL('test/fixtures/format-1/backup.zip').href, name: 'backup.zip' };
const EMPTY_STATE = { rows: NO_ROWS, photoFiles: [], transferFiles: [] };
const SAMPLE_STATE = {
  rows: SAMPLE_ROWS,
  photoFiles: [{ name: 'photo-1.jpg', byteCount: PHOTO_TEXT.length }],
  transferFiles: []
};
const STATE_WITHOUT_PHOTO = {
  ...SAMPLE_STATE,
  rows: { ...SAMPLE_ROWS, userPhotos: [] },
  photoFiles: []
};

async function readStateAfterRestart(services) {
  const storage = createTestStorage({ ...services });
  await completeDeletion(storage);
  await cleanUpImport(storage);
  return {
    rows: await readAllRows(storage),
    photoFiles: await listPhotoFiles(storage),
    transferFiles: await services.fileStore.listFiles('cache/transfer')
  };
}

const hasResolved = (promise: Promise<unknown>) =>
  promise.then(
    () => true,
    () => false
  );

describe.each(INTERRUPTION_MODES)('after a %s at any step', (mode) => {
  test('an import has changed nothing unless it reported success', () =>
    runEveryInterruption(async (callIndex) => {
      const services = createTestServices();
      const interruption = injectInterruption(services, mode, callIndex);

      const isImported = await hasResolved(
        importBackup(createTestStorage(interruption.services), BACKUP, () => undefined)
      );

      expect(await readStateAfterRestart(services)).toEqual(
        isImported ? SAMPLE_STATE : EMPTY_STATE
      );
      return interruption.hasInterrupted();
    }));

  test('"Delete all" has removed everything or nothing', () =>
    runEveryInterruption(async (callIndex) => {
      const { services } = await createSampleStorage();
      const interruption = injectInterruption(services, mode, callIndex);
      const storage = createTestStorage(interruption.services);

      const isCommitted = await hasResolved(deleteRecords(storage));
      await hasResolved(completeDeletion(storage));

      expect(await readStateAfterRestart(services)).toEqual(
        isCommitted ? EMPTY_STATE : SAMPLE_STATE
      );
      return interruption.hasInterrupted();
    }));

  test('a photo deletion has removed the row and the file, or neither', () =>
    runEveryInterruption(async (callIndex) => {
      const { services } = await createSampleStorage();
      const interruption = injectInterruption(services, mode, callIndex);

      const isDeleted = await hasResolved(
        deletePhoto(createTestStorage(interruption.services), 'photo-1')
      );

      expect(await readStateAfterRestart(services)).toEqual(
        isDeleted ? STATE_WITHOUT_PHOTO : SAMPLE_STATE
      );
      return interruption.hasInterrupted();
    }));

  test('the undo of a photo deletion has restored the row and the file, or neither', () =>
    runEveryInterruption(async (callIndex) => {
      const storage = await createSampleStorage();
      const photo = await deletePhoto(storage, 'photo-1');
      const interruption = injectInterruption(storage.services, mode, callIndex);

      const isRestored = await hasResolved(
        restorePhoto(createTestStorage(interruption.services), photo)
      );

      expect(await readStateAfterRestart(storage.services)).toEqual(
        isRestored ? SAMPLE_STATE : STATE_WITHOUT_PHOTO
      );
      return interruption.hasInterrupted();
    }));

  test('adding two photos has stored both rows and both files, or none', () =>
    runEveryInterruption(async (callIndex) => {
      const services = createTestServices();
      const uris = ['a', 'b'].map((name) => writePickedImage(services.directory, name));
      const interruption = injectInterruption(services, mode, callIndex);

      const isAdded = await hasResolved(
        addPhotos(createTestStorage(interruption.services), { owner: {}, uris })
      );

      const { rows, photoFiles } = await readStateAfterRestart(services);
      expect([rows.userPhotos.length, photoFiles.length]).toEqual(isAdded ? [2, 2] : [0, 0]);
      return interruption.hasInterrupted();
    }));

  test('the next start completes a migration and applies no script twice', () =>
    runEveryInterruption(async (callIndex) => {
      const scripts = ['CREATE TABLE item (id);', 'INSERT INTO item VALUES (1);'];
      const services = createTestServices();
      const interruption = injectInterruption(services, mode, callIndex);
      await hasResolved(migrateDatabase(await interruption.services.openDatabase('a.db'), scripts));

      const connection = await services.openDatabase('a.db');
      await migrateDatabase(connection, scripts);

      expect(await connection.queryRows('SELECT id FROM item', [])).toEqual([[1]]);
      return interruption.hasInterrupted();
    }));
});
