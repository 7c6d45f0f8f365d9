import { groupBy } from '../common/groupBy';
import { memoizeByReference } from '../common/memoize';
import { hasColor, type Marker } from '../entities/marker';
import { findNearestMarkers, getColorIndex } from '../matching/colorIndex';
import { isSameHueFamily } from '../matching/hueFamily';

/** The sign of the change in L*. */
export type StepDirection = typeof LIGHTER | typeof DARKER;
export const LIGHTER = 1;
export const DARKER = -1;

/** Returns the candidate that follows `marker` in a blend. `companion` is the blend's other member, if chosen. */
export type StepFinder = (
  marker: Marker,
  direction: StepDirection,
  candidates: readonly Marker[],
  companion?: Marker,
) => Marker | undefined;

/** A Copic code is a blending group ("B2", "W-") followed by a shade number that rises with darkness. */
const COPIC_CODE = /^([A-Z]+\d|[CNTW]-)(\d+)$/;
const COPIC_NUMBER_STEPS = [2, 3, 4];
const MIN_COPIC_LIGHTNESS_STEP = 3;

const MAX_HUE_DISTANCE = 25;
const MIN_LIGHTNESS_STEP = 5;
const MAX_LIGHTNESS_STEP = 25;
/** Whole L* steps, from the closest to 10 outwards. Within one tier the nearest colour wins. */
const LIGHTNESS_STEP_TIERS = [
  [9, 10, 11],
  [7, 8, 12, 13],
  [5, 6, 14, 15],
  [16, 17, 18, 19, 20],
  [21, 22, 23, 24, 25],
];

function parseCopicCode({
  brandId,
  code,
}: Marker): { group: string; shadeNumber: number } | undefined {
  const match = brandId === 'copic' ? COPIC_CODE.exec(code) : null;
  return match ? { group: match[1], shadeNumber: Number(match[2]) } : undefined;
}

const groupByCopicGroup = memoizeByReference((markers: readonly Marker[]) =>
  groupBy(markers, marker => parseCopicCode(marker)?.group),
);
const groupByLightness = memoizeByReference((markers: readonly Marker[]) =>
  groupBy(markers.filter(hasColor), marker => Math.round(marker.lab.l)),
);

/** Follows Copic's own numbering. */
export const findNumberedStep: StepFinder = (marker, direction, candidates) => {
  const copicCode = parseCopicCode(marker);
  if (!copicCode) {
    return undefined;
  }
  const groupMarkers = groupByCopicGroup(candidates).get(copicCode.group) ?? [];
  return COPIC_NUMBER_STEPS.flatMap(step =>
    groupMarkers.filter(
      candidate =>
        parseCopicCode(candidate)?.shadeNumber === copicCode.shadeNumber - direction * step,
    ),
  ).find(candidate => direction * (candidate.lab.l - marker.lab.l) >= MIN_COPIC_LIGHTNESS_STEP);
};

/** Estimates a step from hue and lightness. */
export const findEstimatedStep: StepFinder = (
  marker,
  direction,
  candidates,
  companion = marker,
) => {
  const markersByLightness = groupByLightness(candidates);

  function isValidStep(candidate: Marker): boolean {
    const step = direction * (candidate.lab.l - marker.lab.l);
    return (
      isSameHueFamily(marker, candidate, MAX_HUE_DISTANCE) &&
      isSameHueFamily(companion, candidate, MAX_HUE_DISTANCE) &&
      step >= MIN_LIGHTNESS_STEP &&
      step <= MAX_LIGHTNESS_STEP
    );
  }

  for (const tier of LIGHTNESS_STEP_TIERS) {
    const [nearestMatch] = tier
      .flatMap(wholeStep => {
        const stepMarkers = markersByLightness.get(
          Math.round(marker.lab.l) + direction * wholeStep,
        );
        return stepMarkers
          ? findNearestMarkers(getColorIndex(stepMarkers), marker.lab, 1, isValidStep)
          : [];
      })
      .sort((first, second) => first.deltaE - second.deltaE);
    if (nearestMatch) {
      return nearestMatch.marker;
    }
  }
  return undefined;
};
