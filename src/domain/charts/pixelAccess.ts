import { type ImagePoint, type PixelImage, readLinearRgb } from '../color/pixelImage';
import { calculateLuminance, type Rgb } from '../color/srgb';
import { clamp } from '../common/clamp';

/** Black print reflects less than this share of the paper's light, even with some glare. */
const MAX_PRINT_REFLECTANCE = 0.45;

/** Returns the one pixel at `point` in linear sRGB. A point outside the image reads its edge. */
export function readPixelAt(image: PixelImage, { x, y }: ImagePoint): Rgb {
  const column = clamp(Math.floor(x * image.width), 0, image.width - 1);
  const row = clamp(Math.floor(y * image.height), 0, image.height - 1);
  return readLinearRgb(image, row * image.width + column);
}

/** True when `point` is as dark as black print, compared with the paper at `paperPoint`. */
export function isBlackPrint(
  image: PixelImage,
  point: ImagePoint,
  paperPoint: ImagePoint,
): boolean {
  return (
    calculateLuminance(readPixelAt(image, point)) <
    calculateLuminance(readPixelAt(image, paperPoint)) * MAX_PRINT_REFLECTANCE
  );
}
