import * as z from 'zod';
import type { CustomMarker } from '../../../domain/entities/customMarker';
import { hexSchema } from './fields';

export const customMarkerSchema: z.ZodType<CustomMarker> = z.object({
  id: z.string().startsWith('custom:'),
  brandName: z.string(),
  code: z.string(),
  name: z.string(),
  hex: hexSchema,
});
