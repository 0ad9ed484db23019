import {
  deleteOrphanedFiles,
  getUserPhotoPath,
  markOrphanedFiles,
  unmarkOrphanedFiles,
  USER_PHOTO_DIRECTORY
} from '@/entities/user-photo/model';
import { TRANSFER_DIRECTORY, type FilePath, type PickedDocument } from '@/shared/services';
import type { StorageDependencies } from '@/shared/store';

import { assertArchiveSize, openBackupArchive, type BackupArchive } from '../model/backup-archive';
import { mergeRecords } from './merge-records';
import { assertFreeSpace, type ProgressListener } from './transfer';

const IMPORT_PATH: FilePath = `${TRANSFER_DIRECTORY}/import.zip`;

/** Returns the number of records added or updated. A failure changes nothing. */
export async function importBackup(
  storage: StorageDependencies,
  document: PickedDocument,
  onProgress: ProgressListener
) {
  const { fileStore } = storage.services;
  assertArchiveSize(document.byteCount ?? 0);
  // A partial or deleted photo would otherwise count as already stored.
  await cleanUpImport(storage);
  try {
    await fileStore.importFile(document.uri, IMPORT_PATH);
    const reader = await fileStore.openReader(IMPORT_PATH);
    try {
      const archive = await openBackupArchive(reader, await fileStore.getByteCount(IMPORT_PATH));
      return await mergeArchive(storage, archive, onProgress);
    } finally {
      await reader.close();
    }
  } finally {
    // The outcome is settled, and the next start or import repeats a clean-up that fails.
    await cleanUpImport(storage).catch(() => undefined);
  }
}

/** Removes what a failed or interrupted import left. Runs around each import and at start-up. */
export async function cleanUpImport({
  database,
  services: { fileStore }
}: StorageDependencies): Promise<void> {
  await fileStore.deleteFile(IMPORT_PATH);
  await database.write((orm) => deleteOrphanedFiles(orm, fileStore));
}

async function mergeArchive(
  storage: StorageDependencies,
  archive: BackupArchive,
  onProgress: ProgressListener
) {
  const { database } = storage;
  const { fileStore } = storage.services;
  const storedFiles = await fileStore.listFiles(USER_PHOTO_DIRECTORY);
  const storedNames = new Set(storedFiles.map(({ name }) => name));
  const newNames = archive.records.userPhotos
    .map(({ fileUri }) => fileUri)
    .filter((fileName) => !storedNames.has(fileName));
  await assertFreeSpace(fileStore, newNames.map(archive.getPhotoByteCount));

  await database.write((orm) => markOrphanedFiles(orm, newNames));
  for (const [index, fileUri] of newNames.entries()) {
    const bytes = await archive.readPhoto(fileUri);
    const writer = await fileStore.openWriter(getUserPhotoPath({ fileUri }));
    await writer.writeChunk(bytes).finally(() => writer.close());
    await onProgress((index + 1) / newNames.length);
  }
  return database.write(async (orm) => {
    await unmarkOrphanedFiles(orm, newNames);
    return mergeRecords(orm, archive);
  });
}
