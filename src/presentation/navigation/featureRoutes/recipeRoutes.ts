import type { Recipe } from '../../../domain/entities/recipe';

export type RecipeRoutes = {
  Translator: undefined;
  Recipes: undefined;
  RecipeEditor:
    | {
        recipeId?: string;
        initialValues?: Partial<Pick<Recipe, 'title' | 'steps' | 'markerIds' | 'sourceBrandId'>>;
      }
    | undefined;
};
