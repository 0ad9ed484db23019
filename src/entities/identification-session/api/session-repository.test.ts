import { schema } from '@/shared/database';

import {
  insertNote,
  insertPoi,
  insertSession,
  NAME_CATALOG
} from '../../../../test/support/record-factory';
import { createTestDatabase } from '../../../../test/support/test-database';
import {
  deleteSession,
  listSpeciesSessions,
  restoreSession,
  searchSessions
} from './session-repository';

const CEP = { speciesId: 'boletus-edulis', score: 1 };
const getIds = (rows: { id: string }[]) => rows.map(({ id }) => id);

test('a species lists the sessions that chose it or ranked it first alone', async () => {
  const database = createTestDatabase();
  await insertSession(database, { id: 'sole', topResults: [CEP, { speciesId: 'b', score: 0.5 }] });
  await insertSession(database, { id: 'tie', topResults: [CEP, { speciesId: 'b', score: 1 }] });
  await insertSession(database, { id: 'corrected', topResults: [CEP], chosenSpeciesId: 'b' });
  await insertSession(database, { id: 'chosen', topResults: [], chosenSpeciesId: CEP.speciesId });

  const sessions = await database.read((orm) => listSpeciesSessions(orm, CEP.speciesId));

  expect(getIds(sessions)).toEqual(['chosen', 'sole']);
});

test.each([
  ['penny', 'by-species'],
  ['melezes', 'by-note'],
  ['chene', 'by-point']
])('the search "%s" finds the session %s', async (searchText, expectedId) => {
  const database = createTestDatabase();
  await insertPoi(database, { id: 'poi', name: 'Gros chêne' });
  await insertSession(database, {
    id: 'by-species',
    topResults: [{ speciesId: 'a', score: 1 }, CEP]
  });
  await insertSession(database, {
    id: 'by-note',
    topResults: [
      { speciesId: 'a', score: 1 },
      { ...CEP, score: 0.5 }
    ]
  });
  await insertSession(database, { id: 'by-point', topResults: [], poiId: 'poi' });
  await insertNote(database, { text: 'Sous les mélèzes', sessionId: 'by-note' });

  const sessions = await database.read((orm) => searchSessions(orm, NAME_CATALOG, searchText, 0));

  expect(getIds(sessions)).toEqual([expectedId]);
});

describe('a deleted session', () => {
  async function deleteSessionWithNote() {
    const database = createTestDatabase();
    await insertSession(database, { id: 'session' });
    await insertNote(database, { sessionId: 'session' });
    const deletedSession = await database.write((orm) => deleteSession(orm, 'session'));
    const readNotes = () => database.read((orm) => orm.select().from(schema.notes));
    return { database, deletedSession, readNotes };
  }

  test('leaves its notes, unlinked', async () => {
    const { readNotes } = await deleteSessionWithNote();

    expect(await readNotes()).toMatchObject([{ sessionId: null }]);
  });

  test('is linked to its notes again by undo', async () => {
    const { database, deletedSession, readNotes } = await deleteSessionWithNote();

    await database.write((orm) => restoreSession(orm, deletedSession!));

    expect(await readNotes()).toMatchObject([{ sessionId: 'session' }]);
  });
});

test('the cover of a session is the first photo added to it', async () => {
  const database = createTestDatabase();
  await insertSession(database, { id: 'session' });
  const photos = ['first', 'second'].map((id) => ({
    id,
    fileUri: `${id}.jpg`,
    sessionId: 'session',
    takenAt: 1,
    updatedAt: 1
  }));
  await database.write((orm) => orm.insert(schema.userPhotos).values(photos));

  const sessions = await database.read((orm) => searchSessions(orm, NAME_CATALOG, '', 0));

  expect(sessions).toMatchObject([{ coverFileUri: 'first.jpg' }]);
});
