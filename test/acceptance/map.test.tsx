import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { pressByTestId, pressByText, renderApp } from '../support/render-app';
import { writeMbtiles } from '../support/test-tile-databases';

async function layOutMap() {
  const map = await screen.findByTestId('tile-map');
  await act(async () =>
    fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } })
  );
}

async function openTool(testId: string) {
  await pressByTestId('tab-Navigate');
  await pressByTestId('open-tools');
  await pressByTestId(testId);
}

test('opens the bundled tiles only when the map is first shown', async () => {
  const { services } = await renderApp();
  const openAsset = jest.spyOn(services.tileDatabases, 'openAsset');
  await pressByTestId('tab-Navigate');
  expect(openAsset).not.toHaveBeenCalled();

  await layOutMap();

  expect(await screen.findByTestId('tile-12-2080-1399')).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors, IGN')).toBeOnTheScreen();
  expect(openAsset).toHaveBeenCalledTimes(1);
});

test('offers a retry when the tiles cannot be opened', async () => {
  const { services } = await renderApp();
  const openAsset = jest
    .spyOn(services.tileDatabases, 'openAsset')
    .mockRejectedValue(new Error('ENOSPC'));
  await pressByTestId('tab-Navigate');
  await layOutMap();
  await screen.findByTestId('map-retry');
  openAsset.mockRestore();

  await pressByTestId('map-retry');

  expect(await screen.findByTestId('tile-12-2080-1399')).toBeOnTheScreen();
});

test('says that a vector map cannot be shown', async () => {
  const { services } = await renderApp();
  const path = join(services.directory, 'vector.mbtiles');
  services.documentPicker.queueFile(
    writeMbtiles(path, [[0, 0, 0, Buffer.from('tile')]], { format: 'pbf' })
  );
  await openTool('tool-maps');

  await pressByTestId('import-map');

  expect(await screen.findByText('This is a vector map')).toBeOnTheScreen();
});

test('imports a GPX file from My Data and lists its place', async () => {
  const { services } = await renderApp();
  const path = join(services.directory, 'ceps.gpx');
  writeFileSync(path, '<gpx><wpt lat="49.37" lon="2.9"><name>Old oak</name></wpt></gpx>');
  services.documentPicker.queueFile(path);
  await pressByTestId('tab-MyData');
  await pressByTestId('records-places');
  await pressByTestId('open-gpx');

  await pressByText('Import a GPX file');

  expect(await screen.findByText('1 place added.')).toBeOnTheScreen();
  await pressByTestId('close-sheet');
  expect(await screen.findByText('Old oak')).toBeOnTheScreen();
});

test('the forest guide links a stand to a sheet with a forest note', async () => {
  await renderApp();
  await openTool('tool-forest-guide');
  const stand = within(await screen.findByTestId('stand-beech'));
  expect(stand.getByText('6,439 ha · 31.5% of the woodland')).toBeOnTheScreen();

  await act(async () => fireEvent.press(stand.getAllByTestId('stand-species')[0]));

  expect(await screen.findByText(/^Suitable habitat: beech/)).toBeOnTheScreen();
});
