export interface ImageSize {
  width: number;
  height: number;
}

export interface EncodedImage {
  /** A new file in `<cacheDirectory>/ImageManipulator`. */
  path: string;
  base64: string;
}

/** A decoded image with its EXIF orientation applied. */
export interface LoadedImage extends ImageSize {
  /** Re-encodes the pixels at `size`, without metadata. */
  encodeImage(size: ImageSize, format: 'jpeg' | 'png'): Promise<EncodedImage>;
  releaseImage(): void;
}

export interface ImageEncoder {
  /** `uri` is a file or data URI. Rejects when it is not a readable image. */
  loadImage(uri: string): Promise<LoadedImage>;
}
