import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { getPhotoDirectory } from '../../src/data/photos/photoStore';
import { readStoredData } from '../../src/data/storage/readStoredData';
import { collectPhotoNames } from '../../src/data/storage/recordTypes';
import { createFakeServices } from '../fakes/fakeServices';
import storageSnapshot from '../fixtures/version1/storage.json';

// The files in fixtures/version1 hold the same data and are never regenerated: every release must open them.
export const VERSION_1_ARCHIVE = new Uint8Array(
  readFileSync(path.join(__dirname, '../fixtures/version1/backup.zip')),
);
export const VERSION_1_FILES = unzipSync(VERSION_1_ARCHIVE);
export const VERSION_1_DOCUMENT = JSON.parse(strFromU8(VERSION_1_FILES['data.json']));

/** Returns the services of a device on which version 1 has stored every type of record. */
export function createVersion1Services() {
  const services = createFakeServices();
  const { generationId } = JSON.parse(storageSnapshot.header);
  Object.entries(storageSnapshot).forEach(([key, value]) =>
    services.storage.values.set(key, value),
  );
  for (const [entryPath, bytes] of Object.entries(VERSION_1_FILES)) {
    if (entryPath.endsWith('.jpg')) {
      services.fileSystem.putFile(
        `/documents/photos/${generationId}/${path.basename(entryPath)}`,
        bytes,
      );
    }
  }
  return services;
}

/** Returns the stored records with the bytes of their photos. Rejects when a photo is missing. */
export async function readDeviceContents({ storage, fileSystem }) {
  const { generationId, userData } = await readStoredData(storage);
  const photos = {};
  for (const photoName of collectPhotoNames(userData)) {
    photos[`photos/${photoName}`] = await fileSystem.readBytes(
      `${getPhotoDirectory(fileSystem, generationId)}/${photoName}`,
    );
  }
  return { userData, photos };
}
