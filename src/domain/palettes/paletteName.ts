import { MAX_TITLE_LENGTH } from '../entities/limits';

/** Appends `suffix`, shortening `name` by whole code points to stay within MAX_TITLE_LENGTH. */
export function appendNameSuffix(name: string, suffix: string): string {
  const shortenedName = name
    .slice(0, MAX_TITLE_LENGTH - suffix.length - 1)
    .replace(/[\uD800-\uDBFF]$/, '');
  return `${shortenedName.trimEnd()} ${suffix}`;
}
