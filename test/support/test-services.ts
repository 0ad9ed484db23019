import { randomUUID } from 'node:crypto';

import { createFakeClock } from '../../dev/fakes/fake-clock';
import { FakeLocationProvider } from '../../dev/fakes/fake-location-provider';
import { createFakeNetworkMonitor } from '../../dev/fakes/fake-network-monitor';
import { FakeOrientationSensors } from '../../dev/fakes/fake-orientation-sensors';
import { createNodeFileStore } from './node-file-store';
import { createTemporaryDirectory } from './temporary-directory';
import { createDatabaseOpener } from './test-database';
import { createTestPhotoSource } from './test-photo-source';
import {
  createTestDocumentPicker,
  createTestFileSharing,
  createTestImagePicker
} from './test-pickers';
import { createTestTileDatabases } from './test-tile-databases';

/** Real SQLite and real files in `directory`, and the fakes of the browser preview. */
export function createTestServices(directory = createTemporaryDirectory()) {
  const clock = createFakeClock();
  const fileStore = createNodeFileStore(directory);
  return {
    directory,
    openDatabase: createDatabaseOpener(directory),
    fileStore,
    tileDatabases: createTestTileDatabases(directory),
    imagePicker: createTestImagePicker(directory),
    documentPicker: createTestDocumentPicker(),
    fileSharing: createTestFileSharing(directory),
    locationProvider: new FakeLocationProvider(clock),
    orientationSensors: new FakeOrientationSensors(),
    networkMonitor: createFakeNetworkMonitor(),
    photoSource: createTestPhotoSource(fileStore),
    setNativeTheme: () => undefined,
    clock,
    createId: randomUUID
  };
}
