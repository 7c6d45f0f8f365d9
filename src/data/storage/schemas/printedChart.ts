import * as z from 'zod';
import { BOXES_PER_PAGE } from '../../../domain/charts/pageGeometry';
import { PAPER_SIZES, type PrintedChart } from '../../../domain/entities/printedChart';
import { idSchema, timestampSchema } from './fields';

export const printedChartSchema: z.ZodType<PrintedChart> = z.object({
  id: idSchema,
  chartNumber: z.int().positive(),
  paperSize: z.enum(PAPER_SIZES),
  markerIdsByPage: z.array(z.array(idSchema).min(1).max(BOXES_PER_PAGE)).min(1),
  createdAt: timestampSchema,
});
