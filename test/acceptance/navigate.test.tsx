import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { listPois } from '@/entities/poi/model';
import { getUserDatabase } from '@/shared/database';
import { getDistanceMeters } from '@/shared/geo';

import { FOREST_POSITION } from '../../dev/fakes/fake-location-provider';
import {
  createServicesWithAccess,
  expectText,
  openNavigate,
  savePoiForm,
  startTrack,
  storeSettings,
  walkNorthTo
} from '../support/navigate-actions';
import { enterText, pressByTestId, pressByText } from '../support/render-app';

const readPois = (services) => getUserDatabase(services).read(listPois);

test('spec check 8: 50 m from a marked point, the distance reads 50 m and the arrow points back', async () => {
  const { services } = await openNavigate();
  await pressByTestId('mark-here');
  await savePoiForm();

  await walkNorthTo(services, 50);

  await expectText('guidance-distance', '50 m');
  await expectText('guidance-bearing', '180° S');
  expect(screen.getByLabelText('Behind you')).toBeOnTheScreen();
});

test('spec check 9: a denied permission shows an explanation and a link to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openNavigate(createServicesWithAccess('denied'));

  await pressByText('Open phone settings');

  expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
});

test('an approximate permission is explained, and nothing can be marked by GPS', async () => {
  await openNavigate(createServicesWithAccess('approximate'));

  expect(await screen.findByText('Your location is only approximate')).toBeOnTheScreen();
  expect(screen.queryByTestId('mark-here')).toBeNull();
});

test('with location off, a point is added by coordinates and no location call is made', async () => {
  const services = createServicesWithAccess();
  await storeSettings(services, { locationEnabled: false });
  await openNavigate(services);

  await pressByTestId('enter-coordinates');
  await enterText('poi-coordinates', '49,3701 2,9052');
  await savePoiForm();
  await pressByTestId('open-lost');

  expect(await readPois(services)).toMatchObject([{ lat: 49.3701, lon: 2.9052, accuracyM: null }]);
  expect(screen.queryByTestId('segment-map', { includeHiddenElements: true })).toBeNull();
  expect(services.locationProvider.callCount).toBe(0);
});

test('a latitude out of range is named in the error', async () => {
  await openNavigate(createServicesWithAccess('denied'));
  await pressByTestId('enter-coordinates');
  await enterText('poi-coordinates', '95, 2');

  await pressByTestId('save-poi');

  expect(screen.getByText('The latitude must be between −90 and 90, not 95.')).toBeOnTheScreen();
});

test('with location off, a track in progress makes no location call after a restart', async () => {
  const { services, restartApp } = await openNavigate();
  await startTrack(services);
  await storeSettings(services, { locationEnabled: false });
  services.locationProvider.isBackgroundRunning = false;

  await restartApp();
  services.locationProvider.callCount = 0;
  await pressByTestId('tab-Navigate');

  await expectText('recording-status', /Paused/);
  expect(services.locationProvider).toMatchObject({ callCount: 0, isBackgroundRunning: false });
});

test('two points marked 300 m apart are stored 300 m apart', async () => {
  const { services } = await openNavigate();
  await pressByTestId('mark-here');
  await savePoiForm();

  await walkNorthTo(services, 300);
  await pressByTestId('mark-here');
  await savePoiForm();

  const [secondPoi, firstPoi] = await readPois(services);
  expect(getDistanceMeters(firstPoi, secondPoi)).toBeCloseTo(300);
});

test('a name typed while Save waits for the fix is stored', async () => {
  const { services } = await openNavigate();
  services.locationProvider.position = null;
  await pressByTestId('mark-here');
  await act(async () => void fireEvent.press(screen.getByTestId('save-poi')));

  await enterText('poi-name', 'Old oak');
  await act(() => services.locationProvider.emitFix(FOREST_POSITION));

  await waitFor(async () => expect(await readPois(services)).toMatchObject([{ name: 'Old oak' }]));
});

test('"I’m lost" keeps the nearest junction after the signal is lost', async () => {
  const { services } = await openNavigate();
  await screen.findByTestId('mark-here');
  services.locationProvider.position = null;
  services.clock.advanceTime(60_000);

  await pressByTestId('open-lost');

  expect(await screen.findByText('From your last known position')).toBeOnTheScreen();
  expect(screen.getByTestId('nearest-junction')).toBeOnTheScreen();
});

test('"I’m lost" offers the start of a track that began over 24 hours ago', async () => {
  const { services } = await openNavigate();
  await startTrack(services);
  await walkNorthTo(services, 500, 25 * 3600);

  await pressByTestId('open-lost');

  await expectText('return-to-start', /500\sm/);
});

test('a recording resumes after a restart, and "Back to start" survives stopping it', async () => {
  const { services, restartApp } = await openNavigate();
  await startTrack(services);
  await walkNorthTo(services, 60);
  services.locationProvider.isBackgroundRunning = false;

  await restartApp();
  await waitFor(() => expect(services.locationProvider.isBackgroundRunning).toBe(true));
  await walkNorthTo(services, 120);
  await pressByTestId('tab-Navigate');
  await expectText('recording-status', /120\sm/);
  await pressByTestId('stop-track');
  await pressByTestId('confirm-button');
  await waitFor(() => expect(services.locationProvider.isBackgroundRunning).toBe(false));
  await pressByTestId('back-to-start');

  await expectText('guidance-distance', '120 m');
});

test('where background updates are refused, the track records in the foreground and says so', async () => {
  const services = createServicesWithAccess();
  services.locationProvider.isBackgroundAllowed = false;
  await openNavigate(services);

  await pressByTestId('start-track');
  await screen.findByText(/The screen stays on/);
  await walkNorthTo(services, 60);

  await expectText('recording-status', /60\sm/);
});

test('the battery saver pauses the recording until it is closed', async () => {
  const { services } = await openNavigate();
  await startTrack(services);

  await pressByTestId('open-tools');
  await pressByTestId('tool-battery-saver');
  await waitFor(() => expect(services.locationProvider.isBackgroundRunning).toBe(false));
  await pressByTestId('back-button');

  await waitFor(() => expect(services.locationProvider.isBackgroundRunning).toBe(true));
});

test('without a magnetometer, the compass explains and plots north up', async () => {
  const services = createServicesWithAccess();
  services.orientationSensors.hasMagnetometer = false;
  await openNavigate(services);

  await pressByTestId('segment-compass');

  await expectText('heading-readout', 'North is up');
  expect(screen.getByText('This phone has no compass')).toBeOnTheScreen();
  expect(screen.getByTestId('compass-plot')).toBeOnTheScreen();
});

test('the compass replaces the map outside the tiles', async () => {
  const { services } = await openNavigate();
  await screen.findByTestId('mark-here');

  await walkNorthTo(services, 100_000);

  expect(await screen.findByTestId('compass-view')).toBeOnTheScreen();
});

test('the sensors stop when another tab opens', async () => {
  const { locationProvider, orientationSensors } = (await openNavigate()).services;
  await waitFor(() => expect(locationProvider.watchers.size).toBe(1));

  await pressByTestId('tab-Identify');
  await act(async () => {});

  expect([locationProvider.watchers.size, orientationSensors.watchers.size]).toEqual([0, 0]);
});
