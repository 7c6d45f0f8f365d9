import type { DiaryEntry } from '../entities/diaryEntry';
import type { Palette } from '../entities/palette';
import type { Recipe } from '../entities/recipe';

interface MarkerReferrers {
  palettes: readonly Pick<Palette, 'colors'>[];
  recipes: readonly Pick<Recipe, 'markerIds'>[];
  diaryEntries: readonly Pick<DiaryEntry, 'markerIds'>[];
}

/** These records hold only the id, so deleting a marker that they refer to would lose its colour. */
export function isMarkerReferenced(
  { palettes, recipes, diaryEntries }: MarkerReferrers,
  markerId: string,
): boolean {
  return (
    palettes.some(({ colors }) => colors.some(color => color.markerId === markerId)) ||
    [...recipes, ...diaryEntries].some(({ markerIds }) => markerIds.includes(markerId))
  );
}
