import { type Idea, IDEA_LEVELS } from '../entities/idea';

/** Returns `ideas` by ascending level, and by ascending duration within a level. */
export function sortIdeas(ideas: readonly Idea[]): Idea[] {
  return [...ideas].sort(
    (first, second) =>
      IDEA_LEVELS.indexOf(first.level) - IDEA_LEVELS.indexOf(second.level) ||
      first.durationMinutes - second.durationMinutes,
  );
}
