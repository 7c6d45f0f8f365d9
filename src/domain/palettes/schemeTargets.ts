import { limitChromaToGamut } from '../color/gamut';
import type { Lab } from '../color/lab';
import { convertLchToLab } from '../color/lch';
import type { Marker } from '../entities/marker';
import type { Scheme } from '../entities/palette';
import { getMinChromaticChroma } from './snapTargets';

/** Rotations of the base hue in LCh, in degrees and in display order. */
export const SCHEME_HUE_OFFSETS: Record<Scheme, readonly number[]> = {
  complementary: [0, 180],
  analogous: [-30, 0, 30],
  triad: [0, 120, 240],
  split: [0, 150, 210],
  tetrad: [0, 90, 180, 270],
  monochrome: [0],
};

const LIGHTNESS_STEP = 15;
const MIN_LIGHTNESS = 15;
const MAX_LIGHTNESS = 97;
const STEP_MULTIPLES = [1, -1, 2, -2, 3, -3, 4, -4, 5, -5];

/** Returns `baseLightness`, then the steps within range, nearest first and starting in `direction`. */
function listLightnesses(baseLightness: number, direction: 1 | -1): number[] {
  const steps = STEP_MULTIPLES.map(
    multiple => baseLightness + direction * multiple * LIGHTNESS_STEP,
  );
  return [baseLightness, ...steps.filter(l => l >= MIN_LIGHTNESS && l <= MAX_LIGHTNESS)];
}

/** Keeps the chroma of `base` as far as sRGB allows. A target of a non-grey base stays chromatic. */
function createTargetLab(base: Marker, l: number, hueOffset: number): Lab {
  if (l === base.lab.l && hueOffset === 0) {
    return base.lab;
  }
  const h = base.lch.h + hueOffset;
  const minChroma = base.isGrey ? 0 : getMinChromaticChroma(l) + 1;
  return convertLchToLab({
    l,
    c: Math.max(minChroma, limitChromaToGamut({ l, c: base.lch.c, h })),
    h,
  });
}

/**
 * Returns at most `colorCount` targets, including the colour of `base`: each hue of `scheme`, then
 * lighter and darker steps of those hues. They are ordered by hue, then from light to dark.
 * A grey has no hue to rotate, so it gets lightness steps only.
 */
export function createSchemeTargets(base: Marker, scheme: Scheme, colorCount: number): Lab[] {
  return SCHEME_HUE_OFFSETS[base.isGrey ? 'monochrome' : scheme]
    .flatMap((hueOffset, hueIndex) =>
      listLightnesses(base.lab.l, hueIndex % 2 === 0 ? 1 : -1).map((l, stepIndex) => ({
        l,
        hueOffset,
        stepIndex,
      })),
    )
    .sort(
      (first, second) =>
        first.stepIndex - second.stepIndex ||
        Math.abs(first.hueOffset) - Math.abs(second.hueOffset),
    )
    .slice(0, colorCount)
    .sort((first, second) => first.hueOffset - second.hueOffset || second.l - first.l)
    .map(({ l, hueOffset }) => createTargetLab(base, l, hueOffset));
}
