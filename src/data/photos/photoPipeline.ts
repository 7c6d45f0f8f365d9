import { MAX_PHOTO_SIZE } from '../../domain/entities/limits';
import type { LoadedImage } from '../../domain/ports/imageEncoder';
import type { PhotoSource } from '../../domain/ports/imagePicker';
import type { Services } from '../../domain/ports/services';
import { createTaskQueue } from '../files/taskQueue';
import { deleteTemporaryImages } from './temporaryImages';

/** 'unreadable' is a photo that cannot be decoded; 'failed' is a rejection of its ImageProcessor. */
export type PhotoFailure = 'permissionDenied' | 'cameraUnavailable' | 'unreadable' | 'failed';

export type PhotoResult<Value> =
  { status: 'processed'; value: Value } | { status: 'cancelled' | PhotoFailure };

/** Turns an image into what a feature needs, such as decodePhoto or PhotoStore.savePhoto. */
export type ImageProcessor<Value> = (image: LoadedImage) => Promise<Value>;

/** Every temporary file is deleted before a result is returned, whatever its status. */
export interface PhotoPipeline {
  pickPhoto<Value>(
    source: PhotoSource,
    processImage: ImageProcessor<Value>,
  ): Promise<PhotoResult<Value>>;
  /** `uri` is a file or data URI. */
  openPhoto<Value>(uri: string, processImage: ImageProcessor<Value>): Promise<PhotoResult<Value>>;
}

export function createPhotoPipeline(
  services: Pick<Services, 'cameraPermission' | 'fileSystem' | 'imageEncoder' | 'imagePicker'>,
): PhotoPipeline {
  const enqueueTask = createTaskQueue();

  /** Jobs run one at a time, so that the clean-up of one cannot delete the files of another. */
  function runJob<Value>(job: () => Promise<PhotoResult<Value>>): Promise<PhotoResult<Value>> {
    return enqueueTask(async () => {
      const result = await job().catch((): PhotoResult<Value> => ({ status: 'unreadable' }));
      await deleteTemporaryImages(services.fileSystem).catch(error =>
        console.warn('deleteTemporaryImages failed; the next job or launch retries', error),
      );
      return result;
    });
  }

  async function processUri<Value>(
    uri: string,
    processImage: ImageProcessor<Value>,
  ): Promise<PhotoResult<Value>> {
    const image = await services.imageEncoder.loadImage(uri);
    try {
      return { status: 'processed', value: await processImage(image) };
    } catch {
      return { status: 'failed' };
    } finally {
      image.releaseImage();
    }
  }

  async function pickAndProcess<Value>(
    source: PhotoSource,
    processImage: ImageProcessor<Value>,
  ): Promise<PhotoResult<Value>> {
    if (source === 'camera' && !(await services.cameraPermission.requestAccess())) {
      return { status: 'permissionDenied' };
    }
    const pickResult = await services.imagePicker.pickImage(source, MAX_PHOTO_SIZE);
    return pickResult.status === 'picked' ? processUri(pickResult.uri, processImage) : pickResult;
  }

  return {
    pickPhoto: (source, processImage) => runJob(() => pickAndProcess(source, processImage)),
    openPhoto: (uri, processImage) => runJob(() => processUri(uri, processImage)),
  };
}
