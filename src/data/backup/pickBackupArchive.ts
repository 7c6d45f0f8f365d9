import type { Services } from '../../domain/ports/services';
import { getParentDirectory } from '../files/paths';
import { BackupError } from './backupError';
import { MAX_ARCHIVE_BYTE_COUNT } from './backupLimits';
import { type OpenedBackup, readBackupArchive } from './readBackupArchive';

/** Lets the user choose a zip file and extracts it. Resolves to undefined when they cancel. */
export async function pickBackupArchive(
  services: Services,
  outputDirectory: string,
): Promise<OpenedBackup | undefined> {
  const pickResult = await services.documentPicker.pickFile(MAX_ARCHIVE_BYTE_COUNT);
  if (pickResult.status === 'cancelled') {
    return undefined;
  }
  if (pickResult.status !== 'picked') {
    throw new BackupError(
      pickResult.status === 'tooLarge' ? 'archiveTooLarge' : 'unreadableArchive',
      `pickFile returned status ${pickResult.status}`,
    );
  }
  try {
    return await readBackupArchive(services, pickResult.path, outputDirectory);
  } finally {
    await services.fileSystem.deletePath(getParentDirectory(pickResult.path));
  }
}
