import type { DownloadOptions } from '@/shared/services';

import { DownloadError } from '../model/download-error';

const STALL_TIMEOUT_MS = 20_000;

export interface TransferControl {
  signal: AbortSignal;
  /** The longest time without progress, so a slow connection still finishes. */
  timeoutMs?: number;
}

interface TransferGuards extends TransferControl {
  maxByteCount: number;
  onProgress?: (bytesWritten: number) => void;
}

/** Runs `transfer` and aborts it on `signal`, on the timeout, or beyond `maxByteCount`. */
export async function guardTransfer<Result>(
  { signal, timeoutMs = STALL_TIMEOUT_MS, maxByteCount, onProgress }: TransferGuards,
  transfer: (options: DownloadOptions) => Promise<Result>
): Promise<Result> {
  if (signal.aborted) throw new Error('signal aborted before the transfer started');
  const controller = new AbortController();
  // React Native's AbortSignal carries no reason.
  let guardError: DownloadError | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const abortTransfer = () => controller.abort();
  function failTransfer(error: DownloadError) {
    guardError ??= error;
    abortTransfer();
  }
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(
      () => failTransfer(new DownloadError('timeout', `no progress in timeoutMs ${timeoutMs}`)),
      timeoutMs
    );
  }
  function handleProgress({ bytesWritten }: { bytesWritten: number }) {
    if (bytesWritten > maxByteCount) {
      const message = `bytesWritten ${bytesWritten} exceeds maxByteCount ${maxByteCount}`;
      return failTransfer(new DownloadError('damaged', message));
    }
    restartTimer();
    onProgress?.(bytesWritten);
  }

  signal.addEventListener('abort', abortTransfer);
  restartTimer();
  try {
    return await transfer({ signal: controller.signal, onProgress: handleProgress });
  } catch (error) {
    throw guardError ?? error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortTransfer);
  }
}
