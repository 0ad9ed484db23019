import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openSpeciesSheet } from '../support/encyclopedia-actions';
import { pressByTestId, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const HD_DIRECTORY = 'document/hd-photos';
const PARTIAL_DIRECTORY = 'cache/partial-downloads';

async function openCepSheet() {
  await openSpeciesSheet('Boletus edulis');
  await screen.findByTestId('download-species');
}

async function startCepDownload(services = createTestServices()) {
  const app = await renderApp({ services });
  await openCepSheet();
  await pressByTestId('download-species');
  await pressByTestId('start-download');
  return app;
}

async function startStalledDownload() {
  const services = createTestServices();
  services.photoSource.stalledKey = 'boletus-edulis-habit';
  await startCepDownload(services);
  await screen.findByTestId('download-progress');
  return services;
}

async function disableSetting(name: string) {
  await pressByTestId('settings-button');
  await act(async () => fireEvent(screen.getByTestId(`switch-${name}`), 'valueChange', false));
}

/** Maps the id of each illustration of the Cep to whether it shows a downloaded file. */
function getDownloadStates() {
  const pictures = screen.getByTestId('picture-carousel').props.data;
  return pictures
    .filter(({ kind }) => kind === 'illustration')
    .map(({ id, source }) => [id.replace('boletus-edulis-', ''), /^file:/.test(String(source))]);
}

const BUNDLED_STATES = [
  ['habit', false],
  ['section', false],
  ['pores', false]
];

test('spec check 7: in airplane mode the download is disabled and bundled pictures open', async () => {
  const services = createTestServices();
  services.networkMonitor.connectionType.setValue('offline');
  await renderApp({ services });
  await openCepSheet();

  expect(screen.getByTestId('download-species')).toBeDisabled();
  expect(screen.getByTestId('download-species')).toHaveTextContent('Offline');
  await pressByTestId('picture-boletus-edulis-habit');
  expect(await screen.findByTestId('viewer-image-boletus-edulis-habit')).toBeOnTheScreen();
  expect(services.photoSource.calls).toEqual([]);
});

test('with internet off, PhotoSource is never called', async () => {
  const { services } = await renderApp();
  await disableSetting('internetEnabled');

  await pressByTestId('download-everything');
  await pressByTestId('back-button');
  await openCepSheet();
  await pressByTestId('download-species');

  expect(screen.getByTestId('download-species')).toHaveTextContent('Offline');
  expect(services.photoSource.calls).toEqual([]);
});

test('a build without a photo host disables the download and gives the reason', async () => {
  await renderApp({ services: { ...createTestServices(), photoSource: undefined } });
  await pressByTestId('settings-button');

  expect(screen.getByTestId('download-everything')).toBeDisabled();
  expect(screen.getByTestId('download-blocker')).toHaveTextContent(/no address to download/);
});

test('HD pictures replace bundled ones and extras follow, until they are removed', async () => {
  const { restartApp } = await startCepDownload();
  await screen.findByText('HD photos downloaded.');
  await restartApp();
  await openCepSheet();

  await waitFor(() =>
    expect(getDownloadStates()).toEqual([
      ['habit', true],
      ['section', false],
      ['pores', false],
      ['cap-surface', true]
    ])
  );
  await pressByTestId('download-species');
  await pressByTestId('remove-species-downloads');
  await waitFor(() => expect(getDownloadStates()).toEqual(BUNDLED_STATES));
});

test('a failed download shows a message and keeps the bundled pictures', async () => {
  const services = createTestServices();
  services.photoSource.download = () => Promise.reject(new Error('status 500'));

  await startCepDownload(services);

  expect(await screen.findByText('The download failed. Try again later.')).toBeOnTheScreen();
  expect(getDownloadStates()).toEqual(BUNDLED_STATES);
});

test('Cancel discards the partial file', async () => {
  const { fileStore } = await startStalledDownload();

  await pressByTestId('cancel-download');

  await waitFor(async () => expect(await fileStore.listFiles(PARTIAL_DIRECTORY)).toEqual([]));
  expect(await fileStore.listFiles(HD_DIRECTORY)).toEqual([]);
  expect(screen.getByTestId('download-species')).toBeEnabled();
});

test('a change from Wi-Fi to cellular stops the download', async () => {
  const { networkMonitor, photoSource, fileStore } = await startStalledDownload();

  await act(async () => networkMonitor.connectionType.setValue('cellular'));

  expect(await screen.findByText(/because the connection changed/)).toBeOnTheScreen();
  expect(screen.getByTestId('download-species')).toHaveTextContent('Wi-Fi only');
  expect(photoSource.calls).toEqual(['manifest', 'boletus-edulis-habit']);
  expect(await fileStore.listFiles(PARTIAL_DIRECTORY)).toEqual([]);
});

test('with Wi-Fi only off, everything downloads on cellular after its size is shown', async () => {
  const { services } = await renderApp();
  await act(async () => services.networkMonitor.connectionType.setValue('cellular'));
  await disableSetting('hdWifiOnly');

  await pressByTestId('download-everything');
  expect(await screen.findByText(/^3 pictures · 300\skB$/)).toBeOnTheScreen();
  expect(services.photoSource.calls).toEqual(['manifest']);
  await pressByTestId('start-download');

  expect(await screen.findByTestId('remove-downloads')).toHaveTextContent(/3 pictures/);
});

test('the favourites download covers only the favourites', async () => {
  const { services } = await renderApp();
  await openCepSheet();
  await pressByTestId('favourite-button');
  await pressByTestId('back-button');
  await pressByTestId('settings-button');
  await screen.findByText('1 species');

  await pressByTestId('download-favourites');
  await pressByTestId('start-download');

  await screen.findByText('HD photos downloaded.');
  expect(services.photoSource.calls).not.toContain('imleria-badia-habit');
  expect(await services.fileStore.listFiles(HD_DIRECTORY)).toHaveLength(2);
});

test('a start removes the partial file of an earlier run', async () => {
  const services = createTestServices();
  await services.fileStore.writeText(`${PARTIAL_DIRECTORY}/1.part`, 'partial');

  await renderApp({ services });

  expect(await services.fileStore.listFiles(PARTIAL_DIRECTORY)).toEqual([]);
});

test('an imported photograph shows its credit and who identified it', async () => {
  const { content, restartApp } = await renderApp();
  const illustration = content.photos.find(({ id }) => id === 'boletus-edulis-habit');
  const photograph = {
    id: 'boletus-edulis-photo-1',
    remoteKey: 'boletus-edulis-photo-1',
    speciesId: 'boletus-edulis',
    kind: 'photograph',
    localAsset: illustration.localAsset,
    credit: 'Ana Roy, CC BY 4.0',
    identifiedBy: 'Léa Martin'
  };
  const replacement = jest.replaceProperty(content, 'photos', [photograph, illustration]);
  await restartApp();
  replacement.restore();

  await openCepSheet();

  expect(screen.getByText('Photograph · 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Ana Roy, CC BY 4.0 · identified by Léa Martin')).toBeOnTheScreen();
});
