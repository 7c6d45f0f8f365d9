import { resolveMarkers } from '../catalog/resolveMarker';
import { groupBy } from '../common/groupBy';
import type { Catalog } from '../entities/catalog';
import { MAX_PALETTE_COLOR_COUNT } from '../entities/limits';
import type { PaletteColor } from '../entities/palette';

/** Returns one colour per ink of `markerIds`, up to MAX_PALETTE_COLOR_COUNT. */
export function createPaletteColors(
  catalog: Catalog,
  markerIds: readonly string[],
): PaletteColor[] {
  const markersByInkId = groupBy(resolveMarkers(catalog, markerIds), ({ inkId }) => inkId);
  return [...markersByInkId.values()]
    .slice(0, MAX_PALETTE_COLOR_COUNT)
    .map(([marker]) => ({ markerId: marker.id }));
}

export function listMarkerIds(colors: readonly PaletteColor[]): string[] {
  return colors.map(({ markerId }) => markerId);
}
