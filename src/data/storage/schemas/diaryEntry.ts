import * as z from 'zod';
import { type DiaryEntry, MAX_RATING } from '../../../domain/entities/diaryEntry';
import { idSchema, photoNameSchema } from './fields';

export const diaryEntrySchema: z.ZodType<DiaryEntry> = z.object({
  id: idSchema,
  title: z.string(),
  date: z.iso.date(),
  markerIds: z.array(idSchema),
  photoNames: z.array(photoNameSchema),
  hours: z.number().nonnegative().optional(),
  rating: z.int().min(1).max(MAX_RATING).optional(),
  notes: z.string().optional(),
});
