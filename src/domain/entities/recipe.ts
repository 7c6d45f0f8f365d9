/** The part of a recipe that the user edits. */
export interface RecipeContent {
  title: string;
  steps: string;
  /** In the order of use. */
  markerIds: string[];
  photoName?: string;
  /** The brand that the recipe was written for. */
  sourceBrandId?: string;
}

export interface Recipe extends RecipeContent {
  id: string;
  /** ISO 8601 timestamp. */
  updatedAt: string;
}
