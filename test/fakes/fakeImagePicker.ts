import type { ImagePicker } from '../../src/domain/ports/imagePicker';
import type { MemoryFileSystem } from './memoryFileSystem';

export interface FakeImagePicker extends ImagePicker {
  /** Queues the file that the user picks next. With an empty queue the user cancels. */
  enqueueImage(bytes: Uint8Array): void;
}

export function createFakeImagePicker(fileSystem: MemoryFileSystem): FakeImagePicker {
  const queuedImages: Uint8Array[] = [];
  let pickCount = 0;
  return {
    enqueueImage: bytes => queuedImages.push(bytes),
    async pickImage() {
      const bytes = queuedImages.shift();
      if (!bytes) {
        return { status: 'cancelled' };
      }
      const pathPrefix = `${fileSystem.temporaryDirectory}/rn_image_picker_lib_temp_${++pickCount}`;
      // The Android picker leaves a second, full-size copy whose path it never reports.
      fileSystem.putFile(`${pathPrefix}-unreported.jpg`, bytes);
      fileSystem.putFile(`${pathPrefix}.jpg`, bytes);
      return { status: 'picked', uri: fileSystem.getFileUri(`${pathPrefix}.jpg`) };
    },
  };
}
