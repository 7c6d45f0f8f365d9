import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import type { EncodedImage, ImageEncoder, ImageSize } from '../../domain/ports/imageEncoder';
import { convertUriToPath } from './fileUri';

const SAVE_OPTIONS = {
  jpeg: { format: SaveFormat.JPEG, compress: 0.9, base64: true },
  png: { format: SaveFormat.PNG, base64: true },
};

async function renderContext(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeImage(
  image: ImageRef,
  size: ImageSize,
  format: 'jpeg' | 'png',
): Promise<EncodedImage> {
  const resizedImage = await renderContext(ImageManipulator.manipulate(image).resize(size));
  try {
    const { uri, base64 = '' } = await resizedImage.saveAsync(SAVE_OPTIONS[format]);
    return { path: convertUriToPath(uri), base64 };
  } finally {
    resizedImage.release();
  }
}

export const imageEncoder: ImageEncoder = {
  async loadImage(uri) {
    const image = await renderContext(ImageManipulator.manipulate(uri));
    return {
      width: image.width,
      height: image.height,
      encodeImage: (size, format) => encodeImage(image, size, format),
      releaseImage: () => image.release(),
    };
  },
};
