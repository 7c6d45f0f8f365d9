import * as z from 'zod';
import type { FavoriteIdea } from '../../../domain/entities/favoriteIdea';
import { idSchema } from './fields';

export const favoriteIdeaSchema: z.ZodType<FavoriteIdea> = z.object({ ideaId: idSchema });
