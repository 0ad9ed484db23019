import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writeStoredValue } from '@/shared/database';

import { showResultsFor } from '../support/identify-actions';
import { pressByTestId, pressByText, renderApp } from '../support/render-app';
import { writePickedImage } from '../support/test-pickers';
import { createTestServices } from '../support/test-services';
import { createTestStorage, listPhotoFiles, readAllRows } from '../support/user-records';

async function openResults() {
  const { services } = await renderApp();
  await showResultsFor({ hymenophore: 'pores' });
  return createTestStorage(services);
}

async function openSavedIdentification() {
  await openResults();
  await pressByTestId('save-identification');
  await pressByTestId('open-saved-identification');
}

describe('Results', () => {
  test('saves one identification on a double tap', async () => {
    const storage = await openResults();
    const button = screen.getByTestId('save-identification');

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByTestId('next-mushroom');
    expect((await act(() => readAllRows(storage))).identificationSessions).toHaveLength(1);
  });

  test('offers to save a deleted identification until the deletion is undone', async () => {
    await openSavedIdentification();

    await pressByTestId('delete-session');
    await screen.findByTestId('save-identification');
    await pressByText('Undo');

    expect(await screen.findByTestId('open-saved-identification')).toBeOnTheScreen();
  });

  test('stays open when Back is pressed during the deletion of an identification', async () => {
    await openSavedIdentification();

    fireEvent.press(await screen.findByTestId('delete-session'));
    fireEvent.press(screen.getByTestId('back-button'));

    await screen.findByText('Undo');
    expect(await screen.findByTestId('save-identification')).toBeOnTheScreen();
  });

  test('hides edible badges on the sheet of a species not ruled out while the first question is skipped', async () => {
    await renderApp();
    await showResultsFor({ 'stipe-ornament': 'reticulum', 'pore-color': 'red' });

    await act(async () => fireEvent.press(screen.getAllByTestId(/^not-ruled-out-/)[0]));

    await screen.findByTestId('species-sheet-screen');
    await screen.findAllByTestId(/^look-alike-/);
    expect(screen.queryAllByTestId(/^edibility-badge-edible/)).toHaveLength(0);
  });
});

describe('start-up', () => {
  test('keeps a recovered photo while it completes a pending deletion', async () => {
    const storage = createTestStorage();
    const { services } = storage;
    await storage.database.write(async (orm) => {
      await writeStoredValue(orm, 'pendingDeletion', true);
      await writeStoredValue(orm, 'pendingPhotoOwner', {});
    });
    services.imagePicker.pendingUris.push(writePickedImage(services.directory, 'pending'));
    const { deleteDirectory } = services.fileStore;
    services.fileStore.deleteDirectory = async (path) => {
      if (path === 'document/photos') await new Promise((resolve) => setTimeout(resolve));
      await deleteDirectory(path);
    };

    await renderApp({ services });

    await screen.findByText('Photo added');
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    expect(await listPhotoFiles(storage)).toHaveLength(1);
  });

  test('reports a database failure in the stored language, and a retry recovers', async () => {
    const services = createTestServices();
    jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await renderApp({ services, preferences: { language: 'fr' } });

    await pressByText('Réessayer');

    await waitFor(() => expect(screen.getByTestId('questions-screen')).toBeOnTheScreen());
  });

  test('continues with the default preferences when the stored ones are damaged', async () => {
    const { restartApp } = await renderApp();
    await AsyncStorage.setItem('preferences', '{"language":');

    await restartApp();

    expect(screen.getByTestId('welcome-screen')).toBeOnTheScreen();
  });
});
