import * as z from 'zod';
import { INK_LEVELS, type OwnedMarker } from '../../../domain/entities/ownedMarker';
import { idSchema, photoNameSchema, timestampSchema } from './fields';

export const ownedMarkerSchema: z.ZodType<OwnedMarker> = z.object({
  markerId: idSchema,
  inkLevel: z.enum(INK_LEVELS),
  refillNote: z.string().optional(),
  swatchPhotoName: photoNameSchema.optional(),
  sourceIds: z.array(idSchema),
  addedAt: timestampSchema,
});
