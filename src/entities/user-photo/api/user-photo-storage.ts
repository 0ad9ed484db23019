import { eq } from 'drizzle-orm';

import { resolveOwnerLinks, type RecordOwner } from '@/entities/record-owner/model';
import { schema } from '@/shared/database';
import type { StorageDependencies } from '@/shared/store';

import {
  deleteOrphanedFiles,
  getUserPhotoPath,
  markOrphanedFiles,
  unmarkOrphanedFiles,
  type UserPhoto
} from '../model';

const { userPhotos } = schema;

/** Stores every picked image or, after a failure, none. */
export async function addPhotos(
  { database, services }: StorageDependencies,
  { owner, uris }: { owner: RecordOwner; uris: string[] }
) {
  const { fileStore } = services;
  const time = services.clock.getTime();
  const photos = uris.map((uri) => {
    const id = services.createId();
    return { uri, row: { id, fileUri: `${id}.jpg`, takenAt: time, updatedAt: time } };
  });
  const rows = photos.map(({ row }) => ({ ...row, ...resolveOwnerLinks(owner) }));
  const fileNames = rows.map(({ fileUri }) => fileUri);

  await database.write((orm) => markOrphanedFiles(orm, fileNames));
  try {
    // In one operation, so that no `deleteOrphanedFiles` runs between the files and their rows.
    await database.write(async (orm) => {
      for (const { uri, row } of photos) await fileStore.importFile(uri, getUserPhotoPath(row));
      await orm.insert(userPhotos).values(rows);
      await unmarkOrphanedFiles(orm, fileNames);
    });
  } catch (error) {
    // The next start repeats a clean-up that fails.
    await database.write((orm) => deleteOrphanedFiles(orm, fileStore)).catch(() => undefined);
    throw error;
  }
  return null;
}

export async function setPhotoSpecies(
  { database, services }: StorageDependencies,
  { id, speciesId }: Pick<UserPhoto, 'id' | 'speciesId'>
) {
  const changes = { speciesId, updatedAt: services.clock.getTime() };
  await database.write((orm) => orm.update(userPhotos).set(changes).where(eq(userPhotos.id, id)));
  return null;
}

/** The file stays for `restorePhoto` until the next deletion or the next start. */
export function deletePhoto(
  { database, services: { fileStore } }: StorageDependencies,
  id: string
) {
  return database.write(async (orm) => {
    const [photo] = await orm.delete(userPhotos).where(eq(userPhotos.id, id)).returning();
    if (!photo) return null;
    await deleteOrphanedFiles(orm, fileStore);
    await markOrphanedFiles(orm, [photo.fileUri]);
    return photo;
  });
}

export function restorePhoto(
  { database, services: { fileStore } }: StorageDependencies,
  photo: UserPhoto
) {
  return database.write(async (orm) => {
    if (!(await fileStore.hasFile(getUserPhotoPath(photo)))) {
      throw new Error(`no file exists for fileUri "${photo.fileUri}"`);
    }
    const row = { ...photo, ...resolveOwnerLinks(photo) };
    await orm.insert(userPhotos).values(row).onConflictDoNothing();
    await unmarkOrphanedFiles(orm, [photo.fileUri]);
    return null;
  });
}
