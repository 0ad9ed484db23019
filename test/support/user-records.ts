import { getUserDatabase, schema } from '@/shared/database';

import { createTestServices } from './test-services';

const TIMES = { createdAt: 1000, updatedAt: 2000 };

/** Starts with the signatures that a zip reader could mistake for the end of the entry. */
export const PHOTO_TEXT = 'PK\x07\x08PK\x03\x04PK\x01\x02 JPEG data';
const NOTE_TEXT = 'Secret spot 🍄 "by the oak" <b>l’été</b>';

/** One row of every record table, with every column set. The format 1 fixtures hold these rows. */
export const SAMPLE_ROWS = {
  pois: [
    {
      id: 'poi-1',
      kind: 'find',
      name: 'Ceps',
      lat: 49.37,
      lon: 2.9,
      accuracyM: 8,
      speciesIds: ['boletus-edulis'],
      ...TIMES
    }
  ],
  identificationSessions: [
    {
      id: 'session-1',
      answers: { hymenophore: 'gills', volva: 'unknown' },
      topResults: [{ speciesId: 'amanita-phalloides', score: 0.875 }],
      chosenSpeciesId: 'amanita-phalloides',
      poiId: 'poi-1',
      lat: 49.38,
      lon: 2.91,
      accuracyM: 12,
      ...TIMES
    }
  ],
  notes: [
    {
      id: 'note-1',
      speciesId: 'boletus-edulis',
      poiId: 'poi-1',
      sessionId: 'session-1',
      text: NOTE_TEXT,
      ...TIMES
    }
  ],
  userPhotos: [
    {
      id: 'photo-1',
      speciesId: 'boletus-edulis',
      poiId: 'poi-1',
      sessionId: 'session-1',
      fileUri: 'photo-1.jpg',
      takenAt: 1000,
      updatedAt: 2000,
      lat: 49.37,
      lon: 2.9
    }
  ],
  favourites: [{ speciesId: 'amanita-phalloides', addedAt: 1000 }],
  tracks: [
    {
      id: 'track-1',
      name: 'Morning walk',
      startPoiId: 'poi-1',
      distanceM: 640,
      startedAt: 1000,
      endedAt: 2000,
      updatedAt: 2000
    }
  ],
  trackPoints: [
    { id: 1, trackId: 'track-1', segmentIndex: 0, timestamp: 1000, lat: 49.37, lon: 2.9 },
    { id: 2, trackId: 'track-1', segmentIndex: 1, timestamp: null, lat: 49.38, lon: 2.91 }
  ],
  quizResults: [
    {
      id: 'quiz-1',
      level: 1,
      score: 7,
      correctSpeciesIds: ['boletus-edulis'],
      missedSpeciesIds: ['imleria-badia'],
      playedAt: 1000
    }
  ]
};

export const NO_ROWS = Object.fromEntries(Object.keys(SAMPLE_ROWS).map((name) => [name, []]));

export function createTestStorage(services = createTestServices()) {
  return { services, database: getUserDatabase(services) };
}

export async function createSampleStorage() {
  const storage = createTestStorage();
  await storage.database.write(async (orm) => {
    for (const [name, rows] of Object.entries(SAMPLE_ROWS))
      await orm.insert(schema[name]).values(rows);
  });
  await storage.services.fileStore.writeText('document/photos/photo-1.jpg', PHOTO_TEXT);
  return storage;
}

/** Reads every record table of the schema, so that a new table cannot go unnoticed. */
export function readAllRows({ database }) {
  const tables = Object.entries(schema).filter(([name]) => name !== 'storedValues');
  return database.read(async (orm) => {
    const rowsByTable = {};
    for (const [name, table] of tables) rowsByTable[name] = await orm.select().from(table);
    return rowsByTable;
  });
}

export const listPhotoFiles = ({ services }) => services.fileStore.listFiles('document/photos');
