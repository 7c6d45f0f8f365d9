import { listDistinctInks } from '../catalog/distinctInks';
import { resolveMarker, resolveMarkers } from '../catalog/resolveMarker';
import type { Lab } from '../color/lab';
import type { Catalog } from '../entities/catalog';
import { MAX_PALETTE_COLOR_COUNT } from '../entities/limits';
import { hasColor, type Marker } from '../entities/marker';
import type { PaletteColor } from '../entities/palette';

/** Returns a palette colour whose target is the colour of `marker` itself. */
export function createPaletteColor(marker: Marker): PaletteColor {
  return { markerId: marker.id, targetLab: hasColor(marker) ? marker.lab : undefined };
}

/** Returns one colour per ink of `markerIds`, up to MAX_PALETTE_COLOR_COUNT. */
export function createPaletteColors(
  catalog: Catalog,
  markerIds: readonly string[],
): PaletteColor[] {
  return listDistinctInks(resolveMarkers(catalog, markerIds))
    .slice(0, MAX_PALETTE_COLOR_COUNT)
    .map(createPaletteColor);
}

export function listMarkerIds(colors: readonly PaletteColor[]): string[] {
  return colors.map(({ markerId }) => markerId);
}

export function listMarkers(catalog: Catalog, colors: readonly PaletteColor[]): Marker[] {
  return resolveMarkers(catalog, listMarkerIds(colors));
}

export function getTargetLab(catalog: Catalog, { markerId, targetLab }: PaletteColor): Lab {
  return targetLab ?? resolveMarker(catalog, markerId).lab;
}
