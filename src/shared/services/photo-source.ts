import type { DownloadOptions, FilePath } from './file-store';

/** Holds unfinished downloads, and is emptied at each start. */
export const PARTIAL_DOWNLOAD_DIRECTORY = 'cache/partial-downloads' satisfies FilePath;

/** Admits no separator, dot or escape, so a key can leave neither its URL nor its directory. */
export const REMOTE_KEY_PATTERN = /^[a-z0-9-]{1,120}$/;

export interface ManifestEntry {
  remoteKey: string;
  bytes: number;
}

/** The photo host. Both calls reject when `options.signal` aborts. */
export interface PhotoSource {
  getManifest(options?: DownloadOptions): Promise<ManifestEntry[]>;
  /** A failure can leave a partial file at `destinationPath`, which the caller deletes. */
  download(remoteKey: string, destinationPath: FilePath, options?: DownloadOptions): Promise<void>;
}

export function getPhotoFileName(remoteKey: string): string {
  if (!REMOTE_KEY_PATTERN.test(remoteKey)) {
    throw new RangeError(`remoteKey must match ${REMOTE_KEY_PATTERN}, received "${remoteKey}"`);
  }
  return `${remoteKey}.jpg`;
}
