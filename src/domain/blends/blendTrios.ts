import { averageLabs } from '../color/lab';
import type { Marker } from '../entities/marker';
import {
  DARKER,
  findEstimatedStep,
  findNumberedStep,
  LIGHTER,
  type StepFinder,
} from './blendSteps';

export interface BlendTrio {
  /** Light, mid and dark. */
  markers: Marker[];
  /** False when the trio follows the maker's own numbering. */
  isEstimate: boolean;
  /** The one member that the user has to buy or refill. */
  missingMarker?: Marker;
}

/** The candidates for the first and the second marker that is added to the base. */
type CandidatePair = [readonly Marker[], readonly Marker[]];

/** The steps that put the base in the middle, at the light end and at the dark end, in order of preference. */
const DIRECTION_PAIRS = [
  [LIGHTER, DARKER],
  [DARKER, DARKER],
  [LIGHTER, LIGHTER],
] as const;

function buildTrio(
  base: Marker,
  findStep: StepFinder,
  [firstCandidates, secondCandidates]: CandidatePair,
): BlendTrio | undefined {
  for (const [firstDirection, secondDirection] of DIRECTION_PAIRS) {
    const first = findStep(base, firstDirection, firstCandidates);
    if (first) {
      const [origin, companion] =
        firstDirection === secondDirection ? [first, base] : [base, first];
      const second = findStep(origin, secondDirection, secondCandidates, companion);
      if (second) {
        return {
          markers: [base, first, second].sort((one, other) => other.lab.l - one.lab.l),
          isEstimate: findStep === findEstimatedStep,
        };
      }
    }
  }
  return undefined;
}

function findFirstTrio(base: Marker, candidatePairs: CandidatePair[]): BlendTrio | undefined {
  for (const findStep of [findNumberedStep, findEstimatedStep]) {
    for (const candidatePair of candidatePairs) {
      const trio = buildTrio(base, findStep, candidatePair);
      if (trio) {
        return trio;
      }
    }
  }
  return undefined;
}

/**
 * Returns the best trio of `base` and two usable markers. When there is none, it returns a trio
 * that one of `brandInks` would complete.
 */
export function findBlendTrio(
  base: Marker,
  usableMarkers: readonly Marker[],
  brandInks: readonly Marker[],
): BlendTrio | undefined {
  const ownedTrio = findFirstTrio(base, [[usableMarkers, usableMarkers]]);
  if (ownedTrio) {
    return ownedTrio;
  }
  const trio = findFirstTrio(base, [
    [usableMarkers, brandInks],
    [brandInks, usableMarkers],
  ]);
  if (!trio) {
    return undefined;
  }
  // `brandInks` may name a usable ink by its marker in another series.
  const markers = trio.markers.map(
    marker => usableMarkers.find(({ inkId }) => inkId === marker.inkId) ?? marker,
  );
  return {
    ...trio,
    markers,
    missingMarker: markers.find(
      marker => marker.inkId !== base.inkId && !usableMarkers.includes(marker),
    ),
  };
}

function getTrioRank({ missingMarker, isEstimate }: BlendTrio): number {
  return (missingMarker ? 2 : 0) + (isEstimate ? 1 : 0);
}

/** Returns how far the middle marker's a* and b* lie from halfway between the ends. 0 is an even blend. */
function calculateUnevenness({ markers: [light, mid, dark] }: BlendTrio): number {
  const halfway = averageLabs(light.lab, dark.lab);
  return Math.hypot(mid.lab.a - halfway.a, mid.lab.b - halfway.b);
}

/**
 * Returns the distinct trios of `baseMarkers`: the maker's first, then estimates, then incomplete
 * ones, each from the most even blend.
 * It yields after each marker, because hundreds of them take several frames.
 */
export function* collectBlendTrios(
  baseMarkers: readonly Marker[],
  usableMarkers: readonly Marker[],
  inksByBrandId: ReadonlyMap<string, readonly Marker[]>,
): Generator<void, BlendTrio[]> {
  const triosByKey = new Map<string, BlendTrio>();
  for (const base of baseMarkers) {
    const trio = findBlendTrio(base, usableMarkers, inksByBrandId.get(base.brandId) ?? []);
    if (trio) {
      triosByKey.set(trio.markers.map(({ id }) => id).join(), trio);
    }
    yield;
  }
  return [...triosByKey.values()].sort(
    (first, second) =>
      getTrioRank(first) - getTrioRank(second) ||
      calculateUnevenness(first) - calculateUnevenness(second),
  );
}
