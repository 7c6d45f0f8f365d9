import type { Idea } from '../entities/idea';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the number of days from 1970-01-01 to `localDate` (`YYYY-MM-DD`). */
export function getDayIndex(localDate: string): number {
  // A date without a time is parsed as UTC, so daylight saving time has no effect.
  return Date.parse(localDate) / MILLISECONDS_PER_DAY;
}

/** Returns `ideas` in the order in which they become the idea of the day, from `localDate` on. */
export function rotateIdeas(ideas: readonly Idea[], localDate: string): Idea[] {
  const startIndex = getDayIndex(localDate) % ideas.length;
  return [...ideas.slice(startIndex), ...ideas.slice(0, startIndex)];
}

export function getDailyIdea(ideas: readonly Idea[], localDate: string): Idea {
  return rotateIdeas(ideas, localDate)[0];
}
