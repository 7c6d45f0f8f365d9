import { formatLocalDate } from '../../domain/common/localDate';
import type { ExportedFile } from '../../domain/ports/documentPicker';
import type { FileSystem } from '../../domain/ports/fileSystem';
import type { Services } from '../../domain/ports/services';
import { deletePathIfPresent } from '../files/paths';
import { createWorkDirectory, runInWorkDirectory } from '../files/workDirectory';
import { getPhotoDirectory } from '../photos/photoStore';
import { collectPhotoNames } from '../storage/recordTypes';
import {
  type BackupDocument,
  DOCUMENT_FILE_NAME,
  PHOTO_DIRECTORY_NAME,
  serializeBackup,
} from './backupDocument';
import { assertArchiveSize, assertDocumentSize, assertFreeSpace } from './backupLimits';

export interface BackupArchive extends ExportedFile {
  createdAt: string;
  /** Photos that a record refers to and that the archive lacks. */
  unreadablePhotoCount: number;
}

/** Resolves to whether the photo was copied. A partial copy is deleted. */
async function copyPhoto(
  fileSystem: FileSystem,
  sourcePath: string,
  targetPath: string,
): Promise<boolean> {
  try {
    await fileSystem.copyFile(sourcePath, targetPath);
    return true;
  } catch {
    await deletePathIfPresent(fileSystem, targetPath);
    return false;
  }
}

/** Applies the limits of a restore, so that no backup is written that could not be restored. */
async function assertBackupFits(
  fileSystem: FileSystem,
  documentPath: string,
  photoPaths: string[],
): Promise<void> {
  let byteCount = await fileSystem.getFileSize(documentPath);
  assertDocumentSize(byteCount);
  for (const photoPath of photoPaths) {
    // copyPhoto reports an unreadable photo.
    byteCount += await fileSystem.getFileSize(photoPath).catch(() => 0);
  }
  // The document and the photo directory are entries too.
  assertArchiveSize(photoPaths.length + 2, byteCount);
  // The staged files and the archive exist at the same time.
  await assertFreeSpace(fileSystem, 2 * byteCount);
}

/** Writes a zip file to the cache. `onProgress` receives the share of photos staged, 0–1. */
export function writeBackupArchive(
  services: Services,
  generationId: string,
  backup: BackupDocument,
  onProgress?: (share: number) => void,
): Promise<BackupArchive> {
  const { fileSystem, zipArchive } = services;
  const sourceDirectory = getPhotoDirectory(fileSystem, generationId);
  const photoNames = [...collectPhotoNames(backup.userData)];

  return runInWorkDirectory(services, async stagingDirectory => {
    const documentPath = `${stagingDirectory}/${DOCUMENT_FILE_NAME}`;
    const targetDirectory = `${stagingDirectory}/${PHOTO_DIRECTORY_NAME}`;
    await fileSystem.writeText(documentPath, serializeBackup(backup));
    await assertBackupFits(
      fileSystem,
      documentPath,
      photoNames.map(photoName => `${sourceDirectory}/${photoName}`),
    );

    await fileSystem.createDirectory(targetDirectory);
    let unreadablePhotoCount = 0;
    for (const [photoIndex, photoName] of photoNames.entries()) {
      const isCopied = await copyPhoto(
        fileSystem,
        `${sourceDirectory}/${photoName}`,
        `${targetDirectory}/${photoName}`,
      );
      if (!isCopied) {
        unreadablePhotoCount++;
      }
      onProgress?.((photoIndex + 1) / photoNames.length);
    }

    const date = formatLocalDate(new Date(backup.createdAt));
    const path = `${await createWorkDirectory(services)}/nibwise-backup-${date}.zip`;
    await zipArchive.createArchive(stagingDirectory, path);
    return { path, mimeType: 'application/zip', createdAt: backup.createdAt, unreadablePhotoCount };
  });
}
