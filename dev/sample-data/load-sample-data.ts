import { Asset } from 'expo-asset';

import { getUserPhotoPath } from '@/entities/user-photo/model';
import { createCatalog, type Content } from '@/shared/content';
import { getUserDatabase, schema } from '@/shared/database';
import type { Services } from '@/shared/services';

import { encodeAsJpeg } from '../fakes/browser-pickers';
import { createSampleOutcome, SAMPLE_FINDS } from './sample-records';
import { insertSampleWalk } from './sample-walk';

export interface RecordCounts {
  noteCount: number;
  photoCount: number;
  sessionCount: number;
}

const RECORD_INTERVAL_MS = 17 * 3_600_000;
const INSERT_BATCH_SIZE = 200;
const FAVOURITE_COUNT = 3;

/** Adds to the existing records. The photos are bundled illustrations, encoded as JPEG. */
export async function loadSampleData(services: Services, content: Content, counts: RecordCounts) {
  const catalog = createCatalog(content);
  const finds = await Promise.all(
    SAMPLE_FINDS.map(async (find) => ({
      ...find,
      ...createSampleOutcome(catalog, find.speciesId),
      uri: await createPhotoUri(content, catalog.getPhotos(find.speciesId)[0]?.localAsset)
    }))
  );
  const now = services.clock.getTime();
  // One row type serves every table: Drizzle inserts only the columns that a table has.
  const createRows = (rowCount: number) =>
    Array.from({ length: rowCount }, (_, index) => {
      const find = finds[index % finds.length]!;
      const id = services.createId();
      const time = now - index * RECORD_INTERVAL_MS;
      return {
        ...find,
        id,
        fileUri: `${id}.jpg`,
        chosenSpeciesId: index % 2 === 0 ? find.speciesId : null,
        ...{ createdAt: time, updatedAt: time, takenAt: time, addedAt: time }
      };
    });

  const photos = createRows(counts.photoCount);
  for (const batch of splitIntoBatches(photos)) {
    await Promise.all(
      batch.map((photo) => services.fileStore.importFile(photo.uri, getUserPhotoPath(photo)))
    );
  }
  const rowsByTable = [
    [schema.userPhotos, photos],
    [schema.notes, createRows(counts.noteCount)],
    [schema.identificationSessions, createRows(counts.sessionCount)],
    [schema.favourites, createRows(FAVOURITE_COUNT)]
  ] as const;
  await getUserDatabase(services).write(async (orm) => {
    await insertSampleWalk(orm, now);
    for (const [table, rows] of rowsByTable) {
      for (const batch of splitIntoBatches(rows)) {
        await orm.insert(table).values(batch).onConflictDoNothing();
      }
    }
  });
}

async function createPhotoUri({ getImage }: Content, imageKey = ''): Promise<string> {
  const response = await fetch(Asset.fromModule(getImage(imageKey)).uri);
  return URL.createObjectURL(await encodeAsJpeg(await response.blob()));
}

function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / INSERT_BATCH_SIZE) }, (_, index) =>
    rows.slice(index * INSERT_BATCH_SIZE, (index + 1) * INSERT_BATCH_SIZE)
  );
}
