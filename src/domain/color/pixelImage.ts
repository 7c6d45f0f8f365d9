import { clamp } from '../common/clamp';
import { decodeGamma, LINEAR_BY_BYTE, type Matrix3, type Rgb, transformRgb } from './srgb';

/** Decoded pixels in row-major order, in the layout and colour space of their source file. */
export interface PixelImage {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray | Uint16Array;
  /** 1 grey, 2 grey and alpha, 3 RGB, 4 RGBA. */
  channelCount: number;
  /** 255 for 8-bit data, 65535 for 16-bit data. */
  maxValue: number;
  /** Converts the image's linear RGB to linear sRGB. Absent for an sRGB image. */
  srgbMatrix?: Matrix3;
}

/** A position in an image: (0, 0) is the top left corner and (1, 1) the bottom right. */
export interface ImagePoint {
  x: number;
  y: number;
}

/** A radius of 2 gives the 5×5 sample area. */
const SAMPLE_RADIUS = 2;

/** Returns the opacity (0–1) of the pixel at `pixelIndex` (row × width + column). */
export function readAlpha(
  { data, channelCount, maxValue }: PixelImage,
  pixelIndex: number,
): number {
  return channelCount % 2 === 0 ? data[(pixelIndex + 1) * channelCount - 1] / maxValue : 1;
}

function decodeChannel(value: number, maxValue: number): number {
  return maxValue === 255 ? LINEAR_BY_BYTE[value] : decodeGamma(value / maxValue);
}

/** Returns the pixel at `pixelIndex` in linear sRGB. Wide-gamut colours can lie outside 0–1. */
export function readLinearRgb(image: PixelImage, pixelIndex: number): Rgb {
  const { data, channelCount, maxValue, srgbMatrix } = image;
  const offset = pixelIndex * channelCount;
  const channelStep = channelCount < 3 ? 0 : 1;
  const linearRgb = {
    r: decodeChannel(data[offset], maxValue),
    g: decodeChannel(data[offset + channelStep], maxValue),
    b: decodeChannel(data[offset + 2 * channelStep], maxValue),
  };
  return srgbMatrix ? transformRgb(srgbMatrix, linearRgb) : linearRgb;
}

/**
 * Returns the alpha-weighted mean of the 5×5 pixels around `point` in linear sRGB. The area is
 * clipped at the image edges. A fully transparent area gives white, the colour shown behind it.
 */
export function sampleLinearRgb(image: PixelImage, point: ImagePoint): Rgb {
  const centerColumn = clamp(Math.floor(point.x * image.width), 0, image.width - 1);
  const centerRow = clamp(Math.floor(point.y * image.height), 0, image.height - 1);
  const lastColumn = Math.min(image.width - 1, centerColumn + SAMPLE_RADIUS);
  const lastRow = Math.min(image.height - 1, centerRow + SAMPLE_RADIUS);
  const sum = { r: 0, g: 0, b: 0 };
  let totalAlpha = 0;
  for (let row = Math.max(0, centerRow - SAMPLE_RADIUS); row <= lastRow; row++) {
    for (let column = Math.max(0, centerColumn - SAMPLE_RADIUS); column <= lastColumn; column++) {
      const pixelIndex = row * image.width + column;
      const alpha = readAlpha(image, pixelIndex);
      const { r, g, b } = readLinearRgb(image, pixelIndex);
      sum.r += r * alpha;
      sum.g += g * alpha;
      sum.b += b * alpha;
      totalAlpha += alpha;
    }
  }
  return totalAlpha > 0
    ? { r: sum.r / totalAlpha, g: sum.g / totalAlpha, b: sum.b / totalAlpha }
    : { r: 1, g: 1, b: 1 };
}
