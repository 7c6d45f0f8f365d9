import * as z from 'zod';
import type { WishlistItem } from '../../../domain/entities/wishlistItem';
import { idSchema, timestampSchema } from './fields';

export const wishlistItemSchema: z.ZodType<WishlistItem> = z.object({
  markerId: idSchema,
  addedAt: timestampSchema,
});
