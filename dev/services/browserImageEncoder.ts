import { toByteArray } from 'base64-js';
import type { ImageEncoder } from '../../src/domain/ports/imageEncoder';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';

export function createBrowserImageEncoder(fileSystem: MemoryFileSystem): ImageEncoder {
  return {
    async loadImage(uri) {
      const image = Object.assign(new Image(), { src: uri });
      await image.decode();
      return {
        width: image.naturalWidth,
        height: image.naturalHeight,
        async encodeImage(size, format) {
          const canvas = Object.assign(document.createElement('canvas'), size);
          canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
          const base64 = canvas.toDataURL(`image/${format}`, 0.9).split(',')[1];
          const path = `${fileSystem.cacheDirectory}/ImageManipulator/${crypto.randomUUID()}`;
          fileSystem.putFile(path, toByteArray(base64));
          return { path, base64 };
        },
        releaseImage: () => image.removeAttribute('src'),
      };
    },
  };
}
