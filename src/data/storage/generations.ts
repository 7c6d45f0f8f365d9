import type { Services } from '../../domain/ports/services';
import { deletePathIfPresent } from '../files/paths';
import { getPhotoDirectory, getThumbnailDirectory } from '../photos/photoStore';
import { readHeader } from './readStoredData';
import {
  RECORD_DEFINITIONS,
  RECORD_TYPES,
  type RecordsByType,
  type RecordType,
  type UserData,
} from './recordTypes';
import {
  createRecordKey,
  DISPOSABLE_KEY_PREFIX,
  HEADER_KEY,
  parseRecordKey,
  serializeHeader,
} from './storageKeys';

type StorageServices = Pick<Services, 'fileSystem' | 'idGenerator' | 'storage'>;

function serializeRecords<Type extends RecordType>(
  generationId: string,
  type: Type,
  records: readonly RecordsByType[Type][],
): [string, string][] {
  const { getId } = RECORD_DEFINITIONS[type];
  return records.map(record => [
    createRecordKey(generationId, type, getId(record)),
    JSON.stringify(record),
  ]);
}

/** Deletes every generation that replaceGeneration marked, except the one that the header names. */
export async function deleteDisposableGenerations({
  fileSystem,
  storage,
}: StorageServices): Promise<void> {
  const header = await readHeader(storage);
  if (!header) {
    return;
  }
  const keys = await storage.getAllKeys();
  for (const disposableKey of keys.filter(key => key.startsWith(DISPOSABLE_KEY_PREFIX))) {
    const generationId = disposableKey.slice(DISPOSABLE_KEY_PREFIX.length);
    if (generationId !== header.generationId) {
      await deletePathIfPresent(fileSystem, getPhotoDirectory(fileSystem, generationId));
      await deletePathIfPresent(fileSystem, getThumbnailDirectory(fileSystem, generationId));
      await storage.removeMany(
        keys.filter(key => parseRecordKey(key)?.generationId === generationId),
      );
    }
    await storage.removeMany([disposableKey]);
  }
}

/**
 * Replaces all records and photos. The new generation is written beside the current one, and a
 * single write of the header switches to it. When this rejects, the current one is untouched.
 */
export async function replaceGeneration(
  services: StorageServices,
  currentGenerationId: string,
  userData: UserData,
  writePhotos?: (photoDirectory: string) => Promise<void>,
): Promise<void> {
  const { fileSystem, idGenerator, storage } = services;
  const generationId = idGenerator.generateId();
  const photoDirectory = getPhotoDirectory(fileSystem, generationId);
  try {
    // Both are marked, so that the next launch deletes the unused one if the app is killed.
    await storage.setMany({
      [HEADER_KEY]: serializeHeader(currentGenerationId),
      [DISPOSABLE_KEY_PREFIX + currentGenerationId]: '',
      [DISPOSABLE_KEY_PREFIX + generationId]: '',
    });
    await fileSystem.createDirectory(photoDirectory);
    await writePhotos?.(photoDirectory);
    await storage.setMany(
      Object.fromEntries(
        RECORD_TYPES.flatMap(type => serializeRecords(generationId, type, userData[type])),
      ),
    );
    await storage.setMany({ [HEADER_KEY]: serializeHeader(generationId) });
  } finally {
    // A failed clean-up does not change the outcome, and the next launch repeats it.
    await Promise.allSettled([deleteDisposableGenerations(services)]);
  }
}
