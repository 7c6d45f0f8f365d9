import { calculateSum } from '../../domain/common/statistics';
import type { Services } from '../../domain/ports/services';
import type { ZipEntry } from '../../domain/ports/zipArchive';
import { getFileName } from '../files/paths';
import { collectPhotoNames } from '../storage/recordTypes';
import {
  type BackupDocument,
  DOCUMENT_FILE_NAME,
  parseBackup,
  PHOTO_DIRECTORY_NAME,
} from './backupDocument';
import { BackupError } from './backupError';
import { assertArchiveSize, assertDocumentSize, assertFreeSpace } from './backupLimits';

export interface OpenedBackup extends BackupDocument {
  /** The extracted photos. Empty for a backup that was copied as text. */
  photoPathsByName: ReadonlyMap<string, string>;
}

/** An absolute path, or one with a `..` segment. */
const UNSAFE_PATH = /^[/\\]|(^|[/\\])\.\.([/\\]|$)/;

function throwUnreadableArchive(cause: unknown): never {
  throw new BackupError('unreadableArchive', String(cause));
}

/** An archive that was unpacked and zipped again has its files inside one more directory. */
function findDocumentEntry(entries: readonly ZipEntry[]): ZipEntry {
  const [documentEntry] = entries
    .filter(({ path }) => getFileName(path) === DOCUMENT_FILE_NAME)
    .sort((first, second) => first.path.length - second.path.length);
  if (!documentEntry) {
    throw new BackupError('notBackup', `The archive has no ${DOCUMENT_FILE_NAME}`);
  }
  return documentEntry;
}

async function listValidEntries(
  { fileSystem, zipArchive }: Services,
  archivePath: string,
): Promise<ZipEntry[]> {
  const entries = await zipArchive.listEntries(archivePath).catch(throwUnreadableArchive);
  const byteCount = calculateSum(entries.map(({ size }) => size));
  assertArchiveSize(entries.length, byteCount);
  const unsafeEntry = entries.find(({ path }) => UNSAFE_PATH.test(path));
  if (unsafeEntry) {
    throw new BackupError('unsafePath', `Entry ${unsafeEntry.path} leaves the output directory`);
  }
  await assertFreeSpace(fileSystem, byteCount);
  return entries;
}

/** Validates the archive and extracts its document and the photos that it refers to. */
export async function readBackupArchive(
  services: Services,
  archivePath: string,
  outputDirectory: string,
): Promise<OpenedBackup> {
  async function extractEntries(entries: ZipEntry[]): Promise<void> {
    // The native module extracts everything for an empty list.
    if (entries.length > 0) {
      await services.zipArchive
        .extractEntries(
          archivePath,
          entries.map(({ path }) => path),
          outputDirectory,
        )
        .catch(throwUnreadableArchive);
    }
    for (const { path, size } of entries) {
      if ((await services.fileSystem.getFileSize(`${outputDirectory}/${path}`)) !== size) {
        throwUnreadableArchive(`Entry ${path} does not have its declared size ${size}`);
      }
    }
  }

  const entries = await listValidEntries(services, archivePath);
  const documentEntry = findDocumentEntry(entries);
  assertDocumentSize(documentEntry.size);
  await extractEntries([documentEntry]);
  const documentBytes = await services.fileSystem.readBytes(
    `${outputDirectory}/${documentEntry.path}`,
  );
  const backup = parseBackup(new TextDecoder().decode(documentBytes));

  const photoDirectory =
    documentEntry.path.slice(0, -DOCUMENT_FILE_NAME.length) + PHOTO_DIRECTORY_NAME;
  const usedPaths = new Set(
    Array.from(collectPhotoNames(backup.userData), photoName => `${photoDirectory}/${photoName}`),
  );
  const photoEntries = entries.filter(({ path }) => usedPaths.has(path));
  await extractEntries(photoEntries);
  return {
    ...backup,
    photoPathsByName: new Map(
      photoEntries.map(({ path }) => [getFileName(path), `${outputDirectory}/${path}`]),
    ),
  };
}
