import type { Rgb } from '../color/srgb';

/** The largest difference of a channel's square root that is not an outlier: about 18 of 255 levels. */
const INLIER_TOLERANCE = 0.07;

/** The square root spaces linear light about evenly to the eye. Wide-gamut channels can be negative. */
function isChannelSimilar(first: number, second: number): boolean {
  return (
    Math.abs(Math.sqrt(Math.max(0, first)) - Math.sqrt(Math.max(0, second))) <= INLIER_TOLERANCE
  );
}

/** Compares two linear RGB colours within INLIER_TOLERANCE. */
export function isColorSimilar(first: Rgb, second: Rgb): boolean {
  return (
    isChannelSimilar(first.r, second.r) &&
    isChannelSimilar(first.g, second.g) &&
    isChannelSimilar(first.b, second.b)
  );
}

export function calculateMeanRgb(pixels: readonly Rgb[]): Rgb {
  const mean = { r: 0, g: 0, b: 0 };
  for (const { r, g, b } of pixels) {
    mean.r += r / pixels.length;
    mean.g += g / pixels.length;
    mean.b += b / pixels.length;
  }
  return mean;
}

/** Returns the mean of the linear RGB `pixels` that resemble the one at `brightnessQuantile` (0–1). */
export function calculateInlierMean(pixels: readonly Rgb[], brightnessQuantile: number): Rgb {
  const sortedPixels = [...pixels].sort(
    (first, second) => first.r + first.g + first.b - (second.r + second.g + second.b),
  );
  const reference = sortedPixels[Math.round((pixels.length - 1) * brightnessQuantile)];
  return calculateMeanRgb(pixels.filter(pixel => isColorSimilar(pixel, reference)));
}
