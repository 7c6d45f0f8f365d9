import { normalizeText } from '../common/text';
import type { Scene } from '../entities/scene';

/** A scene with its normalized texts in one language. */
export interface SceneSearchEntry {
  scene: Scene;
  titleText: string;
  /** The title and every keyword. */
  fullText: string;
}

/** Keyboards differ in their apostrophes and hyphens, and not all have ß. */
function normalizeSearchText(text: string): string {
  return normalizeText(text)
    .replace(/ß/g, 'ss')
    .replace(/[\s'’,.-]+/g, ' ');
}

export function createSceneSearchEntry(
  scene: Scene,
  title: string,
  keywords: readonly string[],
): SceneSearchEntry {
  return {
    scene,
    titleText: normalizeSearchText(title),
    fullText: normalizeSearchText([title, ...keywords].join(' ')),
  };
}

/** Returns the scenes that contain every word of `query`. Matches in the title come first. */
export function searchScenes(entries: readonly SceneSearchEntry[], query: string): Scene[] {
  const words = normalizeSearchText(query).split(' ');

  function hasEveryWord(text: string): boolean {
    return words.every(word => text.includes(word));
  }

  const matches = entries.filter(({ fullText }) => hasEveryWord(fullText));
  const titleMatches = matches.filter(({ titleText }) => hasEveryWord(titleText));
  const keywordMatches = matches.filter(({ titleText }) => !hasEveryWord(titleText));
  return [...titleMatches, ...keywordMatches].map(({ scene }) => scene);
}
