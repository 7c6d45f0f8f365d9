import type { RecipeContent } from '../../../domain/entities/recipe';

export type RecipeRoutes = {
  Translator: undefined;
  Recipes: undefined;
  RecipeDetail: { recipeId: string };
  /** Edits the recipe `recipeId`, or creates one that starts with `initialValues`. */
  RecipeEditor: { recipeId?: string; initialValues?: Partial<RecipeContent> } | undefined;
};
