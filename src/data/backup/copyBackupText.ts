import type { Clipboard } from '../../domain/ports/system';
import { type BackupDocument, serializeBackup } from './backupDocument';
import { BackupError } from './backupError';
import { assertDocumentSize } from './backupLimits';

/** Reads the text back, because Android drops a large clip without an error. */
export async function copyBackupText(clipboard: Clipboard, backup: BackupDocument): Promise<void> {
  const text = serializeBackup(backup);
  assertDocumentSize(text.length);
  await clipboard.writeText(text);
  if ((await clipboard.readText()) !== text) {
    throw new BackupError(
      'clipboardTooSmall',
      `The clipboard did not keep ${text.length} characters`,
    );
  }
}
