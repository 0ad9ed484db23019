import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { OrientationSample, OrientationSensors } from '../orientation-sensors';

const UPDATE_INTERVAL_MS = 100;

export const deviceOrientationSensors: OrientationSensors = {
  isAvailable: async () =>
    (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync()),
  watchOrientation(onSample) {
    // iOS reports gravity (z = -1 face up); Android reports the reaction to it (z = +1).
    const sign = Platform.OS === 'ios' ? -1 : 1;
    let up: OrientationSample['up'] | undefined;
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener(({ x, y, z }) => {
        up = { x: sign * x, y: sign * y, z: sign * z };
      }),
      Magnetometer.addListener(({ x, y, z }) => {
        if (up) onSample({ field: { x, y, z }, up });
      })
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }
};
