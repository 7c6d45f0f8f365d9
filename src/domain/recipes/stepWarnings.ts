import type { Marker } from '../entities/marker';

export interface MarkerPair {
  source: Marker;
  marker: Marker;
}

export interface StepWarning {
  /** How this step's marker compares with the marker of `otherStep`, unlike their sources. */
  kind: 'lighter' | 'darker' | 'duplicate';
  otherStep: MarkerPair;
}

/** Sources closer than this in L* have no visible order that a translation could reverse. */
const MIN_REVERSAL_LIGHTNESS_STEP = 3;

function compareSteps(step: MarkerPair, otherStep: MarkerPair): StepWarning | undefined {
  if (step.marker.inkId === otherStep.marker.inkId) {
    return { kind: 'duplicate', otherStep };
  }
  const sourceDifference = step.source.lab.l - otherStep.source.lab.l;
  const markerDifference = step.marker.lab.l - otherStep.marker.lab.l;
  const isReversed =
    Math.abs(sourceDifference) >= MIN_REVERSAL_LIGHTNESS_STEP &&
    sourceDifference * markerDifference < 0;
  return isReversed ? { kind: markerDifference > 0 ? 'lighter' : 'darker', otherStep } : undefined;
}

/** Returns a warning about the last of `earlierSteps` that `step` reverses or repeats. */
export function findStepWarning(
  step: MarkerPair,
  earlierSteps: readonly MarkerPair[],
): StepWarning | undefined {
  return earlierSteps.flatMap(otherStep => compareSteps(step, otherStep) ?? []).pop();
}
