import type { RecipeContent } from '../../../domain/entities/recipe';

/** react-hook-form cannot set a field to undefined, so an unset field holds the empty string. */
export type RecipeFormValues = Required<RecipeContent>;

export function createFormValues(content: Partial<RecipeContent> = {}): RecipeFormValues {
  return {
    title: content.title ?? '',
    steps: content.steps ?? '',
    markerIds: [...new Set(content.markerIds)],
    photoName: content.photoName ?? '',
    sourceBrandId: content.sourceBrandId ?? '',
  };
}

export function convertFormValues(values: RecipeFormValues): RecipeContent {
  return {
    title: values.title.trim(),
    steps: values.steps.trim(),
    markerIds: values.markerIds,
    photoName: values.photoName || undefined,
    sourceBrandId: values.sourceBrandId || undefined,
  };
}
