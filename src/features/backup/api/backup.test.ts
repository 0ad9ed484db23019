import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { deletePhoto } from '@/entities/user-photo/api/user-photo-storage';
import { schema, USER_DATABASE_NAME } from '@/shared/database';

import {
  createSampleStorage,
  createTestStorage,
  listPhotoFiles,
  NO_ROWS,
  PHOTO_TEXT,
  readAllRows,
  SAMPLE_ROWS
} from '../../../../test/support/user-records';
import { BackupError } from '../model/backup-error';
import { exportBackup } from './export-backup';
import { importBackup } from './import-backup';

const ignoreProgress = () => undefined;

async function exportBytes(storage) {
  const { path } = await exportBackup(storage, ignoreProgress);
  return new Uint8Array(readFileSync(storage.services.fileStore.resolvePath(path)));
}

function importBytes(storage, bytes, onProgress = ignoreProgress) {
  const path = join(storage.services.directory, 'picked.zip');
  writeFileSync(path, bytes);
  return importBackup(storage, { uri: pathToFileURL(path).href, name: 'picked.zip' }, onProgress);
}

let backup: Uint8Array;
beforeAll(async () => {
  backup = await exportBytes(await createSampleStorage());
});

/** The sample backup with these entries replaced; an undefined value removes the entry. */
function replaceEntries(replacements: Record<string, unknown>) {
  const entries = unzipSync(backup);
  for (const [name, value] of Object.entries(replacements)) {
    if (value === undefined) delete entries[name];
    else entries[name] = strToU8(JSON.stringify(value));
  }
  return zipSync(entries);
}

function replaceFirstRow(tableName: string, changes: object) {
  const records = JSON.parse(strFromU8(unzipSync(backup)['records.json']));
  Object.assign(records[tableName][0], changes);
  return replaceEntries({ 'records.json': records });
}

function duplicateFirstRow(tableName: string, changes: object = {}) {
  const records = JSON.parse(strFromU8(unzipSync(backup)['records.json']));
  records[tableName].push({ ...records[tableName][0], ...changes });
  return replaceEntries({ 'records.json': records });
}

describe('a backup imported on another phone', () => {
  test('restores identical records', async () => {
    const storage = createTestStorage();

    await importBytes(storage, backup);

    expect(await readAllRows(storage)).toEqual(SAMPLE_ROWS);
  });

  test('restores identical photos', async () => {
    const storage = createTestStorage();

    await importBytes(storage, backup);

    expect(await storage.services.fileStore.readText('document/photos/photo-1.jpg')).toBe(
      PHOTO_TEXT
    );
  });

  test('reads the same after being unzipped and zipped again inside a directory', async () => {
    const storage = createTestStorage();

    await importBytes(storage, zipSync({ 'My backup': unzipSync(backup) }));

    expect(await readAllRows(storage)).toEqual(SAMPLE_ROWS);
  });
});

describe('merging', () => {
  test('a second import adds nothing', async () => {
    const storage = await createSampleStorage();

    expect(await importBytes(storage, backup)).toBe(0);
    expect(await readAllRows(storage)).toEqual(SAMPLE_ROWS);
  });

  test('brings back the file of a photo that was just deleted', async () => {
    const storage = await createSampleStorage();
    await deletePhoto(storage, 'photo-1');

    await importBytes(storage, backup);

    expect(await listPhotoFiles(storage)).toMatchObject([{ name: 'photo-1.jpg' }]);
  });

  test.each([
    ['keeps a note edited after the backup', 3000, 'Edited'],
    ['replaces a note older than the backup', 1500, SAMPLE_ROWS.notes[0].text]
  ])('%s', async (_title, updatedAt, expectedText) => {
    const storage = await createSampleStorage();
    await storage.database.write((orm) =>
      orm.update(schema.notes).set({ text: 'Edited', updatedAt })
    );

    await importBytes(storage, backup);

    expect((await readAllRows(storage)).notes[0].text).toBe(expectedText);
  });
});

describe('a refused file changes nothing', () => {
  test.each([
    ['an empty file', 'notBackup', () => new Uint8Array()],
    ['a text file', 'notBackup', () => strToU8('<html>Not found</html>')],
    ['another zip file', 'notBackup', () => zipSync({ 'a.txt': strToU8('a') })],
    ['another manifest', 'notBackup', () => replaceEntries({ 'manifest.json': { name: 'x' } })],
    ['a truncated file', 'truncated', () => backup.slice(0, -30)],
    [
      'a newer version',
      'newerVersion',
      () => replaceEntries({ 'manifest.json': { format: 'boletarium-backup', version: 2 } })
    ],
    [
      'an entry outside its directory',
      'unsafePath',
      () => replaceEntries({ 'photos/../../a.jpg': 1 })
    ],
    [
      'a photo record outside its directory',
      'unsafePath',
      () => replaceFirstRow('userPhotos', { fileUri: '../a.jpg' })
    ],
    ['a latitude out of range', 'damaged', () => replaceFirstRow('pois', { lat: 95 })],
    ['an over-long note', 'damaged', () => replaceFirstRow('notes', { text: 'a'.repeat(5001) })],
    ['an over-long name', 'damaged', () => replaceFirstRow('pois', { name: 'a'.repeat(61) })],
    ['two notes with one id', 'damaged', () => duplicateFirstRow('notes', { text: 'Other' })],
    ['two photos with one file', 'damaged', () => duplicateFirstRow('userPhotos', { id: 'b' })],
    ['a link to a missing point', 'damaged', () => replaceFirstRow('notes', { poiId: 'b' })],
    ['a link to a missing session', 'damaged', () => replaceFirstRow('notes', { sessionId: 'b' })],
    ['a missing start point', 'damaged', () => replaceFirstRow('tracks', { startPoiId: 'b' })],
    ['a missing photo', 'damaged', () => replaceEntries({ 'photos/photo-1.jpg': undefined })],
    ['a damaged track', 'damaged', () => replaceEntries({ 'tracks/0.json': 'text' })]
  ])('%s', async (_title, code, createBytes) => {
    const storage = createTestStorage();

    await expect(importBytes(storage, createBytes())).rejects.toMatchObject({ code });

    expect(await readAllRows(storage)).toEqual(NO_ROWS);
    expect(await listPhotoFiles(storage)).toEqual([]);
  });

  test('an entry that inflates beyond its declared size is refused', async () => {
    const bytes = Buffer.from(zipSync({ 'manifest.json': new Uint8Array(5e6) }));
    bytes.writeUInt32LE(100, bytes.lastIndexOf('PK\x01\x02') + 24);

    await expect(importBytes(createTestStorage(), bytes)).rejects.toMatchObject({
      code: 'damaged'
    });
  });

  test('an oversized file is refused before it is read', async () => {
    const document = { uri: 'file:///missing.zip', name: 'missing.zip', byteCount: 5e9 };

    await expect(importBackup(createTestStorage(), document, ignoreProgress)).rejects.toMatchObject(
      {
        code: 'tooLarge'
      }
    );
  });
});

test('a backup with one altered byte is restored whole or refused with a cause', async () => {
  const alterations = fc.tuple(fc.nat(backup.length - 1), fc.integer({ min: 1, max: 255 }));

  await fc.assert(
    fc.asyncProperty(alterations, async ([offset, mask]) => {
      const storage = createTestStorage();
      const bytes = backup.map((byte, index) => (index === offset ? byte ^ mask : byte));

      const outcome = await importBytes(storage, bytes).catch((error) => error);

      expect(await readAllRows(storage)).toEqual(
        outcome instanceof BackupError ? NO_ROWS : SAMPLE_ROWS
      );
    }),
    { numRuns: 80 }
  );
});

test('an import replaces a partial photo that start-up did not remove', async () => {
  const storage = createTestStorage();
  await new Promise((onPhotoWritten) => {
    void importBytes(storage, backup, () => new Promise(() => onPhotoWritten(undefined)));
  });
  await storage.services.fileStore.writeText('document/photos/photo-1.jpg', 'PK');

  await importBytes(storage, backup);

  expect(await storage.services.fileStore.readText('document/photos/photo-1.jpg')).toBe(PHOTO_TEXT);
});

test('an export that fills the disk leaves no partial file', async () => {
  const storage = await createSampleStorage();
  storage.services.fileStore.setFreeByteCount(200);

  await expect(exportBackup(storage, ignoreProgress)).rejects.toThrow('ENOSPC');

  expect(await storage.services.fileStore.listFiles('cache/transfer')).toEqual([]);
});

// The fixtures were written by format 1 and never change: every later version must read them.
describe('format 1', () => {
  test('its backup imports whole', async () => {
    const storage = createTestStorage();

    await importBytes(storage, readFileSync('test/fixtures/format-1/backup.zip'));

    expect(await readAllRows(storage)).toMatchObject(SAMPLE_ROWS);
  });

  test('its database opens whole', async () => {
    const storage = createTestStorage();

    copyFileSync(
      'test/fixtures/format-1/boletarium.db',
      join(storage.services.directory, USER_DATABASE_NAME)
    );

    expect(await readAllRows(storage)).toMatchObject(SAMPLE_ROWS);
  });
});
