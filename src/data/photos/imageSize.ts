import type { ImageSize } from '../../domain/ports/imageEncoder';

/** Scales down, never up, until the longer side is at most `maxSize`. Sides are whole and at least 1. */
export function limitImageSize({ width, height }: ImageSize, maxSize: number): ImageSize {
  const scale = Math.min(1, maxSize / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
