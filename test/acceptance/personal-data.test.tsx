import { cpSync } from 'node:fs';

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { markOrphanedFiles } from '@/entities/user-photo';
import { getUserDatabase, schema, writeStoredValue } from '@/shared/database';

import { openSpeciesSheet } from '../support/encyclopedia-actions';
import { insertNote, insertSession } from '../support/record-factory';
import { enterText, pressByTestId, pressByText, renderApp } from '../support/render-app';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { writePickedImage } from '../support/test-pickers';
import { createTestServices } from '../support/test-services';
import { createSampleStorage } from '../support/user-records';

async function openMyData(tabName: string) {
  await pressByTestId('tab-MyData');
  await pressByTestId(`records-${tabName}`);
}

async function addPhoto(source: 'camera' | 'library') {
  await pressByTestId('add-photo');
  await pressByTestId(`photo-source-${source}`);
}

const readRows = (services, table) =>
  getUserDatabase(services).read((orm) => orm.select().from(table));

async function renderWithSession(fields: object) {
  const services = createTestServices();
  await insertSession(getUserDatabase(services), fields);
  await renderApp({ services });
  await openMyData('sessions');
  await pressByTestId('session-card');
  return within(await screen.findByTestId('saved-identification-screen'));
}

test('spec check 1: on a fresh install every tab of My Data shows its empty state', async () => {
  await renderApp();

  for (const tabName of ['sessions', 'notes', 'photos', 'places', 'favourites']) {
    await openMyData(tabName);
    expect(await screen.findByTestId(`${tabName}-empty`)).toBeOnTheScreen();
  }
});

test('spec check 6: a favourite is listed after a restart', async () => {
  const { restartApp } = await renderApp();
  await openSpeciesSheet('Boletus edulis');
  await pressByTestId('favourite-button');

  await restartApp();
  await openMyData('favourites');

  expect(await screen.findByTestId('favourite-boletus-edulis')).toBeOnTheScreen();
});

describe('notes', () => {
  test('a draft of 5,000 characters survives leaving and a restart, and is stored unchanged', async () => {
    const text = `"l’<b>👨‍👩‍👧🍄'\n`.repeat(500);
    const { services, restartApp } = await renderApp();
    await openMyData('notes');
    await pressByTestId('add-note');
    await enterText('note-input', text);
    await pressByTestId('back-button');

    await restartApp();
    await openMyData('notes');
    await pressByTestId('draft-card');
    expect(screen.getByTestId('note-counter')).toHaveTextContent('5,000 / 5,000');
    await pressByTestId('save-note');

    expect(await screen.findByTestId('note-card')).toBeOnTheScreen();
    expect(screen.queryByTestId('draft-card')).toBeNull();
    expect(await readRows(services, schema.notes)).toMatchObject([{ text }]);
  });

  test('a text over the limit is refused and not truncated', async () => {
    const { services } = await renderApp();
    await openMyData('notes');
    await pressByTestId('add-note');

    await enterText('note-input', 'a'.repeat(5002));
    await pressByTestId('save-note');

    expect(screen.getByText(/^2 characters too many/)).toBeOnTheScreen();
    expect(screen.getByTestId('note-input')).toHaveDisplayValue('a'.repeat(5002));
    expect(await readRows(services, schema.notes)).toEqual([]);
  });

  test('a full disk shows an error and keeps the text, which a retry saves', async () => {
    const { services } = await renderApp();
    const setPageLimit = (pageCount: number) =>
      getUserDatabase(services).read((orm) => orm.run(`PRAGMA max_page_count = ${pageCount}`));
    const text = '🍄'.repeat(4000);
    await openMyData('notes');
    await pressByTestId('add-note');
    await enterText('note-input', text);
    await setPageLimit(1);

    await pressByTestId('save-note');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByTestId('note-input')).toHaveDisplayValue(text);

    await setPageLimit(10_000);
    await pressByTestId('save-note');
    await screen.findByText('Note saved');
    expect(await readRows(services, schema.notes)).toMatchObject([{ text }]);
  });

  test('a double tap deletes one note, which undo brings back', async () => {
    const services = { ...createTestServices(), clock: { getTime: () => 5000 } };
    await insertNote(getUserDatabase(services), { text: 'Under beech', createdAt: 1 });
    await insertNote(getUserDatabase(services), { text: 'Under oak', createdAt: 2 });
    await renderApp({ services });
    await openMyData('notes');

    fireEvent.press((await screen.findAllByTestId('delete-note-card'))[0]);
    await waitFor(() => expect(screen.queryByText('Under oak')).toBeNull());
    await pressByTestId('delete-note-card');
    await pressByText('Undo');

    expect(await screen.findByText('Under oak')).toBeOnTheScreen();
    expect(screen.getByText('Under beech')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('a denial shows a message and does nothing else', async () => {
    const { services } = await renderApp();
    services.imagePicker.deniedSources.add('camera');
    await openMyData('photos');

    await addPhoto('camera');

    expect(await screen.findByText(/not allowed to use the camera/)).toBeOnTheScreen();
    expect(await readRows(services, schema.userPhotos)).toEqual([]);
    expect(await readRows(services, schema.storedValues)).toEqual([]);
  });

  test('a full disk shows an error and leaves no file', async () => {
    const { services } = await renderApp();
    services.fileStore.setFreeByteCount(5);
    await openMyData('photos');

    await addPhoto('library');

    expect(await screen.findByText(/could not be added/)).toBeOnTheScreen();
    expect(await services.fileStore.listFiles('document/photos')).toEqual([]);
  });

  test('a photo loads after the document directory has moved', async () => {
    const { services } = await renderApp();
    await openMyData('photos');
    await addPhoto('library');
    await screen.findByText('Photo added');
    screen.unmount();
    const newDirectory = createTemporaryDirectory();
    cpSync(services.directory, newDirectory, { recursive: true });

    await renderApp({ services: createTestServices(newDirectory) });
    await openMyData('photos');

    const [{ name }] = await services.fileStore.listFiles('document/photos');
    expect(await screen.findByTestId('user-photo-image')).toHaveProp('source', [
      { uri: `file://${newDirectory}/document/photos/${name}` }
    ]);
  });

  test('a photo taken while Android destroys the activity is attached at the next start', async () => {
    const { services, restartApp } = await renderApp();
    services.imagePicker.selectImages = jest.fn(() => new Promise(() => {}));
    await openSpeciesSheet('Boletus edulis');
    await pressByTestId('add-photo');
    // `pressByTestId` would await the handler, which never settles here.
    fireEvent.press(await screen.findByTestId('photo-source-camera'));
    await waitFor(() => expect(services.imagePicker.selectImages).toHaveBeenCalled());
    services.imagePicker.pendingUris.push(writePickedImage(services.directory, 'pending'));

    await restartApp();

    expect(await screen.findByText('Photo added')).toBeOnTheScreen();
    expect(await readRows(services, schema.userPhotos)).toMatchObject([
      { speciesId: 'boletus-edulis' }
    ]);
  });

  test('a file that cannot be cleaned up at the start does not lose a pending photo', async () => {
    const services = createTestServices();
    await getUserDatabase(services).write(async (orm) => {
      await markOrphanedFiles(orm, ['orphaned.jpg']);
      await writeStoredValue(orm, 'pendingPhotoOwner', {});
    });
    services.imagePicker.pendingUris.push(writePickedImage(services.directory, 'pending'));
    services.fileStore.deleteFile = () => Promise.reject(new Error('EBUSY'));

    await renderApp({ services });

    expect(await screen.findByText('Photo added')).toBeOnTheScreen();
  });
});

describe('a saved identification', () => {
  test('takes the species that the user settled on', async () => {
    const savedScreen = await renderWithSession({});

    await pressByTestId('choose-species');
    await enterText('species-picker-search', 'Tylopilus felleus');
    await pressByTestId('pick-tylopilus-felleus');

    expect(await savedScreen.findByTestId('linked-species')).toHaveTextContent(/Tylopilus felleus/);
  });

  test('shows the warning and no edible badge when the underside was not examined', async () => {
    const savedScreen = await renderWithSession({
      answers: { 'stipe-ornament': 'reticulum' },
      chosenSpeciesId: 'boletus-edulis'
    });

    expect(savedScreen.getByTestId('safety-warning')).toBeOnTheScreen();
    expect(savedScreen.getByTestId('saved-result-boletus-edulis')).toBeOnTheScreen();
    expect(savedScreen.queryAllByTestId('edibility-badge-edible')).toEqual([]);
  });

  test('opens with a species and an answer that this edition lacks', async () => {
    const savedScreen = await renderWithSession({
      answers: { hymenophore: 'pores', 'future-criterion': 'present' },
      topResults: [{ speciesId: 'boletus-futurus', score: 1 }]
    });

    expect(savedScreen.getByText('Boletus futurus')).toBeOnTheScreen();
    expect(savedScreen.getByText('1 more answer is not in this edition.')).toBeOnTheScreen();
  });

  test('loads its answers into Identify', async () => {
    const services = createTestServices();
    const database = getUserDatabase(services);
    await insertSession(database, { id: 'session', answers: { 'pore-color': 'red' } });
    await database.write((orm) =>
      writeStoredValue(orm, 'identification', { answers: { 'pore-color': 'white' } })
    );
    await renderApp({ services });
    await openMyData('sessions');
    await pressByTestId('session-card');

    await pressByTestId('load-session');

    expect(await screen.findByText(/replaced the identification in progress/)).toBeOnTheScreen();
    expect(await readRows(services, schema.storedValues)).toMatchObject([
      { value: { answers: { 'pore-color': 'red' }, savedSessionId: 'session' } }
    ]);
  });
});

test('spec check 12: "Delete all personal data" empties every list and keeps the content', async () => {
  await renderApp({ services: (await createSampleStorage()).services });
  await pressByTestId('settings-button');

  await pressByTestId('delete-all');
  await pressByTestId('confirm-button');

  await screen.findByText('All your personal data has been deleted.');
  await pressByTestId('back-button');
  for (const tabName of ['sessions', 'notes', 'photos', 'places', 'walks', 'favourites']) {
    await openMyData(tabName);
    expect(await screen.findByTestId(`${tabName}-empty`)).toBeOnTheScreen();
  }
  await openSpeciesSheet('Boletus edulis');
  expect(await screen.findByTestId('species-sheet-screen')).toBeOnTheScreen();
});
