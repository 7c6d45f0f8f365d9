import { listMarkersWithCode } from '../catalog/codeLookup';
import { memoizeByReference } from '../common/memoize';
import { containsEveryWord, normalizeSearchText, splitSearchWords } from '../common/wordSearch';
import type { Catalog } from '../entities/catalog';
import type { Palette } from '../entities/palette';

const getNormalizedName = memoizeByReference(({ name }: Palette) => normalizeSearchText(name));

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
  const words = splitSearchWords(query);
  const markerIds = new Set(listMarkersWithCode(catalog, query).map(({ id }) => id));
  return palettes.filter(
    palette =>
      containsEveryWord(getNormalizedName(palette), words) ||
      palette.colors.some(({ markerId }) => markerIds.has(markerId)),
  );
}
