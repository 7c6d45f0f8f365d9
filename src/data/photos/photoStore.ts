import { MAX_PHOTO_SIZE } from '../../domain/entities/limits';
import type { FileSystem } from '../../domain/ports/fileSystem';
import type { LoadedImage } from '../../domain/ports/imageEncoder';
import type { Services } from '../../domain/ports/services';
import { deletePathIfPresent, getParentDirectory } from '../files/paths';
import { createTaskQueue } from '../files/taskQueue';
import { limitImageSize } from './imageSize';
import type { PhotoPipeline } from './photoPipeline';

/** The longer side of a thumbnail, in pixels. */
const THUMBNAIL_SIZE = 320;

/** The stored photos of one generation. Records refer to them by file name. */
export interface PhotoStore {
  getPhotoUri(photoName: string): string;
  /**
   * Creates the cached thumbnail on first use, unless `isStillNeeded` returns false when its turn
   * comes. Resolves to undefined when the photo is unreadable.
   */
  loadThumbnailUri(photoName: string, isStillNeeded: () => boolean): Promise<string | undefined>;
  /** Stores `image` as a JPEG without metadata, and resolves to its photoName. */
  savePhoto(image: LoadedImage): Promise<string>;
  listPhotoNames(): Promise<string[]>;
  deletePhotos(photoNames: readonly string[]): Promise<void>;
}

export function getPhotoDirectory(fileSystem: FileSystem, generationId: string): string {
  return `${fileSystem.documentDirectory}/photos/${generationId}`;
}

export function getThumbnailDirectory(fileSystem: FileSystem, generationId: string): string {
  return `${fileSystem.cacheDirectory}/thumbnails/${generationId}`;
}

export function createPhotoStore(
  { fileSystem, idGenerator }: Pick<Services, 'fileSystem' | 'idGenerator'>,
  photoPipeline: PhotoPipeline,
  generationId: string,
): PhotoStore {
  const photoDirectory = getPhotoDirectory(fileSystem, generationId);
  const thumbnailDirectory = getThumbnailDirectory(fileSystem, generationId);
  // Thumbnails enter the pipeline one at a time, so that a pick never waits behind a whole list.
  const enqueueThumbnail = createTaskQueue();

  function getPhotoUri(photoName: string): string {
    return fileSystem.getFileUri(`${photoDirectory}/${photoName}`);
  }

  async function writeJpeg(image: LoadedImage, maxSize: number, targetPath: string): Promise<void> {
    const { path } = await image.encodeImage(limitImageSize(image, maxSize), 'jpeg');
    await fileSystem.createDirectory(getParentDirectory(targetPath));
    await fileSystem.moveFile(path, targetPath);
  }

  async function findThumbnailUri(photoName: string): Promise<string | undefined> {
    const path = `${thumbnailDirectory}/${photoName}`;
    return (await fileSystem.hasPath(path)) ? fileSystem.getFileUri(path) : undefined;
  }

  /** Resolves to the URI of the full photo when the thumbnail cannot be written. */
  async function createThumbnail(photoName: string): Promise<string | undefined> {
    const { status } = await photoPipeline.openPhoto(getPhotoUri(photoName), image =>
      writeJpeg(image, THUMBNAIL_SIZE, `${thumbnailDirectory}/${photoName}`),
    );
    return status === 'unreadable'
      ? undefined
      : ((await findThumbnailUri(photoName)) ?? getPhotoUri(photoName));
  }

  return {
    getPhotoUri,
    async loadThumbnailUri(photoName, isStillNeeded) {
      return (
        (await findThumbnailUri(photoName)) ??
        enqueueThumbnail(async () => (isStillNeeded() ? createThumbnail(photoName) : undefined))
      );
    },
    async savePhoto(image) {
      const photoName = `${idGenerator.generateId()}.jpg`;
      await writeJpeg(image, MAX_PHOTO_SIZE, `${photoDirectory}/${photoName}`);
      return photoName;
    },
    async listPhotoNames() {
      return (await fileSystem.hasPath(photoDirectory))
        ? fileSystem.listDirectory(photoDirectory)
        : [];
    },
    async deletePhotos(photoNames) {
      for (const photoName of photoNames) {
        await deletePathIfPresent(fileSystem, `${photoDirectory}/${photoName}`);
        await deletePathIfPresent(fileSystem, `${thumbnailDirectory}/${photoName}`);
      }
    },
  };
}
