import * as z from 'zod';
import type { PrintedChart } from '../../../domain/entities/printedChart';
import { idSchema } from './fields';

export const printedChartSchema: z.ZodType<PrintedChart> = z.object({ id: idSchema });
