import { resolveMarkers } from '../catalog/resolveMarker';
import { memoizeByReference } from '../common/memoize';
import { normalizeSearchText, splitSearchWords } from '../common/wordSearch';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import type { Recipe } from '../entities/recipe';

const getRecipeText = memoizeByReference(({ title, steps }: Recipe) =>
  normalizeSearchText(`${title} ${steps}`),
);
const getMarkerText = memoizeByReference(({ code, name, brandName }: Marker) =>
  normalizeSearchText(`${code} ${name} ${brandName}`),
);

/** Returns the recipes whose title, steps or markers contain every word of `query`, newest first. */
export function searchRecipes(
  catalog: Catalog,
  recipes: readonly Recipe[],
  query: string,
): Recipe[] {
  const words = splitSearchWords(query);

  function containsWord(recipe: Recipe, word: string): boolean {
    return (
      getRecipeText(recipe).includes(word) ||
      resolveMarkers(catalog, recipe.markerIds).some(marker => getMarkerText(marker).includes(word))
    );
  }

  return recipes
    .filter(recipe => words.every(word => containsWord(recipe, word)))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}
