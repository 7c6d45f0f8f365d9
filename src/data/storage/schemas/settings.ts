import * as z from 'zod';
import {
  AI_MODES,
  AI_PROVIDERS,
  LANGUAGES,
  type Settings,
  SORT_ORDERS,
  THEME_PREFERENCES,
} from '../../../domain/entities/settings';
import { timestampSchema } from './fields';

export const settingsSchema: z.ZodType<Settings> = z.object({
  theme: z.enum(THEME_PREFERENCES),
  language: z.enum(['system', ...LANGUAGES]),
  aiEnabled: z.boolean(),
  aiMode: z.enum(AI_MODES),
  aiProvider: z.enum(AI_PROVIDERS),
  lastBackupAt: timestampSchema.optional(),
  onboardingDone: z.boolean(),
  sortOrder: z.enum(SORT_ORDERS),
  isGridDense: z.boolean(),
});
