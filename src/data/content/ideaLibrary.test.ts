import * as z from 'zod';
import { IDEA_LEVELS } from '../../domain/entities/idea';
import { MAX_TITLE_LENGTH } from '../../domain/entities/limits';
import { LANGUAGES } from '../../domain/entities/settings';
import { RESOURCES } from '../../infrastructure/i18n/createI18n';
import { hexSchema } from '../storage/schemas/fields';
import { IDEAS } from './ideaLibrary';

const ideaSchema = z.strictObject({
  id: z.string().regex(/^[a-zA-Z]+$/),
  kind: z.enum(['technique', 'challenge']),
  level: z.enum(IDEA_LEVELS),
  durationMinutes: z.int().positive(),
  paletteRule: z.enum(['nearest', 'shades', 'random', 'lightnessRange']),
  exampleHexes: z.array(hexSchema).min(1),
  extraTool: z.enum(['blender', 'whitePen', 'fineliner']).optional(),
});

const textSchema = z.object({
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  summary: z.string().min(1),
  steps: z.array(z.string().min(1)).min(3).max(5),
});

test('matches the Idea type in every entry', () => {
  expect(IDEAS.filter(idea => !ideaSchema.safeParse(idea).success)).toEqual([]);
});

test('has at least 40 ideas', () => {
  expect(IDEAS.length).toBeGreaterThanOrEqual(40);
});

test('alternates techniques and challenges', () => {
  expect(IDEAS.filter((idea, index) => idea.kind === IDEAS.at(index - 1).kind)).toEqual([]);
});

test('has exactly one idea per text', () => {
  expect(IDEAS.map(({ id }) => id).sort()).toEqual(
    Object.keys(RESOURCES.en.translation.ideaContent).sort(),
  );
});

test.each(LANGUAGES)('has a title, a summary and 3–5 steps for every idea in %s', language => {
  const { ideaContent } = RESOURCES[language].translation;

  expect(IDEAS.filter(({ id }) => !textSchema.safeParse(ideaContent[id]).success)).toEqual([]);
});
