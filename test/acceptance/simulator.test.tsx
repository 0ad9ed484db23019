import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, within } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import { createApp } from '@/app';
import { baseApi } from '@/shared/store';

import { createFakePhotoHost } from '../../dev/fakes/fake-photo-host';
import { withSimulator } from '../../dev/simulator/SimulatorPanel';
import { openSpeciesSheet } from '../support/encyclopedia-actions';
import { pressByTestId } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const startedStores = [];

// RTK Query keeps a 60 s timer per unused cache entry, which would keep the Jest worker alive.
afterEach(() => {
  for (const store of startedStores.splice(0)) store.dispatch(baseApi.util.resetApiState());
});

async function waitUntilStarted() {
  await screen.findByTestId('questions-screen');
  startedStores.push(screen.UNSAFE_getByType(StoreProvider).props.store);
}

/** Presses the simulator's `controlNames` in order, then opens the sheet of the cep. */
async function openCepSheetAfter(...controlNames: string[]) {
  await AsyncStorage.setItem('preferences', JSON.stringify({ hasSeenSafetyNotice: true }));
  const services = createTestServices();
  services.photoHost = createFakePhotoHost(services.photoSource);
  services.photoSource = services.photoHost.photoSource;
  const { content } = require('../../generated/lite');
  const App = withSimulator(createApp(services, content), { services, content });
  render(<App />);
  await waitUntilStarted();
  await pressByTestId('simulator-handle');
  for (const controlName of controlNames) await pressByTestId(`simulator-${controlName}`);
  await pressByTestId('simulator-close');
  await waitUntilStarted();
  await openSpeciesSheet('Boletus edulis');
}

test('the build without a photo host disables the download', async () => {
  await openCepSheetAfter('build-no-photo-host');

  expect(screen.getByTestId('download-species')).toHaveTextContent('No HD in this version');
});

test('the build with a photograph shows it first on the sheet', async () => {
  await openCepSheetAfter('build-photograph');

  expect(screen.getByText('Photograph · 1 of 4')).toBeOnTheScreen();
});

test('Compare shows the same views of a species with a photograph and of one without', async () => {
  await openCepSheetAfter('build-photograph');

  await pressByTestId('compare-look-alike-tylopilus-felleus');

  const pictures = within(screen.getByTestId('compare-screen')).getAllByTestId(/^picture-/);
  expect(pictures.map(({ props }) => props.testID)).toEqual([
    'picture-boletus-edulis-habit',
    'picture-boletus-edulis-section',
    'picture-tylopilus-felleus-habit',
    'picture-tylopilus-felleus-section'
  ]);
});

test.each([
  ['stalled', () => screen.findByLabelText(/^Loading/)],
  ['failing', () => screen.findByTestId('retry-download')],
  ['empty', () => screen.findByText('No HD picture is on offer for this selection yet.')]
])('the download sheet shows the state of a manifest that is %s', async (response, findState) => {
  await openCepSheetAfter(`manifest-${response}`);

  await pressByTestId('download-species');

  expect(await findState()).toBeOnTheScreen();
});
