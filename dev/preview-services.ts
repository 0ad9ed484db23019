import { randomUUID } from 'expo-crypto';

import type { Services } from '@/shared/services';
import { openDeviceDatabase } from '@/shared/services/device/open-device-database';
import { createBrowserFileStore } from './fakes/browser-file-store';
import {
  browserDocumentPicker,
  createBrowserFileSharing,
  selectBrowserImages
} from './fakes/browser-pickers';
import { createBrowserTileDatabases } from './fakes/browser-tile-databases';
import { createFakeImagePicker } from './fakes/fake-image-picker';
import { createFakeClock } from './fakes/fake-clock';
import { FakeLocationProvider } from './fakes/fake-location-provider';
import { createFakeNetworkMonitor } from './fakes/fake-network-monitor';
import { FakeOrientationSensors } from './fakes/fake-orientation-sensors';
import { createFakePhotoHost } from './fakes/fake-photo-host';
import { createSamplePhotoSource } from './fakes/sample-photo-source';

/** The browser preview keeps real expo-sqlite and fakes what a browser lacks. */
export function createPreviewServices() {
  const fileStore = createBrowserFileStore();
  const clock = createFakeClock();
  const photoHost = createFakePhotoHost(createSamplePhotoSource(fileStore));
  return {
    // The app renders nothing before its database opens, so the file index is loaded by then.
    openDatabase: (name: string) => fileStore.indexLoaded.then(() => openDeviceDatabase(name)),
    fileStore,
    tileDatabases: createBrowserTileDatabases(fileStore),
    imagePicker: createFakeImagePicker(selectBrowserImages),
    documentPicker: browserDocumentPicker,
    fileSharing: createBrowserFileSharing(fileStore),
    locationProvider: new FakeLocationProvider(clock),
    orientationSensors: new FakeOrientationSensors(),
    networkMonitor: createFakeNetworkMonitor(),
    photoHost,
    photoSource: photoHost.photoSource as Services['photoSource'],
    setNativeTheme: () => undefined,
    clock,
    createId: randomUUID
  };
}
