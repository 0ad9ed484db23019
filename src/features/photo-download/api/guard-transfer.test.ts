import type { DownloadOptions } from '@/shared/services';

import { guardTransfer } from './guard-transfer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTransfer() {
  let options: DownloadOptions = {};
  const guards = { signal: new AbortController().signal, maxByteCount: 100 };
  void guardTransfer(guards, (transferOptions) => new Promise(() => (options = transferOptions)));
  return options as Required<DownloadOptions>;
}

test('aborts after 20 s without progress', () => {
  const { signal } = startTransfer();

  jest.advanceTimersByTime(19_999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

test('lets a slow transfer run for longer than the timeout', () => {
  const { signal, onProgress } = startTransfer();

  for (const bytesWritten of [1, 2, 3, 4]) {
    jest.advanceTimersByTime(15_000);
    onProgress({ bytesWritten, totalBytes: 100 });
  }

  expect(signal.aborted).toBe(false);
});
