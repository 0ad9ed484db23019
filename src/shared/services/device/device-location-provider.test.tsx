import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createDeviceLocationProvider } from './device-location-provider';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn()
}));

const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const REVOKED = { ...DENIED, canAskAgain: true };
const NOTIFICATION = { title: 'Recording', body: 'On this phone' };

const createLocation = (accuracy: number | null) => ({
  coords: { latitude: 49.37, longitude: 2.9, accuracy },
  timestamp: 1000.4
});

let provider: ReturnType<typeof createDeviceLocationProvider>;

beforeEach(() => {
  jest.clearAllMocks();
  provider = createDeviceLocationProvider();
});

test.each([
  [{ status: 'undetermined', granted: false }, true, 'undetermined'],
  [DENIED, true, 'denied'],
  [REVOKED, true, 'undetermined'],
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

test('a declined prompt counts as denied although Android would prompt again', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(REVOKED);
  Location.getForegroundPermissionsAsync.mockResolvedValue(REVOKED);

  await provider.requestAccess();

  expect(await provider.getAccess()).toBe('denied');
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

describe('on Android, at a device time of 600 s', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.useFakeTimers({ now: 600_000 });
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  async function watchTimestamps(timestamps: number[]) {
    const onFix = jest.fn();
    await provider.watchPosition('high', onFix);
    const [, emitLocation] = Location.watchPositionAsync.mock.lastCall;
    for (const timestamp of timestamps) emitLocation({ ...createLocation(8), timestamp });
    return onFix.mock.calls.map(([fix]) => fix.timestamp);
  }

  test.each([
    ['a new fix 5 minutes behind takes the device time', [299_000, 300_000], [299_000, 600_000]],
    ['a new fix 5 minutes ahead takes the device time', [899_000, 900_000], [899_000, 600_000]],
    ['a repeated cached fix keeps its age', [300_000, 300_000], [300_000, 300_000]],
    ['a fix 1 s old keeps its time', [300_000, 599_000], [300_000, 599_000]]
  ])('%s', async (_, timestamps, expectedTimestamps) => {
    expect(await watchTimestamps(timestamps)).toEqual(expectedTimestamps);
  });

  test('the task applies the clock offset that a watch measured', async () => {
    const handleFixes = jest.fn();
    provider.defineBackgroundTask(handleFixes);
    await watchTimestamps([299_000, 300_000]);

    const locations = [{ ...createLocation(8), timestamp: 304_000 }];
    await defineTask.mock.lastCall[1]({ data: { locations }, error: null });

    expect(handleFixes.mock.lastCall[0]).toMatchObject([{ timestamp: 604_000 }]);
  });
});
