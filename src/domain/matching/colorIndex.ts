import { calculateDeltaE } from '../color/deltaE';
import type { Lab } from '../color/lab';
import { memoizeByReference } from '../common/memoize';
import { hasColor, type Marker, type MarkerMatch } from '../entities/marker';

interface IndexEntry extends Lab {
  chroma: number;
  marker: Marker;
}

/** One entry per ink, sorted by ascending L*. */
export type ColorIndex = readonly IndexEntry[];

/** Lower bounds of 1 − |R_T| / 2. The rotation term R_T vanishes when both b* are positive. */
const MIN_ROTATION_FACTOR = 0.1339;
const MIN_ROTATION_FACTOR_FOR_POSITIVE_B = 0.9999;

/** Blenders are skipped, and of several markers with one ink only the first is indexed. */
export function createColorIndex(markers: readonly Marker[]): ColorIndex {
  const inkIds = new Set<string>();
  const entries: IndexEntry[] = [];
  for (const marker of markers) {
    if (hasColor(marker) && !inkIds.has(marker.inkId)) {
      const { l, a, b } = marker.lab;
      inkIds.add(marker.inkId);
      entries.push({ l, a, b, chroma: Math.sqrt(a * a + b * b), marker });
    }
  }
  return entries.sort((first, second) => first.l - second.l);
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

/** Inserts `match` into the sorted `matches`, dropping the last one beyond `maxLength`. */
function insertMatch(matches: MarkerMatch[], match: MarkerMatch, maxLength: number): void {
  let index = matches.length < maxLength ? matches.length : maxLength - 1;
  while (index > 0 && matches[index - 1].deltaE > match.deltaE) {
    matches[index] = matches[index - 1];
    index--;
  }
  matches[index] = match;
}

/**
 * Returns the `resultCount` markers nearest to `targetLab` by exact CIEDE2000, nearest first.
 * With `isCandidate`, only the markers that satisfy it are considered.
 *
 * The search moves outwards from the target's L* and evaluates the formula only for entries that
 * two lower bounds cannot exclude. docs/color-rules.md states the bounds.
 */
export function findNearestMarkers(
  colorIndex: ColorIndex,
  targetLab: Lab,
  resultCount: number,
  isCandidate?: (marker: Marker) => boolean,
): MarkerMatch[] {
  const { l, a, b } = targetLab;
  const targetChroma = Math.sqrt(a * a + b * b);
  const entryCount = colorIndex.length;
  const matches: MarkerMatch[] = [];
  let squaredCutoff = resultCount > 0 ? Infinity : -1;
  let lighterIndex = findLightnessIndex(colorIndex, l);
  let darkerIndex = lighterIndex - 1;
  let isLighterStep = false;

  while (darkerIndex >= 0 || lighterIndex < entryCount) {
    isLighterStep = darkerIndex < 0 || (!isLighterStep && lighterIndex < entryCount);
    const entry = colorIndex[isLighterStep ? lighterIndex++ : darkerIndex--];

    const meanOffset = (entry.l + l) / 2 - 50;
    const lightnessBound =
      (entry.l - l) / (1 + 0.015 * (meanOffset < 0 ? -meanOffset : meanOffset));
    const remainingBudget = squaredCutoff - lightnessBound * lightnessBound;
    if (remainingBudget < 0) {
      // The lightness bound grows with |ΔL|, so no further entry in this direction can qualify.
      if (isLighterStep) {
        lighterIndex = entryCount;
      } else {
        darkerIndex = -1;
      }
      continue;
    }

    const deltaA = entry.a - a;
    const deltaB = entry.b - b;
    const rotationFactor =
      b > 0 && entry.b > 0 ? MIN_ROTATION_FACTOR_FOR_POSITIVE_B : MIN_ROTATION_FACTOR;
    const maxChromaScale = 1.288 + 0.0225 * (targetChroma + entry.chroma);
    if (
      rotationFactor * (deltaA * deltaA + deltaB * deltaB) >
      remainingBudget * maxChromaScale * maxChromaScale
    ) {
      continue;
    }
    if (isCandidate && !isCandidate(entry.marker)) {
      continue;
    }

    const deltaE = calculateDeltaE(targetLab, entry.marker.lab);
    if (deltaE * deltaE < squaredCutoff) {
      insertMatch(matches, { marker: entry.marker, deltaE }, resultCount);
      if (matches.length === resultCount) {
        const cutoff = matches[resultCount - 1].deltaE;
        squaredCutoff = cutoff * cutoff;
      }
    }
  }
  return matches;
}
