import * as z from 'zod';
import type { Recipe } from '../../../domain/entities/recipe';
import { idSchema, photoNameSchema, timestampSchema } from './fields';

export const recipeSchema: z.ZodType<Recipe> = z.object({
  id: idSchema,
  title: z.string(),
  steps: z.string(),
  markerIds: z.array(idSchema),
  photoName: photoNameSchema.optional(),
  sourceBrandId: idSchema.optional(),
  updatedAt: timestampSchema,
});
