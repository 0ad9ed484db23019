import { deleteStoredValue, readStoredValue, writeStoredValue, type Orm } from '@/shared/database';
import type { FileStore } from '@/shared/services';

import { getUserPhotoPath } from './user-photo';

// A file and its row cannot change in one transaction. A file is therefore written before its row
// and deleted after it, and is marked as orphaned in between, so that a later run can delete it.

const ORPHANED_FILES_KEY = 'orphanedPhotoFiles';

async function readOrphanedFiles(orm: Orm): Promise<string[]> {
  return (await readStoredValue<string[]>(orm, ORPHANED_FILES_KEY)) ?? [];
}

function writeOrphanedFiles(orm: Orm, fileNames: string[]): Promise<void> {
  return fileNames.length > 0
    ? writeStoredValue(orm, ORPHANED_FILES_KEY, fileNames)
    : deleteStoredValue(orm, ORPHANED_FILES_KEY);
}

/** Commit this before writing the files, or in the transaction that deletes their rows. */
export async function markOrphanedFiles(orm: Orm, fileNames: string[]): Promise<void> {
  await writeOrphanedFiles(orm, [...(await readOrphanedFiles(orm)), ...fileNames]);
}

/** Call this in the transaction that inserts the rows of the files. */
export async function unmarkOrphanedFiles(orm: Orm, fileNames: string[]): Promise<void> {
  const unmarkedNames = new Set(fileNames);
  const remainingNames = (await readOrphanedFiles(orm)).filter((name) => !unmarkedNames.has(name));
  await writeOrphanedFiles(orm, remainingNames);
}

/** Includes the file of the last deleted photo, whose deletion can then no longer be undone. */
export async function deleteOrphanedFiles(orm: Orm, fileStore: FileStore): Promise<void> {
  const fileNames = await readOrphanedFiles(orm);
  if (fileNames.length === 0) return;
  for (const fileUri of fileNames) await fileStore.deleteFile(getUserPhotoPath({ fileUri }));
  await writeOrphanedFiles(orm, []);
}
