import type { FileSystem } from '../../domain/ports/fileSystem';
import { deleteWorkDirectories } from '../files/workDirectory';
import type { PhotoStore } from '../photos/photoStore';
import { deleteTemporaryImages } from '../photos/temporaryImages';
import { collectPhotoNames } from './recordTypes';
import type { Repository } from './repository';

/** A photo is left without a record when the app is closed during an edit or while Undo is offered. */
async function deleteOrphanedPhotos(
  { initialData, damagedRecords }: Repository,
  photoStore: PhotoStore,
): Promise<void> {
  // A damaged record may refer to any photo.
  if (damagedRecords.length === 0) {
    const usedPhotoNames = collectPhotoNames(initialData);
    const photoNames = await photoStore.listPhotoNames();
    await photoStore.deletePhotos(photoNames.filter(photoName => !usedPhotoNames.has(photoName)));
  }
}

/** Runs at launch and never rejects: whatever cannot be deleted is tried again at the next launch. */
export async function deleteStaleFiles(
  fileSystem: FileSystem,
  repository: Repository,
  photoStore: PhotoStore,
): Promise<void> {
  await Promise.allSettled([
    deleteTemporaryImages(fileSystem),
    deleteWorkDirectories(fileSystem),
    deleteOrphanedPhotos(repository, photoStore),
  ]);
}
