import { toByteArray } from 'base64-js';
import type { PixelImage } from '../../domain/color/pixelImage';
import { MAX_PHOTO_SIZE } from '../../domain/entities/limits';
import type { LoadedImage } from '../../domain/ports/imageEncoder';
import { decodePng } from './decodePng';
import { limitImageSize } from './imageSize';

/** The longer side, in pixels, of the image that taps are sampled from. */
const SAMPLING_SIZE = 512;

/** A photo that exists in memory only. */
export interface DecodedPhoto {
  /** A data URI. */
  displayUri: string;
  pixels: PixelImage;
}

/** Returns the pixels of `image`, scaled down until the longer side is at most `maxSize`. */
export async function decodePixels(image: LoadedImage, maxSize: number): Promise<PixelImage> {
  const { base64 } = await image.encodeImage(limitImageSize(image, maxSize), 'png');
  return decodePng(toByteArray(base64));
}

export async function decodePhoto(
  image: LoadedImage,
  maxSize = SAMPLING_SIZE,
): Promise<DecodedPhoto> {
  const { base64 } = await image.encodeImage(limitImageSize(image, MAX_PHOTO_SIZE), 'jpeg');
  return {
    displayUri: `data:image/jpeg;base64,${base64}`,
    pixels: await decodePixels(image, maxSize),
  };
}
