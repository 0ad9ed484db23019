import fc from 'fast-check';

import {
  insertNote,
  insertPoi,
  insertSession,
  NAME_CATALOG
} from '../../../../test/support/record-factory';
import { createTestDatabase } from '../../../../test/support/test-database';
import {
  deleteNote,
  findNote,
  listOwnerNotes,
  restoreNote,
  saveNote,
  searchNotes
} from './note-repository';

let database: ReturnType<typeof createTestDatabase>;
beforeEach(() => {
  database = createTestDatabase();
});

async function searchTexts(searchText: string, offset = 0) {
  const notes = await database.read((orm) => searchNotes(orm, NAME_CATALOG, searchText, offset));
  return notes.map(({ text }) => text);
}

const writeNote = (text: string, time = 1000, owner = {}) =>
  database.write((orm) => saveNote(orm, { id: 'note', owner, text }, time));
const readNote = () => database.read((orm) => findNote(orm, 'note'));

test.each([
  ['etang', 'Près de l’ÉTANG'],
  ["L'ÉTANG près", 'Près de l’etang'],
  ['boeuf', 'Langue de BŒUF'],
  ['cepe', 'ce\u0300pe'],
  ['гриб', 'Белый ГРИБ'],
  ['0%', '100% sure'],
  ['a_', 'a_b'],
  ['.*', 'x.*y'],
  ['[a]', 'see [a]'],
  ['b?', 'cab?']
])('the search "%s" finds only "%s"', async (searchText, text) => {
  await insertNote(database, { text });
  await insertNote(database, { text: 'abc. 100 sure' });

  expect(await searchTexts(searchText)).toEqual([text]);
});

test('any text is found by itself', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'aZéÇœßŁİ%_*?[]^-’\\ 🍄'), minLength: 1 });
  await fc.assert(
    fc.asyncProperty(text, async (suffix) => {
      await writeNote(`x${suffix}`);
      expect(await searchTexts(`x${suffix}`)).toEqual([`x${suffix}`]);
    })
  );
});

test('one character does not filter', async () => {
  await insertNote(database, { text: 'Under beech' });

  expect(await searchTexts('z')).toEqual(['Under beech']);
});

test.each([
  ['cepe bord', 'species'],
  ['allee', 'point'],
  ['Amanita', 'other edition']
])('the owner name "%s" finds the note "%s"', async (searchText, expectedText) => {
  await insertPoi(database, { id: 'poi', name: 'Allée des Bœufs' });
  await insertNote(database, { text: 'species', speciesId: 'boletus-edulis' });
  await insertNote(database, { text: 'point', poiId: 'poi' });
  await insertNote(database, { text: 'other edition', speciesId: 'amanita-muscaria' });

  expect(await searchTexts(searchText)).toEqual([expectedText]);
});

test('pages hold every note once, newest first, also with equal times', async () => {
  for (let index = 0; index < 50; index++) {
    await insertNote(database, { text: `${index}`, createdAt: Math.floor(index / 10) });
  }

  const firstPage = await searchTexts('');

  expect([firstPage.length, firstPage[0], firstPage[47]]).toEqual([48, '49', '2']);
  expect(await searchTexts('', 48)).toEqual(['1', '0']);
});

test('a species lists the notes of the identifications in which it was chosen', async () => {
  await insertSession(database, { id: 'chosen', chosenSpeciesId: 'boletus-edulis' });
  await insertSession(database, { id: 'undecided' });
  await insertNote(database, { id: 'listed', sessionId: 'chosen' });
  await insertNote(database, { sessionId: 'undecided' });

  const notes = await database.read((orm) => listOwnerNotes(orm, { speciesId: 'boletus-edulis' }));

  expect(notes.map(({ id }) => id)).toEqual(['listed']);
});

test('an edit keeps the creation time and the owner', async () => {
  await writeNote('first', 1000, { speciesId: 'boletus-edulis' });

  await writeNote('second', 2000);

  expect(await readNote()).toMatchObject({
    text: 'second',
    speciesId: 'boletus-edulis',
    createdAt: 1000,
    updatedAt: 2000
  });
});

test('stores 5,000 family emoji', async () => {
  await writeNote('👨‍👩‍👧'.repeat(5000));

  expect((await readNote())?.text).toBe('👨‍👩‍👧'.repeat(5000));
});

test('refuses 5,001 characters', async () => {
  await expect(writeNote('a'.repeat(5001))).rejects.toThrow('received 5001');
});

test('saves a note whose point was deleted while it was written', async () => {
  await writeNote('text', 1000, { poiId: 'deleted' });

  expect(await readNote()).toMatchObject({ text: 'text', poiId: null });
});

test('restores a deleted note unchanged', async () => {
  await insertPoi(database, { id: 'poi', name: 'Oak' });
  await writeNote('text', 1000, { poiId: 'poi' });
  const deletedNote = await database.write((orm) => deleteNote(orm, 'note'));

  await database.write((orm) => restoreNote(orm, deletedNote!));

  expect(await readNote()).toMatchObject({ text: 'text', poiName: 'Oak', createdAt: 1000 });
});
