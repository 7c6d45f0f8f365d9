import * as z from 'zod';
import type { MeasuredColor } from '../../../domain/entities/measuredColor';
import { hexSchema, idSchema, timestampSchema } from './fields';

export const measuredColorSchema: z.ZodType<MeasuredColor> = z.object({
  inkId: idSchema,
  hex: hexSchema,
  measuredAt: timestampSchema,
});
