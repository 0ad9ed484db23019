import { eq } from 'drizzle-orm';

import { resolveOwnerLinks, type RecordOwner } from '@/entities/record-owner/model';
import { schema } from '@/shared/database';
import type { FilePath, FileStore } from '@/shared/services';
import type { Dependencies } from '@/shared/store';

import { getUserPhotoPath, USER_PHOTO_DIRECTORY, type UserPhoto } from '../model';

const { userPhotos } = schema;

/**
 * Holds the file of the last deleted photo for Undo. It is inside the photo directory, so that
 * "Delete all personal data" removes it too.
 */
const DELETED_PHOTO_DIRECTORY: FilePath = `${USER_PHOTO_DIRECTORY}/deleted`;

type Storage = Pick<Dependencies, 'database' | 'services'>;

const getDeletedPath = (photo: UserPhoto): FilePath =>
  `${DELETED_PHOTO_DIRECTORY}/${photo.fileUri}`;

/** Stores every picked image or, after a failure, none. */
export async function addPhotos(
  { database, services }: Storage,
  { owner, uris }: { owner: RecordOwner; uris: string[] }
) {
  const time = services.clock.getTime();
  const photos = uris.map((uri) => {
    const id = services.createId();
    return { uri, row: { id, fileUri: `${id}.jpg`, takenAt: time, updatedAt: time } };
  });
  try {
    for (const { uri, row } of photos) {
      await services.fileStore.importFile(uri, getUserPhotoPath(row));
    }
    const rows = photos.map(({ row }) => ({ ...row, ...resolveOwnerLinks(owner) }));
    await database.write((orm) => orm.insert(userPhotos).values(rows));
  } catch (error) {
    for (const { row } of photos) await services.fileStore.deleteFile(getUserPhotoPath(row));
    throw error;
  }
  return null;
}

export async function setPhotoSpecies(
  { database, services }: Storage,
  { id, speciesId }: Pick<UserPhoto, 'id' | 'speciesId'>
) {
  const changes = { speciesId, updatedAt: services.clock.getTime() };
  await database.write((orm) => orm.update(userPhotos).set(changes).where(eq(userPhotos.id, id)));
  return null;
}

export function purgeDeletedPhoto(fileStore: FileStore): Promise<void> {
  return fileStore.deleteDirectory(DELETED_PHOTO_DIRECTORY);
}

export async function deletePhoto({ database, services: { fileStore } }: Storage, id: string) {
  let photo: UserPhoto | undefined;
  try {
    return await database.write(async (orm) => {
      [photo] = await orm.delete(userPhotos).where(eq(userPhotos.id, id)).returning();
      if (!photo) return null;
      await purgeDeletedPhoto(fileStore);
      await moveIfPresent(fileStore, getUserPhotoPath(photo), getDeletedPath(photo));
      return photo;
    });
  } catch (error) {
    if (photo) await moveIfPresent(fileStore, getDeletedPath(photo), getUserPhotoPath(photo));
    throw error;
  }
}

export async function restorePhoto(
  { database, services: { fileStore } }: Storage,
  photo: UserPhoto
) {
  await moveIfPresent(fileStore, getDeletedPath(photo), getUserPhotoPath(photo));
  try {
    const row = { ...photo, ...resolveOwnerLinks(photo) };
    await database.write((orm) => orm.insert(userPhotos).values(row).onConflictDoNothing());
  } catch (error) {
    await moveIfPresent(fileStore, getUserPhotoPath(photo), getDeletedPath(photo));
    throw error;
  }
  return null;
}

/** A row whose file is missing must remain deletable. */
async function moveIfPresent(
  fileStore: FileStore,
  sourcePath: FilePath,
  destinationPath: FilePath
) {
  if (await fileStore.hasFile(sourcePath)) await fileStore.moveFile(sourcePath, destinationPath);
}
