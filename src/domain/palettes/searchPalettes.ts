import { findMarkersByCode } from '../catalog/codeLookup';
import { memoizeByReference } from '../common/memoize';
import { normalizeText } from '../common/text';
import type { Catalog } from '../entities/catalog';
import type { Palette } from '../entities/palette';

const getNormalizedName = memoizeByReference(({ name }: Palette) => normalizeText(name));

/** Returns `palettes` with the newest first. */
export function sortPalettes(palettes: Iterable<Palette>): Palette[] {
  return [...palettes].sort(
    (first, second) =>
      Number(second.createdAt > first.createdAt) - Number(second.createdAt < first.createdAt),
  );
}

/** Returns the palettes whose name contains every word of `query`, or that have a marker with that code. */
export function searchPalettes(
  palettes: readonly Palette[],
  query: string,
  catalog: Catalog,
): Palette[] {
  const words = normalizeText(query).split(/\s+/);
  const { current, aliased } = findMarkersByCode(catalog, query);
  const markerIds = new Set([...current, ...aliased].map(({ id }) => id));
  return palettes.filter(
    palette =>
      words.every(word => getNormalizedName(palette).includes(word)) ||
      palette.colors.some(({ markerId }) => markerIds.has(markerId)),
  );
}
