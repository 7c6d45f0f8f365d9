import * as z from 'zod';
import { type Palette, PALETTE_SOURCES, SCHEMES } from '../../../domain/entities/palette';
import type { PaletteDraft } from '../../../domain/entities/paletteDraft';
import { idSchema, timestampSchema } from './fields';

const labAxisSchema = z.number().min(-200).max(200);
const labSchema = z.object({ l: labAxisSchema, a: labAxisSchema, b: labAxisSchema });

const paletteColorSchema = z.object({
  markerId: idSchema,
  role: z.string().optional(),
  targetLab: labSchema.optional(),
  isLocked: z.boolean().optional(),
});

export const paletteSchema: z.ZodType<Palette> = z.object({
  id: idSchema,
  name: z.string(),
  source: z.enum(PALETTE_SOURCES),
  scheme: z.enum(SCHEMES).optional(),
  sceneId: idSchema.optional(),
  baseMarkerId: idSchema.optional(),
  photoLabSets: z.array(z.array(labSchema)).optional(),
  seed: z.number(),
  colors: z.array(paletteColorSchema),
  createdAt: timestampSchema,
});

export const paletteDraftSchema: z.ZodType<PaletteDraft> = paletteSchema;
