import * as z from 'zod';
import { type Palette, PALETTE_SOURCES, SCHEMES } from '../../../domain/entities/palette';
import type { PaletteDraft } from '../../../domain/entities/paletteDraft';
import { idSchema, timestampSchema } from './fields';

export const paletteSchema: z.ZodType<Palette> = z.object({
  id: idSchema,
  name: z.string(),
  source: z.enum(PALETTE_SOURCES),
  scheme: z.enum(SCHEMES).optional(),
  sceneId: idSchema.optional(),
  baseMarkerId: idSchema.optional(),
  seed: z.number(),
  colors: z.array(z.object({ markerId: idSchema, role: z.string().optional() })),
  createdAt: timestampSchema,
});

export const paletteDraftSchema: z.ZodType<PaletteDraft> = paletteSchema;
