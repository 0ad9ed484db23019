import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

import { deviceLocationProvider as provider } from './device-location-provider';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn()
}));

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };
const NOTIFICATION = { title: 'Recording', body: 'On this phone' };

const createLocation = (accuracy: number | null) => ({
  coords: { latitude: 49.37, longitude: 2.9, accuracy },
  timestamp: 1000.4
});

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ status: 'undetermined', granted: false }, true, 'undetermined'],
  [DENIED, true, 'denied'],
  [DENIED, false, 'servicesDisabled'],
  [{ ...GRANTED, android: { accuracy: 'coarse' } }, true, 'approximate'],
  [{ ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } }, true, 'approximate'],
  [{ ...GRANTED, android: { accuracy: 'fine' } }, true, 'granted'],
  [{ ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'full' } }, true, 'granted']
])('maps %j with services enabled %s to %s', async (permission, isEnabled, expectedAccess) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

  expect(await provider.getAccess()).toBe(expectedAccess);
});

test.each([
  ['balanced', 3],
  ['high', 4]
] as const)('a %s watch sets distanceInterval and shows no dialog', async (name, accuracy) => {
  await provider.watchPosition(name, jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
    accuracy,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false
  });
});

test('the task passes on the valid fixes only', async () => {
  const handleFixes = jest.fn();
  provider.defineBackgroundTask(handleFixes);

  const locations = [null, -1, 8].map(createLocation);
  await defineTask.mock.lastCall[1]({ data: { locations }, error: null });

  expect(handleFixes).toHaveBeenCalledWith([
    { lat: 49.37, lon: 2.9, accuracyM: 8, timestamp: 1000 }
  ]);
});

test('background updates use high accuracy and a foreground service', async () => {
  expect(await provider.startBackgroundUpdates(NOTIFICATION)).toBe(true);
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    accuracy: 4,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Recording', notificationBody: 'On this phone' }
  });
});

test('reports refused background updates', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('no background mode'));

  expect(await provider.startBackgroundUpdates(NOTIFICATION)).toBe(false);
});

test('makes no location call to stop a task that is not registered', async () => {
  isTaskRegisteredAsync.mockResolvedValue(false);

  await provider.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
