import { calculateDeltaE } from '../color/deltaE';
import { createHistogram, type WeightedLab } from '../color/histogram';
import { calculateCentroid, findCentroids } from '../color/kMeans';
import type { Lab } from '../color/lab';
import type { PixelImage } from '../color/pixelImage';
import { uniqueBy } from '../common/uniqueBy';
import type { Marker } from '../entities/marker';
import { findNearestMarkers, getColorIndex } from '../matching/colorIndex';

/** The longer side, in pixels, of the image that colours are extracted from. */
export const PHOTO_ANALYSIS_SIZE = 64;

/** The values of k, with the default first. */
const CLUSTER_COUNTS = [5, 2, 3, 4, 6, 7, 8];
const MERGE_MAX_DELTA_E = 5;

function compareByWeight(first: WeightedLab, second: WeightedLab): number {
  return second.weight - first.weight;
}

/** Returns at most `clusterCount` colours, largest area first. Centroids within MERGE_MAX_DELTA_E are merged. */
export function extractMainColors(histogram: readonly WeightedLab[], clusterCount: number): Lab[] {
  const colors: WeightedLab[] = [];
  for (const centroid of findCentroids(histogram, clusterCount).sort(compareByWeight)) {
    const index = colors.findIndex(color => calculateDeltaE(color, centroid) <= MERGE_MAX_DELTA_E);
    if (index === -1) {
      colors.push(centroid);
    } else {
      colors[index] = calculateCentroid([colors[index], centroid]);
    }
  }
  return colors.sort(compareByWeight).map(({ l, a, b }) => ({ l, a, b }));
}

/** Returns the main colours of `image` for each of CLUSTER_COUNTS, so that the image can be discarded. */
export function extractPhotoLabSets(image: PixelImage): Lab[][] {
  const histogram = createHistogram(image);
  return CLUSTER_COUNTS.map(clusterCount => extractMainColors(histogram, clusterCount));
}

/** Keeps the first of the colours that share their nearest marker, then the first set of each size. */
export function mergeByNearestMarker(
  labSets: readonly Lab[][],
  usableMarkers: readonly Marker[],
): Lab[][] {
  const colorIndex = getColorIndex(usableMarkers);
  const mergedSets = labSets.map(labs =>
    uniqueBy(labs, lab => findNearestMarkers(colorIndex, lab, 1)[0]?.marker),
  );
  return uniqueBy(mergedSets, labs => labs.length);
}
