import { groupBy } from '../common/groupBy';
import { selectPreferred } from '../common/selectPreferred';
import type { Marker } from '../entities/marker';
import { type Scheme, SCHEMES } from '../entities/palette';
import { canBuildPalettes } from '../palettes/paletteRules';
import { getDayIndex } from './dailyIdea';
import { sampleItems } from './sampleItems';

export interface PaletteSuggestion {
  base: Marker;
  scheme: Scheme;
}

/** A base with less chroma gives a palette whose hues are hard to distinguish. */
const MIN_PREFERRED_CHROMA = 30;

function selectBase(familyMarkers: Marker[], seed: number): Marker {
  const candidates = selectPreferred(familyMarkers, ({ lch }) => lch.c >= MIN_PREFERRED_CHROMA);
  return sampleItems(candidates, 1, seed)[0];
}

/** Returns a base marker and a scheme for each owned colour family. Both change with `localDate`. */
export function suggestPalettes(
  usableMarkers: readonly Marker[],
  localDate: string,
): PaletteSuggestion[] {
  if (!canBuildPalettes(usableMarkers)) {
    return [];
  }
  const dayIndex = getDayIndex(localDate);
  const families = [...groupBy(usableMarkers, ({ family }) => family).values()];
  return sampleItems(families, families.length, dayIndex).map((familyMarkers, index) => {
    const base = selectBase(familyMarkers, dayIndex * families.length + index);
    return {
      base,
      scheme: base.isGrey ? 'monochrome' : SCHEMES[(dayIndex + index) % SCHEMES.length],
    };
  });
}
