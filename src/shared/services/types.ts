import type { SqlConnection } from '@/shared/database';
import type { FileStore } from './file-store';
import type { LocationProvider } from './location-provider';
import type { OrientationSensors } from './orientation-sensors';
import type { DocumentPicker, FileSharing, ImagePicker } from './pickers';

export interface Clock {
  /** Unix milliseconds. */
  getTime(): number;
}

/** Everything that a test or the browser preview replaces. */
export interface Services {
  openDatabase(name: string): Promise<SqlConnection>;
  fileStore: FileStore;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  fileSharing: FileSharing;
  locationProvider: LocationProvider;
  orientationSensors: OrientationSensors;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
}
