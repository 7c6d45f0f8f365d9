import { resolveMarker } from '../catalog/resolveMarker';
import type { Lab } from '../color/lab';
import type { Catalog } from '../entities/catalog';
import { hasColor, type Marker } from '../entities/marker';
import type { Palette, PaletteColor } from '../entities/palette';
import { findNearestMarkers, getColorIndex } from '../matching/colorIndex';
import { listMarkers } from './paletteColors';
import type { PaletteContext } from './paletteRules';
import type { MarkerPredicate } from './snapTargets';

/** A coral red, which gives every scheme distinct hues. */
const DEFAULT_BASE_LAB = { l: 62, a: 48, b: 38 };

function createUnusedPredicate(palette: Palette, catalog: Catalog): MarkerPredicate {
  const usedInkIds = new Set(listMarkers(catalog, palette.colors).map(({ inkId }) => inkId));
  return ({ inkId }) => !usedInkIds.has(inkId);
}

/** Returns the usable markers whose ink is not in `palette`. */
export function listUnusedMarkers(
  palette: Palette,
  { catalog, usableMarkers }: PaletteContext,
): Marker[] {
  return usableMarkers.filter(createUnusedPredicate(palette, catalog));
}

/** Returns the colour that replacements are compared with: the marker's, or the target of an unknown marker. */
export function getReferenceLab(
  catalog: Catalog,
  { markerId, targetLab }: PaletteColor,
): Lab | undefined {
  const marker = resolveMarker(catalog, markerId);
  return hasColor(marker) ? marker.lab : targetLab;
}

/** Returns the usable marker nearest to `color` that is not in `palette` yet. */
export function findReplacement(
  palette: Palette,
  color: PaletteColor,
  { catalog, usableMarkers }: PaletteContext,
): Marker | undefined {
  const referenceLab = getReferenceLab(catalog, color);
  const isUnused = createUnusedPredicate(palette, catalog);
  return (
    referenceLab &&
    findNearestMarkers(getColorIndex(usableMarkers), referenceLab, 1, isUnused)[0]?.marker
  );
}

/** Returns the usable marker with the ink of `markerId`, otherwise the one nearest to it or to DEFAULT_BASE_LAB. */
export function selectBaseMarker(
  markerId: string | undefined,
  { catalog, usableMarkers }: PaletteContext,
): Marker | undefined {
  const marker = markerId === undefined ? undefined : catalog.markersById.get(markerId);
  return (
    usableMarkers.find(({ inkId }) => inkId === marker?.inkId) ??
    findNearestMarkers(getColorIndex(usableMarkers), marker?.lab ?? DEFAULT_BASE_LAB, 1)[0]?.marker
  );
}
