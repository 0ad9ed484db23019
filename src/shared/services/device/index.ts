import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { createHttpPhotoSource } from '../http-photo-source';
import type { Services } from '../types';
import { deviceDocumentPicker, deviceFileSharing } from './device-file-exchange';
import { deviceFileStore } from './device-file-store';
import { deviceImagePicker } from './device-image-picker';
import { createDeviceLocationProvider } from './device-location-provider';
import { createDeviceNetworkMonitor } from './device-network-monitor';
import { deviceOrientationSensors } from './device-orientation-sensors';
import { deviceTileDatabases } from './device-tile-databases';
import { openDeviceDatabase } from './open-device-database';

export function createDeviceServices(): Services {
  const photoBaseUrl = process.env.EXPO_PUBLIC_PHOTO_BASE_URL;
  return {
    openDatabase: openDeviceDatabase,
    tileDatabases: deviceTileDatabases,
    fileStore: deviceFileStore,
    imagePicker: deviceImagePicker,
    documentPicker: deviceDocumentPicker,
    fileSharing: deviceFileSharing,
    locationProvider: createDeviceLocationProvider(),
    orientationSensors: deviceOrientationSensors,
    networkMonitor: createDeviceNetworkMonitor(),
    photoSource: photoBaseUrl ? createHttpPhotoSource(photoBaseUrl, deviceFileStore) : undefined,
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    clock: { getTime: Date.now },
    createId: randomUUID
  };
}
