import { convertLinearRgbToLab, type Lab } from './lab';
import { type PixelImage, readLinearRgb } from './pixelImage';

export interface WeightedLab extends Lab {
  /** The number of pixels that this colour stands for. */
  weight: number;
}

/** Four bits for each of three channels. */
const BIN_COUNT = 1 << 12;

/** Returns the mean colour of each occupied RGB bin. Pixels that are less than half opaque are skipped. */
export function createHistogram(image: PixelImage): WeightedLab[] {
  const { data, channelCount, maxValue } = image;
  const dataLength = data.length;
  const shift = maxValue === 255 ? 4 : 12;
  const channelStep = channelCount < 3 ? 0 : 1;
  const hasAlpha = channelCount % 2 === 0;
  const pixelCounts = new Uint32Array(BIN_COUNT);
  const channelSums = new Float64Array(3 * BIN_COUNT);
  const occupiedBins: number[] = [];

  for (let offset = 0; offset < dataLength; offset += channelCount) {
    if (hasAlpha && data[offset + channelCount - 1] < maxValue / 2) {
      continue;
    }
    const red = data[offset];
    const green = data[offset + channelStep];
    const blue = data[offset + 2 * channelStep];
    const bin = ((red >> shift) << 8) | ((green >> shift) << 4) | (blue >> shift);
    if (pixelCounts[bin]++ === 0) {
      occupiedBins.push(bin);
    }
    channelSums[3 * bin] += red;
    channelSums[3 * bin + 1] += green;
    channelSums[3 * bin + 2] += blue;
  }

  // A one-pixel image in the colour space of `image`, through which each mean is converted.
  const meanPixel = { ...image, width: 1, height: 1, channelCount: 3, data: new Uint16Array(3) };
  return occupiedBins.map(bin => {
    const weight = pixelCounts[bin];
    for (let channel = 0; channel < 3; channel++) {
      meanPixel.data[channel] = Math.round(channelSums[3 * bin + channel] / weight);
    }
    const { l, a, b } = convertLinearRgbToLab(readLinearRgb(meanPixel, 0));
    return { l, a, b, weight };
  });
}
