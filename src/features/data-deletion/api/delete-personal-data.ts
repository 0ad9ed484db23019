import { ne } from 'drizzle-orm';

import { USER_PHOTO_DIRECTORY } from '@/entities/user-photo/model';
import { deleteStoredValue, readStoredValue, schema, writeStoredValue } from '@/shared/database';
import { TRANSFER_DIRECTORY } from '@/shared/services';
import type { StorageDependencies } from '@/shared/store';

/** Kept, so that location and internet stay off if they were off. */
const SETTINGS_KEY = 'settings';
/** Set from the commit that deletes the rows until the files are gone too. */
const PENDING_DELETION_KEY = 'pendingDeletion';

/** Empties every table of the schema in one transaction. Follow it with `completeDeletion`. */
export function deleteRecords({ database }: StorageDependencies): Promise<void> {
  const { storedValues, ...recordTables } = schema;
  return database.write(async (orm) => {
    for (const table of Object.values(recordTables)) await orm.delete(table);
    await orm.delete(storedValues).where(ne(storedValues.key, SETTINGS_KEY));
    await writeStoredValue(orm, PENDING_DELETION_KEY, true);
  });
}

/** Removes the files and the log of a committed deletion. Returns false when none is pending. */
export async function completeDeletion({
  database,
  services
}: StorageDependencies): Promise<boolean> {
  if (!(await database.read((orm) => readStoredValue(orm, PENDING_DELETION_KEY)))) return false;
  await services.fileStore.deleteDirectory(TRANSFER_DIRECTORY);
  await deleteUnreferencedPhotos({ database, services });
  await database.truncateLog();
  await database.write((orm) => deleteStoredValue(orm, PENDING_DELETION_KEY));
  return true;
}

/** After a failed attempt the user may have added photos, which a retry must keep. */
async function deleteUnreferencedPhotos({
  database,
  services: { fileStore }
}: StorageDependencies) {
  const photos = await database.read((orm) => orm.select().from(schema.userPhotos));
  if (photos.length === 0) return fileStore.deleteDirectory(USER_PHOTO_DIRECTORY);
  const keptNames = new Set(photos.map(({ fileUri }) => fileUri));
  for (const { name } of await fileStore.listFiles(USER_PHOTO_DIRECTORY)) {
    if (!keptNames.has(name)) await fileStore.deleteFile(`${USER_PHOTO_DIRECTORY}/${name}`);
  }
}
