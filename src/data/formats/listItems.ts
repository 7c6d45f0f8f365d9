import { listMarkersWithCode } from '../../domain/catalog/codeLookup';
import type { ImportRow } from '../../domain/collection/importRow';
import type { Catalog } from '../../domain/entities/catalog';
import { parseInkLevel } from './collectionVocabulary';

export type ListItem = Pick<ImportRow, 'code' | 'name' | 'inkLevel'>;

const WORD_SEPARATOR_PATTERN = /[ :()[\]]/;
/** A joining sign, or a quantity such as "2x" and "x2". */
const IGNORED_WORD_PATTERN = /^(?:[-—&+]?|\d+[x×]|[x×]\d+)$/;
const INK_LEVEL_WORD_COUNTS = [2, 1];

/** True for text that starts like "E00" or "C-5", whether or not a brand has that code. */
export function isLetteredCode(text: string): boolean {
  return /^[a-z]{1,4}-?\d/i.test(text);
}

export function isKnownCode(catalog: Catalog, text: string): boolean {
  return listMarkersWithCode(catalog, text).length > 0;
}

export function isCodeLike(catalog: Catalog, text: string): boolean {
  return /^\d/.test(text) || isLetteredCode(text) || isKnownCode(catalog, text);
}

/** Beside a multiplication sign, a bare number can be the quantity, so it is never taken as a code. */
function splitItemWords(text: string): string[] {
  const words = text.split(WORD_SEPARATOR_PATTERN).filter(word => !IGNORED_WORD_PATTERN.test(word));
  return / [x×] /.test(text) ? words.filter(word => !/^(?:\d+|[x×])$/.test(word)) : words;
}

/** The words after a code are its name, its ink level, or both in that order. */
function createItem([code, ...words]: string[]): ListItem {
  for (const wordCount of INK_LEVEL_WORD_COUNTS) {
    const inkLevel = words.length >= wordCount && parseInkLevel(words.slice(-wordCount).join(' '));
    if (inkLevel) {
      return { code, name: words.slice(0, -wordCount).join(' '), inkLevel };
    }
  }
  return { code, name: words.join(' ') };
}

/** Reads "C 3" as one code, "E00 E11" as two, and "C3 Cool Grey 3" as a code with a name. */
export function readListItems(catalog: Catalog, text: string): ListItem[] {
  const words = splitItemWords(text);
  if (isKnownCode(catalog, text) || !isCodeLike(catalog, words[0] ?? '')) {
    return text ? [{ code: text, name: '' }] : [];
  }
  const wordGroups: string[][] = [];
  for (const word of words) {
    const lastGroup = wordGroups[wordGroups.length - 1];
    const isAfterName = lastGroup !== undefined && lastGroup.length > 1;
    if (isAfterName ? isLetteredCode(word) : isCodeLike(catalog, word)) {
      wordGroups.push([word]);
    } else {
      lastGroup.push(word);
    }
  }
  return wordGroups.map(createItem);
}
