import { calculateDeltaE } from '../color/deltaE';
import type { Marker, MarkerMatch } from '../entities/marker';
import { findNearestMarkers, getColorIndex } from '../matching/colorIndex';
import { type BoundedColor, calculateLightnessBound } from '../matching/nearestSearch';

export interface PurchaseSuggestion {
  marker: Marker;
  /** The usable marker that is nearest to `marker` today. */
  nearestMatch: MarkerMatch;
  /** How many other inks of the range get a nearer match from this purchase. */
  improvedInkCount: number;
}

/** An ink of the range. It is both a colour to be matched and a candidate for purchase. */
interface RangeEntry {
  color: BoundedColor<Marker>;
  nearestMatch: MarkerMatch;
  /** The difference from the nearest marker that is usable or already suggested. */
  remainingDeltaE: number;
  /** The other entries that are nearer to this ink than to any usable marker. */
  neighbors: { entry: RangeEntry; deltaE: number }[];
}

const SUGGESTION_COUNT = 10;

/** Compares `entries[firstIndex]` with each later entry. `entries` is sorted by ascending L*. */
function linkNeighbors(entries: readonly RangeEntry[], firstIndex: number): void {
  const first = entries[firstIndex];
  for (let secondIndex = firstIndex + 1; secondIndex < entries.length; secondIndex++) {
    const second = entries[secondIndex];
    const maxDeltaE = Math.max(first.remainingDeltaE, second.remainingDeltaE);
    if (calculateLightnessBound(first.color, second.color) >= maxDeltaE * maxDeltaE) {
      continue;
    }
    const deltaE = calculateDeltaE(first.color, second.color);
    if (deltaE < second.remainingDeltaE) {
      first.neighbors.push({ entry: second, deltaE });
    }
    if (deltaE < first.remainingDeltaE) {
      second.neighbors.push({ entry: first, deltaE });
    }
  }
}

/** Returns how much buying `candidate` would reduce the sum of every `remainingDeltaE`. */
function calculateGain(candidate: RangeEntry): number {
  let gain = candidate.remainingDeltaE;
  for (const { entry, deltaE } of candidate.neighbors) {
    if (deltaE < entry.remainingDeltaE) {
      gain += entry.remainingDeltaE - deltaE;
    }
  }
  return gain;
}

function findBestCandidate(entries: readonly RangeEntry[]): RangeEntry | undefined {
  const gains = entries.map(calculateGain);
  const maxGain = Math.max(...gains);
  return maxGain > 0 ? entries[gains.indexOf(maxGain)] : undefined;
}

/** Lowers every `remainingDeltaE` as if `candidate` had been bought. */
function applyPurchase(candidate: RangeEntry): PurchaseSuggestion {
  const { color, nearestMatch, neighbors } = candidate;
  const improvedNeighbors = neighbors.filter(({ entry, deltaE }) => deltaE < entry.remainingDeltaE);
  for (const { entry, deltaE } of improvedNeighbors) {
    entry.remainingDeltaE = deltaE;
  }
  candidate.remainingDeltaE = 0;
  return { marker: color.marker, nearestMatch, improvedInkCount: improvedNeighbors.length };
}

/**
 * Repeatedly picks the ink that most reduces the summed deltaE from each of `rangeInks` to its
 * nearest usable or already picked marker. Without `usableMarkers` there is nothing to reduce.
 *
 * A large range takes several frames, so the generator yields between short steps.
 */
export function* suggestPurchases(
  rangeInks: readonly Marker[],
  usableMarkers: readonly Marker[],
): Generator<void, PurchaseSuggestion[]> {
  if (usableMarkers.length === 0) {
    return [];
  }
  const usableIndex = getColorIndex(usableMarkers);
  const entries: RangeEntry[] = [];
  for (const color of getColorIndex(rangeInks)) {
    const [nearestMatch] = findNearestMarkers(usableIndex, color, 1);
    // An ink that is matched exactly can neither improve nor be improved.
    if (nearestMatch.deltaE > 0) {
      entries.push({ color, nearestMatch, remainingDeltaE: nearestMatch.deltaE, neighbors: [] });
    }
    yield;
  }
  for (let entryIndex = 0; entryIndex < entries.length; entryIndex++) {
    linkNeighbors(entries, entryIndex);
    yield;
  }

  const suggestions: PurchaseSuggestion[] = [];
  while (suggestions.length < SUGGESTION_COUNT) {
    const candidate = findBestCandidate(entries);
    if (!candidate) {
      break;
    }
    suggestions.push(applyPurchase(candidate));
    yield;
  }
  return suggestions;
}
