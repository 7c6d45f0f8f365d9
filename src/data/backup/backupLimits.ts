import type { FileSystem } from '../../domain/ports/fileSystem';
import { BackupError } from './backupError';

/** Uncompressed. */
export const MAX_ARCHIVE_BYTE_COUNT = 4e9;
const MAX_ENTRY_COUNT = 20_000;
const MAX_DOCUMENT_BYTE_COUNT = 20e6;

export function assertDocumentSize(byteCount: number): void {
  if (byteCount > MAX_DOCUMENT_BYTE_COUNT) {
    throw new BackupError(
      'documentTooLarge',
      `byteCount ${byteCount} exceeds ${MAX_DOCUMENT_BYTE_COUNT}`,
    );
  }
}

export function assertArchiveSize(entryCount: number, byteCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new BackupError('tooManyEntries', `entryCount ${entryCount} exceeds ${MAX_ENTRY_COUNT}`);
  }
  if (byteCount > MAX_ARCHIVE_BYTE_COUNT) {
    throw new BackupError(
      'archiveTooLarge',
      `byteCount ${byteCount} exceeds ${MAX_ARCHIVE_BYTE_COUNT}`,
    );
  }
}

export async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const freeByteCount = await fileSystem.getFreeSpace();
  if (byteCount > freeByteCount) {
    throw new BackupError(
      'insufficientSpace',
      `byteCount ${byteCount} exceeds the free ${freeByteCount}`,
    );
  }
}
