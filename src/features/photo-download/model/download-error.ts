export type FailureReason = 'failed' | 'timeout' | 'damaged' | 'noSpace';

export class DownloadError extends Error {
  override name = 'DownloadError';
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function getFailureReason(error: unknown): FailureReason {
  return error instanceof DownloadError ? error.reason : 'failed';
}
