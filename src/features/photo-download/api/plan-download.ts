import {
  DOWNLOADED_PHOTO_DIRECTORY,
  listDownloadablePhotos
} from '@/entities/downloaded-photo/model';
import type { Catalog } from '@/shared/content';
import {
  getPhotoFileName,
  ManifestError,
  MAX_MANIFEST_BYTE_COUNT,
  type FileStore,
  type ManifestEntry,
  type PhotoSource
} from '@/shared/services';

import { DownloadError } from '../model/download-error';
import { guardTransfer, type TransferControl } from './guard-transfer';

export interface DownloadServices {
  photoSource: PhotoSource;
  fileStore: FileStore;
}

export interface DownloadPlan {
  /** The pictures that are missing, or whose size on the host has changed. */
  entries: ManifestEntry[];
  byteCount: number;
  /** Includes the pictures that are already downloaded. */
  hostedCount: number;
}

export async function planDownload(
  { photoSource, fileStore }: DownloadServices,
  catalog: Pick<Catalog, 'getPhotos'>,
  speciesIds: readonly string[],
  control: TransferControl
): Promise<DownloadPlan> {
  const manifest = await guardTransfer(
    { ...control, maxByteCount: MAX_MANIFEST_BYTE_COUNT },
    (options) => photoSource.getManifest(options)
  ).catch((error: unknown) => {
    throw error instanceof ManifestError ? new DownloadError('damaged', error.message) : error;
  });
  const entriesByKey = new Map(manifest.map((entry) => [entry.remoteKey, entry]));
  const hostedEntries = speciesIds
    .flatMap((speciesId) => listDownloadablePhotos(catalog, speciesId))
    .flatMap(({ remoteKey }) => entriesByKey.get(remoteKey) ?? []);

  const files = await fileStore.listFiles(DOWNLOADED_PHOTO_DIRECTORY);
  const byteCountsByName = new Map(files.map(({ name, byteCount }) => [name, byteCount]));
  const entries = hostedEntries.filter(
    ({ remoteKey, bytes }) => byteCountsByName.get(getPhotoFileName(remoteKey)) !== bytes
  );
  const byteCount = entries.reduce((sum, { bytes }) => sum + bytes, 0);
  return { entries, byteCount, hostedCount: hostedEntries.length };
}
