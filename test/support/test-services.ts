import { randomUUID } from 'node:crypto';

import { FakeLocationProvider } from '../../dev/fakes/fake-location-provider';
import { FakeOrientationSensors } from '../../dev/fakes/fake-orientation-sensors';
import { createNodeFileStore } from './node-file-store';
import { createTemporaryDirectory } from './temporary-directory';
import { createDatabaseOpener } from './test-database';
import {
  createTestDocumentPicker,
  createTestFileSharing,
  createTestImagePicker
} from './test-pickers';

/** Real SQLite and real files in `directory`, and the fakes of the browser preview. */
export function createTestServices(directory = createTemporaryDirectory()) {
  return {
    directory,
    openDatabase: createDatabaseOpener(directory),
    fileStore: createNodeFileStore(directory),
    imagePicker: createTestImagePicker(directory),
    documentPicker: createTestDocumentPicker(),
    fileSharing: createTestFileSharing(directory),
    locationProvider: new FakeLocationProvider(),
    orientationSensors: new FakeOrientationSensors(),
    clock: { getTime: Date.now },
    createId: randomUUID
  };
}
