export type BackupErrorCode =
  | 'notBackup'
  | 'truncated'
  | 'damaged'
  | 'newerVersion'
  | 'tooLarge'
  | 'unsafePath'
  | 'notEnoughSpace';

/** `code` selects the message that the user sees. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string
  ) {
    super(message);
  }
}
