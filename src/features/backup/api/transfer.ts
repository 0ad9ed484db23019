import type { FileStore } from '@/shared/services';

import { BackupError } from '../model/backup-error';

/** Takes a fraction from 0 to 1. The transfer awaits it, which lets the screen update. */
export type ProgressListener = (progress: number) => Promise<void> | void;

export async function assertFreeSpace(fileStore: FileStore, byteCounts: number[]): Promise<void> {
  const requiredByteCount = byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
  const freeByteCount = await fileStore.getFreeByteCount();
  if (requiredByteCount > freeByteCount) {
    throw new BackupError(
      'notEnoughSpace',
      `${requiredByteCount} bytes are required, ${freeByteCount} are free`
    );
  }
}
