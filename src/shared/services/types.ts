import type { SqlConnection } from '@/shared/database';
import type { FileStore } from './file-store';
import type { LocationProvider } from './location-provider';
import type { NetworkMonitor } from './network-monitor';
import type { OrientationSensors } from './orientation-sensors';
import type { PhotoSource } from './photo-source';
import type { DocumentPicker, FileSharing, ImagePicker } from './pickers';
import type { TileDatabases } from './tile-databases';

export interface Clock {
  /** Unix milliseconds. */
  getTime(): number;
}

/** Everything that a test or the browser preview replaces. */
export interface Services {
  openDatabase(name: string): Promise<SqlConnection>;
  tileDatabases: TileDatabases;
  fileStore: FileStore;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  fileSharing: FileSharing;
  locationProvider: LocationProvider;
  orientationSensors: OrientationSensors;
  networkMonitor: NetworkMonitor;
  /** Undefined in a build without the address of a photo host. */
  photoSource: PhotoSource | undefined;
  /** Applies `theme` to what the system draws for the app, such as the keyboard and the pickers. */
  setNativeTheme(theme: 'system' | 'light' | 'dark'): void;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
}
