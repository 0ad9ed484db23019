import { randomUUID } from 'expo-crypto';

import type { Services } from '../types';
import { deviceDocumentPicker, deviceFileSharing } from './device-file-exchange';
import { deviceFileStore } from './device-file-store';
import { deviceImagePicker } from './device-image-picker';
import { deviceLocationProvider } from './device-location-provider';
import { deviceOrientationSensors } from './device-orientation-sensors';
import { openDeviceDatabase } from './open-device-database';

export function createDeviceServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    fileStore: deviceFileStore,
    imagePicker: deviceImagePicker,
    documentPicker: deviceDocumentPicker,
    fileSharing: deviceFileSharing,
    locationProvider: deviceLocationProvider,
    orientationSensors: deviceOrientationSensors,
    clock: { getTime: Date.now },
    createId: randomUUID
  };
}
