import { fromByteArray, toByteArray } from 'base64-js';
import { decode, type DecodedPng, encode } from 'fast-png';
import type { ImageEncoder, ImageSize } from '../../src/domain/ports/imageEncoder';
import type { MemoryFileSystem } from './memoryFileSystem';

/** Resamples by nearest neighbour. */
function resizePng(source: DecodedPng, { width, height }: ImageSize): Uint8Array {
  const { channels, depth } = source;
  const data = source.data.slice(0, width * height * channels);
  for (let row = 0; row < height; row++) {
    const sourceRow = Math.floor(((row + 0.5) * source.height) / height);
    for (let column = 0; column < width; column++) {
      const sourceColumn = Math.floor(((column + 0.5) * source.width) / width);
      const sourceOffset = (sourceRow * source.width + sourceColumn) * channels;
      data.set(
        source.data.subarray(sourceOffset, sourceOffset + channels),
        (row * width + column) * channels,
      );
    }
  }
  return encode({ width, height, data, channels, depth });
}

/**
 * Reads PNG input only, and writes PNG data for either format. At the original size the bytes are
 * kept, so that a colour profile reaches the app as it does on a phone.
 */
export function createFakeImageEncoder(fileSystem: MemoryFileSystem): ImageEncoder {
  let outputCount = 0;
  return {
    async loadImage(uri) {
      const sourceBytes = uri.startsWith('data:')
        ? toByteArray(uri.split(',')[1])
        : await fileSystem.readBytes(uri.replace('file://', ''));
      const source = decode(sourceBytes);
      return {
        width: source.width,
        height: source.height,
        async encodeImage(size, format) {
          const bytes =
            size.width === source.width && size.height === source.height
              ? sourceBytes
              : resizePng(source, size);
          const path = `${fileSystem.cacheDirectory}/ImageManipulator/${++outputCount}.${format}`;
          fileSystem.putFile(path, bytes);
          return { path, base64: fromByteArray(bytes) };
        },
        releaseImage: jest.fn(),
      };
    },
  };
}
