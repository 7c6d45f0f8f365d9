import type { WeightedLab } from '../color/histogram';
import { findCentroids } from '../color/kMeans';
import { convertLinearRgbToLab } from '../color/lab';
import { type PixelImage, readAlpha, readLinearRgb } from '../color/pixelImage';
import type { Rgb } from '../color/srgb';
import { correctLighting } from '../color/whiteBalance';

/** A photo reduced to coarse cells and a list of distinct colours. */
export interface PhotoGrid {
  width: number;
  height: number;
  /** Each cell's index in `colors`, row by row, or TRANSPARENT_CELL. */
  colorIndexes: number[];
  /** Weighted by their number of cells. */
  colors: WeightedLab[];
  /** The k-means centroids of `colors`. */
  mainColors: WeightedLab[];
}

const TRANSPARENT_CELL = -1;
/** The number of cells along the longer side. */
const GRID_SIZE = 160;
const MAIN_COLOR_COUNT = 24;
const CHANNEL_LEVEL_COUNT = 24;

/** The square root spaces the levels about evenly in perceived brightness. */
function quantizeChannel(linearChannel: number): number {
  return linearChannel > 0 ? (Math.sqrt(linearChannel) * CHANNEL_LEVEL_COUNT) | 0 : 0;
}

/** `paperRgb` is the white reference of a lighting correction. */
export function createPhotoGrid(image: PixelImage, paperRgb?: Rgb): PhotoGrid {
  const cellSize = Math.max(1, image.width / GRID_SIZE, image.height / GRID_SIZE);
  const width = Math.ceil(image.width / cellSize);
  const height = Math.ceil(image.height / cellSize);
  const colors: WeightedLab[] = [];
  const colorIndexes: number[] = [];
  const colorIndexesByBin = new Map<number, number>();

  function addPixel(pixelIndex: number): number {
    const pixelRgb = readLinearRgb(image, pixelIndex);
    const rgb = paperRgb ? correctLighting(pixelRgb, paperRgb) : pixelRgb;
    const bin =
      (quantizeChannel(rgb.r) << 12) | (quantizeChannel(rgb.g) << 6) | quantizeChannel(rgb.b);
    let colorIndex = colorIndexesByBin.get(bin);
    if (colorIndex === undefined) {
      const { l, a, b } = convertLinearRgbToLab(rgb);
      colorIndex = colors.length;
      colors.push({ l, a, b, weight: 0 });
      colorIndexesByBin.set(bin, colorIndex);
    }
    colors[colorIndex].weight++;
    return colorIndex;
  }

  for (let row = 0; row < height; row++) {
    const rowOffset = Math.floor((row * image.height) / height) * image.width;
    for (let column = 0; column < width; column++) {
      const pixelIndex = rowOffset + Math.floor((column * image.width) / width);
      colorIndexes.push(
        readAlpha(image, pixelIndex) < 0.5 ? TRANSPARENT_CELL : addPixel(pixelIndex),
      );
    }
  }
  return {
    width,
    height,
    colorIndexes,
    colors,
    mainColors: findCentroids(colors, MAIN_COLOR_COUNT),
  };
}
