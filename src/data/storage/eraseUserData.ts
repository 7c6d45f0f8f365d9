import type { Services } from '../../domain/ports/services';
import { deleteApiKeys } from '../ai/deleteApiKeys';
import { deletePathIfPresent, getParentDirectory } from '../files/paths';
import { getPhotoDirectory } from '../photos/photoStore';
import { replaceGeneration } from './generations';
import { createUserData } from './recordTypes';

/** Returns storage, the photo directory and the keychain to the state of a fresh install. */
export async function eraseUserData(services: Services, generationId: string): Promise<void> {
  const { fileSystem, keychain, storage } = services;
  // Switching to an empty generation first means that an interruption never leaves part of the data showing.
  await replaceGeneration(
    services,
    generationId,
    createUserData(() => []),
  );
  await deletePathIfPresent(
    fileSystem,
    getParentDirectory(getPhotoDirectory(fileSystem, generationId)),
  );
  await storage.removeMany(await storage.getAllKeys());
  await deleteApiKeys(keychain);
}
