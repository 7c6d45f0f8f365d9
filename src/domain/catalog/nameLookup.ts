import { groupBy } from '../common/groupBy';
import { memoizeByReference } from '../common/memoize';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import { splitWords } from './nameWords';

interface WordEntry {
  word: string;
  inks: Marker[];
}

/** The words of all ink names, grouped by their first character. */
export const getWordIndex = memoizeByReference((catalog: Catalog): Map<string, WordEntry[]> => {
  const entriesByWord = new Map<string, WordEntry>();
  groupBy(catalog.inks, ink => ink.name).forEach((inks, name) => {
    for (const word of splitWords(name)) {
      const entry = entriesByWord.get(word) ?? { word, inks: [] };
      entry.inks.push(...inks);
      entriesByWord.set(word, entry);
    }
  });
  return groupBy([...entriesByWord.values()], ({ word }) => word[0]);
});

/** Returns the inks whose name has a word that starts with `prefix`, which comes from splitWords. */
export function findInksByNamePrefix(catalog: Catalog, prefix: string): Marker[] {
  const entries = getWordIndex(catalog).get(prefix[0]) ?? [];
  return entries.filter(({ word }) => word.startsWith(prefix)).flatMap(({ inks }) => inks);
}
