import { normalizeText } from './text';

/** Keyboards differ in their apostrophes and hyphens, and not all have ß. */
export function normalizeSearchText(text: string): string {
  return normalizeText(text)
    .replace(/ß/g, 'ss')
    .replace(/['’.-]/g, '');
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(/[\s,]+/);
}

export function containsEveryWord(text: string, words: readonly string[]): boolean {
  return words.every(word => text.includes(word));
}
