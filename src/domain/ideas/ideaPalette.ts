import { convertHexToLab } from '../color/lab';
import type { Idea } from '../entities/idea';
import type { Marker } from '../entities/marker';
import { findNearestMarkers, getColorIndex } from '../matching/colorIndex';
import { applyPaletteRule, type IdeaColor } from './paletteRules';

export interface IdeaPalette {
  /** Empty when no marker is usable. */
  colors: readonly IdeaColor[];
  /** Always one colour per example colour. A marker repeats when the collection is too small. */
  illustrationHexes: readonly string[];
}

/** Returns `hex` itself when `usableMarkers` is empty. */
function findNearestHex(hex: string, usableMarkers: readonly Marker[]): string {
  const [match] = findNearestMarkers(getColorIndex(usableMarkers), convertHexToLab(hex), 1);
  return match ? match.marker.hex : hex;
}

/** `localDate` (`YYYY-MM-DD`) seeds the 'random' rule. Pass a stable `usableMarkers` array. */
export function createIdeaPalette(
  idea: Idea,
  usableMarkers: readonly Marker[],
  localDate: string,
): IdeaPalette {
  const colors = applyPaletteRule(idea, usableMarkers, localDate);
  const illustrationHexes =
    colors.length === idea.exampleHexes.length
      ? colors.map(({ marker }) => marker.hex)
      : idea.exampleHexes.map(hex => findNearestHex(hex, usableMarkers));
  return { colors, illustrationHexes };
}
