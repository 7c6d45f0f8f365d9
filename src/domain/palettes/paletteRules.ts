import type { Catalog } from '../entities/catalog';
import { hasColor, type Marker } from '../entities/marker';
import type { Palette, PaletteColor } from '../entities/palette';
import type { Scene } from '../entities/scene';
import { isSameHueFamily } from '../matching/hueFamily';

/** What palettes are built from. */
export interface PaletteContext {
  catalog: Catalog;
  /** The colour index is cached per array, so pass a stable one. */
  usableMarkers: readonly Marker[];
  scenes: readonly Scene[];
}

/** Decides whether `marker` may be in a palette together with `otherMarkers`. */
export type CandidateRule = (marker: Marker, otherMarkers: readonly Marker[]) => boolean;

export const MIN_USABLE_MARKER_COUNT = 3;
const MIN_MONOCHROME_LIGHTNESS_GAP = 5;
const MAX_MONOCHROME_HUE_DISTANCE = 30;

export function canBuildPalettes(usableMarkers: readonly Marker[]): boolean {
  return usableMarkers.length >= MIN_USABLE_MARKER_COUNT;
}

/** Returns undefined for a palette without a base marker, or when the catalog lacks it. */
export function getBaseMarker({ baseMarkerId }: Palette, catalog: Catalog): Marker | undefined {
  return baseMarkerId === undefined ? undefined : catalog.markersById.get(baseMarkerId);
}

/** Returns the colours that only the user changes: locked ones, the base marker and blenders. */
export function listFixedColors(
  { colors, baseMarkerId }: Palette,
  catalog: Catalog,
): PaletteColor[] {
  return colors.filter(
    ({ markerId, isLocked }) =>
      isLocked ||
      markerId === baseMarkerId ||
      catalog.markersById.get(markerId)?.kind === 'blender',
  );
}

function hasDistinctInk(marker: Marker, otherMarkers: readonly Marker[]): boolean {
  return otherMarkers.every(({ inkId }) => inkId !== marker.inkId);
}

function hasDistinctLightness(marker: Marker, otherMarkers: readonly Marker[]): boolean {
  return otherMarkers.every(
    other =>
      !hasColor(other) || Math.abs(other.lab.l - marker.lab.l) >= MIN_MONOCHROME_LIGHTNESS_GAP,
  );
}

/** No palette repeats an ink. Lightness steps also stay in the base's hue and visibly apart. */
export function getCandidateRule(palette: Palette, catalog: Catalog): CandidateRule {
  const base = getBaseMarker(palette, catalog);
  if (base && (base.isGrey || palette.scheme === 'monochrome')) {
    return (marker, otherMarkers) =>
      isSameHueFamily(base, marker, MAX_MONOCHROME_HUE_DISTANCE) &&
      hasDistinctLightness(marker, otherMarkers);
  }
  return hasDistinctInk;
}
