import { calculateDeltaE } from '../color/deltaE';
import type { Lab } from '../color/lab';
import { convertLabToLch } from '../color/lch';
import type { Marker, MarkerMatch } from '../entities/marker';

// The inner loop of findNearestMarkers. docs/color-rules.md derives its lower bound of CIEDE2000.

/** A colour with the terms of the lower bound. `marker` is undefined for the target. */
export interface BoundedColor<MarkerType> extends Lab {
  chroma: number;
  /** The sum for two colours is at least S_L. */
  lightnessScale: number;
  /** The signed hue angle from BLUE_HUE, −180 to 180 degrees. */
  blueOffset: number;
  marker: MarkerType;
}

export interface NearestSearch {
  target: BoundedColor<undefined>;
  resultCount: number;
  isCandidate?: (marker: Marker) => boolean;
  /** The best matches so far, by ascending deltaE. */
  matches: MarkerMatch[];
  /** The squared deltaE that an entry has to stay below to join `matches`. */
  squaredCutoff: number;
}

/** The hue at which the rotation term R_T peaks. */
const BLUE_HUE = 275;
/** Lower bounds of 1 − |R_T| / 2, for a mean hue within 55° of BLUE_HUE and for any other. */
const BLUE_ROTATION_FACTOR = 0.1339;
const OTHER_ROTATION_FACTOR = 0.94;
const MAX_SQUARED_BLUE_OFFSET_SUM = (2 * 55) ** 2;

export function createBoundedColor<MarkerType>(
  lab: Lab,
  marker: MarkerType,
): BoundedColor<MarkerType> {
  const { l, c, h } = convertLabToLch(lab);
  const lightnessScale = 0.5 + 0.0075 * Math.abs(l - 50);
  const blueOffset = ((h - BLUE_HUE + 540) % 360) - 180;
  return { l, a: lab.a, b: lab.b, chroma: c, lightnessScale, blueOffset, marker };
}

/** Returns a lower bound of the squared lightness term. It grows with |ΔL|. */
export function calculateLightnessBound(
  first: BoundedColor<unknown>,
  second: BoundedColor<unknown>,
): number {
  const bound = (first.l - second.l) / (first.lightnessScale + second.lightnessScale);
  return bound * bound;
}

/** Inserts `match` in order, dropping the worst match beyond `resultCount`. */
function insertMatch(search: NearestSearch, match: MarkerMatch): void {
  const { matches, resultCount } = search;
  let index = matches.length < resultCount ? matches.length : resultCount - 1;
  while (index > 0 && matches[index - 1].deltaE > match.deltaE) {
    matches[index] = matches[index - 1];
    index--;
  }
  matches[index] = match;
  if (matches.length === resultCount) {
    const { deltaE } = matches[resultCount - 1];
    search.squaredCutoff = deltaE * deltaE;
  }
}

/** Offers `entries` from `startIndex` up to, but excluding, `endIndex` to `search`. */
export function searchEntries(
  search: NearestSearch,
  entries: readonly BoundedColor<Marker>[],
  startIndex: number,
  endIndex: number,
): void {
  const { target, isCandidate } = search;
  const { a, b, chroma, blueOffset } = target;
  for (let index = startIndex; index < endIndex; index++) {
    const entry = entries[index];
    const entryChroma = entry.chroma;
    const chromaSum = chroma + entryChroma;
    const chromaTerm = (entryChroma - chroma) / (1.288 + 0.0225 * chromaSum);
    const hueScale = 1.152 + 0.0119 * chromaSum;
    const squaredHueTerm =
      (2 * (chroma * entryChroma - a * entry.a - b * entry.b)) / (hueScale * hueScale);
    const offsetSum = blueOffset + entry.blueOffset;
    const rotationFactor =
      offsetSum * offsetSum > MAX_SQUARED_BLUE_OFFSET_SUM
        ? OTHER_ROTATION_FACTOR
        : BLUE_ROTATION_FACTOR;
    const lightnessBudget =
      search.squaredCutoff - rotationFactor * (chromaTerm * chromaTerm + squaredHueTerm);

    if (
      lightnessBudget >= 0 &&
      lightnessBudget >= calculateLightnessBound(target, entry) &&
      (!isCandidate || isCandidate(entry.marker))
    ) {
      const deltaE = calculateDeltaE(target, entry);
      if (deltaE * deltaE < search.squaredCutoff) {
        insertMatch(search, { marker: entry.marker, deltaE });
      }
    }
  }
}
