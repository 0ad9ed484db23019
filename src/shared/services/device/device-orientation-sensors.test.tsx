import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { computeMagneticHeading } from '@/features/compass/model';

import { deviceOrientationSensors } from './device-orientation-sensors';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() }))
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const TILTED_FIELD = { x: -21, y: -21.5, z: -37.2 };

function emitSample(sensor, sample) {
  sensor.addListener.mock.lastCall[0]({ ...sample, timestamp: 0 });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { x: 0, y: -0.5, z: -0.866 }],
  ['android', { x: 0, y: 0.5, z: 0.866 }]
])('a phone tilted by 30° and facing east reads 90° on %s', (platform, acceleration) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onSample = jest.fn();
  deviceOrientationSensors.watchOrientation(onSample);

  emitSample(Accelerometer, acceleration);
  emitSample(Magnetometer, TILTED_FIELD);

  const { field, up } = onSample.mock.lastCall[0];
  expect(Math.abs(computeMagneticHeading(field, up) - 90)).toBeLessThan(1);
});

test('delivers no sample before the vertical is known', () => {
  const onSample = jest.fn();
  deviceOrientationSensors.watchOrientation(onSample);

  emitSample(Magnetometer, TILTED_FIELD);

  expect(onSample).not.toHaveBeenCalled();
});

test('unsubscribes from both sensors', () => {
  deviceOrientationSensors.watchOrientation(jest.fn())();

  for (const sensor of [Accelerometer, Magnetometer]) {
    expect(sensor.addListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
  }
});

test('is unavailable without a magnetometer', async () => {
  Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);

  expect(await deviceOrientationSensors.isAvailable()).toBe(false);
});
