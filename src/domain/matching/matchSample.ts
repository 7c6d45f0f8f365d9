import type { Lab } from '../color/lab';
import type { Marker, MarkerMatch } from '../entities/marker';
import { findNearestMarkers, getColorIndex } from './colorIndex';
import { CLOSE_MAX_DELTA_E } from './matchQuality';

const OWNED_MATCH_COUNT = 3;

export interface SampleMatches {
  ownedMatches: MarkerMatch[];
  /** Present when no usable marker is close and the catalog has a nearer one. */
  catalogMatch?: MarkerMatch;
}

export function matchSample(
  sampleLab: Lab,
  usableMarkers: readonly Marker[],
  catalogInks: readonly Marker[],
): SampleMatches {
  const ownedMatches = findNearestMarkers(
    getColorIndex(usableMarkers),
    sampleLab,
    OWNED_MATCH_COUNT,
  );
  const bestOwnedDeltaE = ownedMatches[0]?.deltaE ?? Infinity;
  if (bestOwnedDeltaE <= CLOSE_MAX_DELTA_E) {
    return { ownedMatches };
  }
  const [catalogMatch] = findNearestMarkers(getColorIndex(catalogInks), sampleLab, 1);
  return {
    ownedMatches,
    catalogMatch: catalogMatch.deltaE < bestOwnedDeltaE ? catalogMatch : undefined,
  };
}
