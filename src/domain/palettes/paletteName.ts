import { MAX_TITLE_LENGTH } from '../entities/limits';

/** Returns `name` on one line, with single spaces and none at either end. */
export function normalizePaletteName(name: string): string {
  return name.replace(/\s+/g, ' ').trim();
}

/** Appends `suffix`, shortening `name` by whole code points to stay within MAX_TITLE_LENGTH. */
export function appendNameSuffix(name: string, suffix: string): string {
  const shortenedName = name
    .slice(0, MAX_TITLE_LENGTH - suffix.length - 1)
    .replace(/[\uD800-\uDBFF]$/, '');
  return `${shortenedName.trimEnd()} ${suffix}`;
}
