import { listTrackSegments } from '@/entities/track/model';
import { getUserPhotoPath, USER_PHOTO_DIRECTORY } from '@/entities/user-photo/model';
import { schema, type Orm } from '@/shared/database';
import { TRANSFER_DIRECTORY, type FilePath, type FileStore } from '@/shared/services';
import type { StorageDependencies } from '@/shared/store';

import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getPhotoEntryName,
  getTrackEntryName,
  MANIFEST_ENTRY_NAME,
  RECORDS_ENTRY_NAME,
  type BackupRecords
} from '../model/backup-format';
import { createZipWriter } from '../model/zip-writer';
import { assertFreeSpace, type ProgressListener } from './transfer';

/** Writes the backup file. A photo whose file is missing is left out and counted. */
export async function exportBackup(
  { database, services }: StorageDependencies,
  onProgress: ProgressListener
) {
  const { fileStore, clock } = services;
  await fileStore.deleteDirectory(TRANSFER_DIRECTORY);
  const storedRecords = await database.read(readRecords);
  const photoFiles = await fileStore.listFiles(USER_PHOTO_DIRECTORY);
  await assertFreeSpace(
    fileStore,
    photoFiles.map(({ byteCount }) => byteCount)
  );
  const fileNames = new Set(photoFiles.map(({ name }) => name));
  const userPhotos = storedRecords.userPhotos.filter(({ fileUri }) => fileNames.has(fileUri));

  const createdAt = new Date(clock.getTime()).toISOString();
  const path: FilePath = `${TRANSFER_DIRECTORY}/boletarium-${createdAt.slice(0, 10)}.zip`;
  const writer = await fileStore.openWriter(path);
  try {
    const zip = createZipWriter(writer);
    await zip.addJson(MANIFEST_ENTRY_NAME, {
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      createdAt
    });
    await zip.addJson(RECORDS_ENTRY_NAME, { ...storedRecords, userPhotos });
    for (const [index, { id }] of storedRecords.tracks.entries()) {
      const segments = await database.read((orm) => listTrackSegments(orm, id));
      await zip.addJson(getTrackEntryName(index), segments);
    }
    for (const [index, photo] of userPhotos.entries()) {
      const bytes = await readFile(fileStore, getUserPhotoPath(photo));
      await zip.addBytes(getPhotoEntryName(photo.fileUri), bytes);
      await onProgress((index + 1) / userPhotos.length);
    }
    await zip.finishArchive();
  } catch (error) {
    await fileStore.deleteFile(path);
    throw error;
  } finally {
    await writer.close();
  }
  return { path, missingPhotoCount: storedRecords.userPhotos.length - userPhotos.length };
}

async function readRecords(orm: Orm): Promise<BackupRecords> {
  const tracks = await orm.select().from(schema.tracks);
  return {
    pois: await orm.select().from(schema.pois),
    identificationSessions: await orm.select().from(schema.identificationSessions),
    notes: await orm.select().from(schema.notes),
    userPhotos: await orm.select().from(schema.userPhotos),
    favourites: await orm.select().from(schema.favourites),
    // A track in progress is exported as ended, so that importing it starts no recording.
    tracks: tracks.map((track) => ({ ...track, endedAt: track.endedAt ?? track.updatedAt })),
    quizResults: await orm.select().from(schema.quizResults)
  };
}

async function readFile(fileStore: FileStore, path: FilePath): Promise<Uint8Array> {
  const byteCount = await fileStore.getByteCount(path);
  const reader = await fileStore.openReader(path);
  return reader.readChunk(0, byteCount).finally(() => reader.close());
}
