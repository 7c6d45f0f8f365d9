import type { Services } from '../../domain/ports/services';
import { deleteWorkDirectories } from '../files/workDirectory';
import type { PhotoStore } from '../photos/photoStore';
import { deleteTemporaryImages } from '../photos/temporaryImages';
import { deleteDisposableGenerations } from './generations';
import { collectPhotoNames } from './recordTypes';
import type { Repository } from './repository';

/** A photo is left without a record when the app is closed during an edit or while Undo is offered. */
async function deleteOrphanedPhotos(
  { initialData, hasDamagedValues }: Repository,
  photoStore: PhotoStore,
): Promise<void> {
  // A damaged record may refer to any photo.
  if (!hasDamagedValues) {
    const usedPhotoNames = collectPhotoNames(initialData);
    const photoNames = await photoStore.listPhotoNames();
    await photoStore.deletePhotos(photoNames.filter(photoName => !usedPhotoNames.has(photoName)));
  }
}

/** Runs at launch and never rejects: whatever cannot be deleted is tried again at the next launch. */
export async function deleteStaleFiles(
  services: Services,
  repository: Repository,
  photoStore: PhotoStore,
): Promise<void> {
  await Promise.allSettled([
    deleteTemporaryImages(services.fileSystem),
    deleteWorkDirectories(services.fileSystem),
    deleteDisposableGenerations(services),
    deleteOrphanedPhotos(repository, photoStore),
  ]);
}
