import type { Lab } from '../color/lab';
import { memoizeByReference } from '../common/memoize';
import { uniqueBy } from '../common/uniqueBy';
import { hasColor, type Marker, type MarkerMatch } from '../entities/marker';
import {
  type BoundedColor,
  calculateLightnessBound,
  createBoundedColor,
  type NearestSearch,
  searchEntries,
} from './nearestSearch';

/** One entry per ink, sorted by ascending L*. */
export type ColorIndex = readonly BoundedColor<Marker>[];

/** How many entries are searched in one direction before turning to the other. */
const BLOCK_SIZE = 16;

/** Blenders are skipped, and of several markers with one ink only the first is indexed. */
export function createColorIndex(markers: readonly Marker[]): ColorIndex {
  return uniqueBy(markers.filter(hasColor), ({ inkId }) => inkId)
    .map(marker => createBoundedColor(marker.lab, marker))
    .sort((first, second) => first.l - second.l);
}

/** Like createColorIndex, cached per array. */
export const getColorIndex = memoizeByReference(createColorIndex);

/** Returns the index of the first entry whose L* is at least `lightness`. */
function findLightnessIndex(colorIndex: ColorIndex, lightness: number): number {
  let low = 0;
  let high = colorIndex.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (colorIndex[middle].l < lightness) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Returns the `resultCount` markers nearest to `targetLab` by exact CIEDE2000, nearest first.
 * With `isCandidate`, only the markers that satisfy it are considered.
 *
 * The searched range grows outwards from the target's L* until lightness alone excludes the rest.
 */
export function findNearestMarkers(
  colorIndex: ColorIndex,
  targetLab: Lab,
  resultCount: number,
  isCandidate?: (marker: Marker) => boolean,
): MarkerMatch[] {
  const target = createBoundedColor(targetLab, undefined);
  const search: NearestSearch = {
    target,
    resultCount,
    isCandidate,
    matches: [],
    squaredCutoff: Infinity,
  };
  const entryCount = colorIndex.length;
  let startIndex = findLightnessIndex(colorIndex, target.l);
  let endIndex = startIndex;
  let hasGrown = resultCount > 0;

  while (hasGrown) {
    hasGrown = false;
    if (
      endIndex < entryCount &&
      calculateLightnessBound(target, colorIndex[endIndex]) <= search.squaredCutoff
    ) {
      const blockStart = endIndex;
      endIndex = Math.min(entryCount, endIndex + BLOCK_SIZE);
      searchEntries(search, colorIndex, blockStart, endIndex);
      hasGrown = true;
    }
    if (
      startIndex > 0 &&
      calculateLightnessBound(target, colorIndex[startIndex - 1]) <= search.squaredCutoff
    ) {
      const blockEnd = startIndex;
      startIndex = Math.max(0, startIndex - BLOCK_SIZE);
      searchEntries(search, colorIndex, startIndex, blockEnd);
      hasGrown = true;
    }
  }
  return search.matches;
}
