import { getDownloadedPhotoPath } from '@/entities/downloaded-photo/model';
import {
  PARTIAL_DOWNLOAD_DIRECTORY,
  type FilePath,
  type FileStore,
  type ManifestEntry
} from '@/shared/services';

import { DownloadError, getFailureReason } from '../model/download-error';
import { guardTransfer, type TransferControl } from './guard-transfer';
import type { DownloadPlan, DownloadServices } from './plan-download';

/** One missing file must not block the rest, and a broken host must not get thousands of requests. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;
/** Left free, so that downloads never stop the user from saving a record. */
const RESERVED_BYTE_COUNT = 50_000_000;

export interface DownloadProgress {
  photoCount: number;
  byteCount: number;
}

/** Makes each temporary name unique, since a cancelled transfer can outlast the start of its retry. */
let transferCount = 0;

async function downloadPhoto(
  { photoSource, fileStore }: DownloadServices,
  { remoteKey, bytes }: ManifestEntry,
  control: TransferControl & { onProgress: (bytesWritten: number) => void }
): Promise<void> {
  const destinationPath = getDownloadedPhotoPath(remoteKey);
  const partialPath: FilePath = `${PARTIAL_DOWNLOAD_DIRECTORY}/${++transferCount}.part`;
  try {
    await guardTransfer({ ...control, maxByteCount: bytes }, (options) =>
      photoSource.download(remoteKey, partialPath, options)
    );
    const byteCount = await fileStore.getByteCount(partialPath);
    if (byteCount !== bytes) {
      const message = `remoteKey "${remoteKey}" must have ${bytes} bytes, received ${byteCount}`;
      throw new DownloadError('damaged', message);
    }
    await fileStore.moveFile(partialPath, destinationPath);
  } finally {
    await fileStore.deleteFile(partialPath);
  }
}

/** Keeps each picture that completes. Rejects with the last error when any picture failed. */
export async function downloadPhotos(
  services: DownloadServices,
  plan: DownloadPlan,
  control: TransferControl & { onProgress?: (progress: DownloadProgress) => void }
): Promise<void> {
  const usableByteCount = (await services.fileStore.getFreeByteCount()) - RESERVED_BYTE_COUNT;
  if (plan.byteCount > usableByteCount) {
    const message = `plan.byteCount ${plan.byteCount} exceeds usableByteCount ${usableByteCount}`;
    throw new DownloadError('noSpace', message);
  }

  let lastError: unknown;
  let consecutiveFailureCount = 0;
  let byteCount = 0;
  for (const [photoCount, entry] of plan.entries.entries()) {
    try {
      await downloadPhoto(services, entry, {
        ...control,
        onProgress: (bytesWritten) =>
          control.onProgress?.({ photoCount, byteCount: byteCount + bytesWritten })
      });
      consecutiveFailureCount = 0;
    } catch (error) {
      if (control.signal.aborted || getFailureReason(error) === 'timeout') throw error;
      if (++consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
      lastError = error;
    }
    byteCount += entry.bytes;
    control.onProgress?.({ photoCount: photoCount + 1, byteCount });
  }
  if (lastError) throw lastError;
}

/** Deletes what a process that ended during a download left behind. */
export function deletePartialDownloads(fileStore: FileStore): Promise<void> {
  return fileStore.deleteDirectory(PARTIAL_DOWNLOAD_DIRECTORY);
}
