import { schema } from '@/shared/database';

import { createTestDatabase } from '../../../../test/support/test-database';
import { findNameError } from '../model';
import { deletePoi, insertPois, restorePoi, searchPois } from './poi-repository';

const TIMES = { createdAt: 1, updatedAt: 1 };

function createPoi(id: string, fields = {}) {
  const position = { lat: 49.37, lon: 2.9, accuracyM: null };
  return { id, kind: 'find' as const, name: id, speciesIds: [], ...position, ...TIMES, ...fields };
}

async function createLinkedRecords() {
  const database = createTestDatabase();
  await database.write(async (orm) => {
    await insertPois(orm, [createPoi('oak')]);
    const link = { poiId: 'oak', ...TIMES };
    await orm.insert(schema.notes).values({ id: 'note', text: 'Five ceps', ...link });
    await orm
      .insert(schema.userPhotos)
      .values({ id: 'photo', fileUri: 'a.jpg', takenAt: 1, ...link });
  });
  const readLinks = () =>
    database.read(async (orm) =>
      [
        ...(await orm.select().from(schema.notes)),
        ...(await orm.select().from(schema.userPhotos))
      ].map(({ poiId }) => poiId)
    );
  return { database, readLinks };
}

test('deleting a point keeps its note and photo, unlinked', async () => {
  const { database, readLinks } = await createLinkedRecords();

  await database.write((orm) => deletePoi(orm, 'oak'));

  expect(await readLinks()).toEqual([null, null]);
});

test('restoring a point links its note and photo again', async () => {
  const { database, readLinks } = await createLinkedRecords();
  const deletedPoi = await database.write((orm) => deletePoi(orm, 'oak'));

  await database.write((orm) => restorePoi(orm, deletedPoi));

  expect(await readLinks()).toEqual(['oak', 'oak']);
});

test('a bulk insert skips existing ids', async () => {
  const database = createTestDatabase();
  const pois = Array.from({ length: 450 }, (_, index) => createPoi(`poi-${index}`));
  await database.write((orm) => insertPois(orm, pois.slice(0, 50)));

  expect(await database.write((orm) => insertPois(orm, pois))).toBe(400);
});

test('a search matches the name and the linked species', async () => {
  const database = createTestDatabase();
  const commonNames = { en: ['Penny bun'], fr: ['Cèpe de Bordeaux'] };
  const catalog = {
    species: [{ id: 'edulis', sciName: 'Boletus edulis', synonyms: [], commonNames }]
  };
  const pois = [
    createPoi('linked', { speciesIds: ['other', 'edulis'] }),
    createPoi('named', { name: 'Coin à cèpes' }),
    createPoi('unrelated')
  ];
  await database.write((orm) => insertPois(orm, pois));

  const matches = await database.read((orm) => searchPois(orm, catalog, 'cepe'));

  expect(matches.map(({ id }) => id)).toEqual(['named', 'linked']);
});

test.each([
  ['  ', 'empty'],
  ['🍄'.repeat(60), undefined],
  ['a'.repeat(61), 'tooLong']
])('validates the name %j', (name, expectedError) => {
  expect(findNameError(name)).toBe(expectedError);
});
