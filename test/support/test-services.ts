import { randomUUID } from 'node:crypto';

import { createFakeClock } from '../../dev/fakes/fake-clock';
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
  const clock = createFakeClock();
  return {
    directory,
    openDatabase: createDatabaseOpener(directory),
    fileStore: createNodeFileStore(directory),
    imagePicker: createTestImagePicker(directory),
    documentPicker: createTestDocumentPicker(),
    fileSharing: createTestFileSharing(directory),
    locationProvider: new FakeLocationProvider(clock),
    orientationSensors: new FakeOrientationSensors(),
    clock,
    createId: randomUUID
  };
}
