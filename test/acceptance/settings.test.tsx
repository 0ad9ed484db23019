import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressByTestId, renderApp } from '../support/render-app';
import { createSampleStorage, readAllRows, SAMPLE_ROWS } from '../support/user-records';

function queuePickedFile(services, bytes) {
  const path = join(services.directory, 'picked.zip');
  writeFileSync(path, bytes);
  services.documentPicker.queueFile(path);
}

test('export, delete all and import bring back identical records', async () => {
  const storage = await createSampleStorage();
  const { services } = await renderApp({ services: storage.services });
  await pressByTestId('settings-button');

  await pressByTestId('export-backup');
  await waitFor(() => expect(services.fileSharing.sharedFiles).toHaveLength(1));
  await pressByTestId('delete-all');
  await pressByTestId('confirm-button');
  await screen.findByText('All your personal data has been deleted.');
  queuePickedFile(services, services.fileSharing.sharedFiles[0].bytes);
  await pressByTestId('import-backup');

  expect(await screen.findByText('7 records imported')).toBeOnTheScreen();
  expect(await readAllRows(storage)).toEqual(SAMPLE_ROWS);
});

test('a foreign file gets a message that names the cause', async () => {
  const { services } = await renderApp();
  await pressByTestId('settings-button');
  queuePickedFile(services, 'shopping list');

  await pressByTestId('import-backup');

  expect(await screen.findByText('This file is not a Boletarium backup.')).toBeOnTheScreen();
});

test('a changed setting survives a restart', async () => {
  const { restartApp } = await renderApp();
  await pressByTestId('settings-button');
  await act(async () =>
    fireEvent(screen.getByTestId('switch-internetEnabled'), 'valueChange', false)
  );

  await restartApp();
  await pressByTestId('settings-button');

  // The native switch names its state `value` on iOS and `on` on Android.
  const { value, on } = screen.getByTestId('switch-internetEnabled').props;
  expect(value ?? on).toBe(false);
});
