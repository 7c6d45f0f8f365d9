import { convertHexToLab, convertLabToHex } from '../color/lab';
import { rotateHue } from '../color/lch';
import { calculateSum } from '../common/statistics';
import type { Idea } from '../entities/idea';
import type { Marker } from '../entities/marker';
import { getMatchQuality } from '../matching/matchQuality';
import { snapTargets } from '../palettes/snapTargets';
import { getDayIndex } from './dailyIdea';
import { sampleItems } from './sampleItems';

export interface IdeaColor {
  marker: Marker;
  /** The colour that the rule asked for and its difference from `marker`, for rules that have one. */
  target?: { hex: string; deltaE: number };
}

type SnappedColor = Required<IdeaColor>;

/** In degrees. */
const ALTERNATIVE_HUE_OFFSETS = [45, 90, 135, 180, 225, 270, 315];

export function isPoorMatch({ target }: IdeaColor): boolean {
  return target !== undefined && getMatchQuality(target.deltaE) === 'noGoodMatch';
}

function selectNearest(hexes: readonly string[], usableMarkers: readonly Marker[]): SnappedColor[] {
  return snapTargets(hexes.map(convertHexToLab), usableMarkers).flatMap((match, index) =>
    match ? [{ marker: match.marker, target: { hex: hexes[index], deltaE: match.deltaE } }] : [],
  );
}

function sumDeltaE(colors: readonly SnappedColor[]): number {
  return calculateSum(colors.map(({ target }) => target.deltaE));
}

/** Keeps the hue of `hexes` unless it has a poor match and another hue matches better. */
function selectShades(hexes: readonly string[], usableMarkers: readonly Marker[]): IdeaColor[] {
  let shades = selectNearest(hexes, usableMarkers);
  if (shades.some(isPoorMatch)) {
    for (const hueOffset of ALTERNATIVE_HUE_OFFSETS) {
      const rotatedHexes = hexes.map(hex =>
        convertLabToHex(rotateHue(convertHexToLab(hex), hueOffset)),
      );
      const rotatedShades = selectNearest(rotatedHexes, usableMarkers);
      if (sumDeltaE(rotatedShades) < sumDeltaE(shades)) {
        shades = rotatedShades;
      }
    }
  }
  return shades.sort((first, second) => second.marker.lab.l - first.marker.lab.l);
}

function selectLightnessRange(count: number, usableMarkers: readonly Marker[]): Marker[] {
  const lightnessValues = usableMarkers.map(({ lab }) => lab.l);
  const maxLightness = Math.max(...lightnessValues);
  const lightnessStep = (maxLightness - Math.min(...lightnessValues)) / (count - 1);
  const remainingMarkers = [...usableMarkers];
  return Array.from({ length: Math.min(count, usableMarkers.length) }, (_, stepIndex) => {
    const targetLightness = maxLightness - stepIndex * lightnessStep;
    const distances = remainingMarkers.map(({ lab }) => Math.abs(lab.l - targetLightness));
    const [marker] = remainingMarkers.splice(distances.indexOf(Math.min(...distances)), 1);
    return marker;
  }).sort((first, second) => second.lab.l - first.lab.l);
}

/** Returns one distinct marker per example colour, or every usable marker when there are fewer. */
export function applyPaletteRule(
  { paletteRule, exampleHexes }: Idea,
  usableMarkers: readonly Marker[],
  localDate: string,
): IdeaColor[] {
  const count = exampleHexes.length;
  switch (paletteRule) {
    case 'nearest':
      return selectNearest(exampleHexes, usableMarkers);
    case 'shades':
      return selectShades(exampleHexes, usableMarkers);
    case 'lightnessRange':
      return selectLightnessRange(count, usableMarkers).map(marker => ({ marker }));
    case 'random': {
      // With the date alone as the seed, a smaller selection would be a prefix of a larger one.
      const seed = getDayIndex(localDate) * count;
      return sampleItems(usableMarkers, count, seed).map(marker => ({ marker }));
    }
  }
}
