import { calculateDeltaE } from '../color/deltaE';
import type { Lab } from '../color/lab';
import { calculateHueDistance, convertLabToLch } from '../color/lch';
import type { Marker, MarkerMatch } from '../entities/marker';
import { solveAssignment } from '../matching/assignment';
import { type ColorIndex, findNearestMarkers, getColorIndex } from '../matching/colorIndex';

export type MarkerPredicate = (marker: Marker) => boolean;

interface Candidate {
  match: MarkerMatch;
  cost: number;
}

const MAX_HUE_DISTANCE = 30;
/** Exceeds the total deltaE of any palette, so that the hue rule outranks deltaE. */
const WRONG_HUE_COST = 1e4;
const UNASSIGNED_COST = 1e7;

/** Returns the chroma from which a target counts as chromatic. Below it, a grey can be the best match. */
export function getMinChromaticChroma(lightness: number): number {
  return lightness >= 85 ? 8 : 15;
}

/** True for a non-grey marker within MAX_HUE_DISTANCE degrees of `hue`. */
function hasSimilarHue(marker: Marker, hue: number): boolean {
  return !marker.isGrey && calculateHueDistance(marker.lch.h, hue) <= MAX_HUE_DISTANCE;
}

/** Returns the hue rule for `targetLab`. Every marker satisfies that of a neutral target. */
export function createHuePredicate(targetLab: Lab): MarkerPredicate {
  const { l, c, h } = convertLabToLch(targetLab);
  return c >= getMinChromaticChroma(l) ? marker => hasSimilarHue(marker, h) : () => true;
}

/** Returns the cost that snapTargets minimizes, for one target and one marker. */
export function calculateSnapCost(targetLab: Lab, marker: Marker): number {
  const hueCost = createHuePredicate(targetLab)(marker) ? 0 : WRONG_HUE_COST;
  return calculateDeltaE(targetLab, marker.lab) + hueCost;
}

/** Returns the `count` cheapest candidates for `targetLab`, sorted by ascending cost. */
function listCandidates(
  colorIndex: ColorIndex,
  targetLab: Lab,
  count: number,
  isAllowed: MarkerPredicate,
): Candidate[] {
  const hasTargetHue = createHuePredicate(targetLab);
  const sameHueMatches = findNearestMarkers(
    colorIndex,
    targetLab,
    count,
    marker => hasTargetHue(marker) && isAllowed(marker),
  );
  const wrongHueMatches = findNearestMarkers(
    colorIndex,
    targetLab,
    count - sameHueMatches.length,
    marker => !hasTargetHue(marker) && isAllowed(marker),
  );
  return [
    ...sameHueMatches.map(match => ({ match, cost: match.deltaE })),
    ...wrongHueMatches.map(match => ({ match, cost: match.deltaE + WRONG_HUE_COST })),
  ];
}

/** Picks one entry of each shortlist, with no marker twice and the lowest total cost. */
function assignCandidates(shortlists: readonly Candidate[][]): (MarkerMatch | undefined)[] {
  const markers = [...new Set(shortlists.flat().map(({ match }) => match.marker))];
  const columnCount = Math.max(markers.length, shortlists.length);
  const costs = shortlists.map(shortlist => {
    const row = new Array<number>(columnCount).fill(UNASSIGNED_COST);
    for (const { match, cost } of shortlist) {
      row[markers.indexOf(match.marker)] = cost;
    }
    return row;
  });
  return solveAssignment(costs).map(
    (column, row) => shortlists[row].find(({ match }) => match.marker === markers[column])?.match,
  );
}

/**
 * Returns one of `usableMarkers` for each of `targetLabs`, with no ink twice and the lowest total
 * deltaE. A chromatic target prefers the markers of its own hue. An entry is undefined only when
 * fewer markers satisfy `isAllowed` than there are targets.
 *
 * The colour index is cached per array, so pass a stable `usableMarkers`.
 */
export function snapTargets(
  targetLabs: readonly Lab[],
  usableMarkers: readonly Marker[],
  isAllowed: MarkerPredicate = () => true,
): (MarkerMatch | undefined)[] {
  const colorIndex = getColorIndex(usableMarkers);

  function createShortlists(length: number): Candidate[][] {
    return targetLabs.map(targetLab => listCandidates(colorIndex, targetLab, length, isAllowed));
  }

  const bestMatches = createShortlists(1).map(shortlist => shortlist[0]?.match);
  if (new Set(bestMatches.map(match => match?.marker)).size === targetLabs.length) {
    return bestMatches;
  }
  // The other targets take at most n − 1 markers, so an optimum lies within each target's n best.
  return assignCandidates(createShortlists(targetLabs.length));
}
