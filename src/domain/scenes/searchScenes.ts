import { containsEveryWord, normalizeSearchText, splitSearchWords } from '../common/wordSearch';
import type { Scene } from '../entities/scene';

/** A scene with its normalized texts in one language. */
export interface SceneSearchEntry {
  scene: Scene;
  titleText: string;
  /** The title and every keyword. */
  fullText: string;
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
  const words = splitSearchWords(query);
  const matches = entries.filter(({ fullText }) => containsEveryWord(fullText, words));
  const titleMatches = matches.filter(({ titleText }) => containsEveryWord(titleText, words));
  const keywordMatches = matches.filter(({ titleText }) => !containsEveryWord(titleText, words));
  return [...titleMatches, ...keywordMatches].map(({ scene }) => scene);
}
