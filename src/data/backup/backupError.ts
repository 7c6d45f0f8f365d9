export type BackupFailure =
  | 'unreadableArchive'
  | 'notBackup'
  | 'invalidJson'
  | 'invalidRecord'
  | 'newerVersion'
  | 'unsafePath'
  | 'archiveTooLarge'
  | 'tooManyEntries'
  | 'documentTooLarge'
  | 'insufficientSpace'
  | 'clipboardTooSmall';

/** An error whose cause the user is told. */
export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}
