import { findMarkersByCode } from '../../domain/catalog/codeLookup';
import { isSeriesLabelText, parseSeriesLabel } from '../../domain/collection/seriesLabel';
import type { Catalog } from '../../domain/entities/catalog';

export interface ListItem {
  code: string;
  /** The words after the code, without brackets. */
  description: string;
}

export interface ListLine {
  /** The brand or series that starts the line. Empty when there is none. */
  label: string;
  /** The non-empty texts between the separators after the label. */
  segments: string[];
}

const BULLET_PATTERN = /^(?:[-*•–]|#+|\d+[.)]) /;
const MARKUP_PATTERN = /["“”*`]/g;
const COUNT_PATTERN = /\(\d+\)/g;
const SEPARATOR_PATTERN = /[,;|/]| and /;
const LETTERED_CODE_PATTERN = /^[a-z]{1,4}-?\d/i;
const MAX_LABEL_WORD_COUNT = 6;
const MAX_TABLE_CELL_COUNT = 20;

function isKnownCode(catalog: Catalog, text: string): boolean {
  const { current, aliased } = findMarkersByCode(catalog, text);
  return current.length + aliased.length > 0;
}

export function isCodeLike(catalog: Catalog, text: string): boolean {
  return /^\d/.test(text) || LETTERED_CODE_PATTERN.test(text) || isKnownCode(catalog, text);
}

function isExactLabel(catalog: Catalog, text: string): boolean {
  return (
    isSeriesLabelText(catalog, text) && parseSeriesLabel(catalog, text)?.hasUnknownSeries === false
  );
}

/** Returns the text before the colon, or else the leading words that name a bundled brand. */
function findLabel(catalog: Catalog, text: string): string {
  if (text.includes(':')) {
    return text.slice(0, text.indexOf(':'));
  }
  const words = text.split(/[ ,;|]/, MAX_LABEL_WORD_COUNT);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const label = words.slice(0, wordCount).join(' ');
    // "168" is both a code and a word of a series name.
    if (!isKnownCode(catalog, words[wordCount - 1]) && isExactLabel(catalog, label)) {
      return label;
    }
  }
  return '';
}

/**
 * True for a row such as `Copic,Sketch,E00,low,2`, which has a brand in a cell of its own and cells
 * that only a header could explain.
 */
export function isTableRow(catalog: Catalog, line: string): boolean {
  const cells = line.replace(MARKUP_PATTERN, '').split(/[,;\t]/, MAX_TABLE_CELL_COUNT);
  const otherCells = cells.filter(cell => !isSeriesLabelText(catalog, cell));
  return (
    cells.some(cell => isExactLabel(catalog, cell)) &&
    otherCells.length > 1 &&
    !otherCells.every(cell => LETTERED_CODE_PATTERN.test(cell.trim()))
  );
}

/** Splits a line such as `Copic Ciao (2): E00, R20` or `- Copic E00`. Whitespace must be collapsed. */
export function splitListLine(catalog: Catalog, line: string): ListLine {
  const text = line
    .normalize('NFKC')
    .replace(BULLET_PATTERN, '')
    .replace(MARKUP_PATTERN, '')
    .replace(COUNT_PATTERN, '');
  const label = findLabel(catalog, text);
  const segments = text
    .slice(label.length)
    .replace(/^:|\.$/g, '')
    .split(SEPARATOR_PATTERN);
  return {
    label: label.trim(),
    segments: segments.map(segment => segment.trim()).filter(segment => segment !== ''),
  };
}

/** Reads "C 3" as one code, "E00 E11" as two, and "C3 Cool Grey 3" as a code with a description. */
export function readListItems(catalog: Catalog, segment: string): ListItem[] {
  const words = segment.split(/[ ()[\]]/).filter(word => !/^[-–&+]?$/.test(word));
  if (isKnownCode(catalog, segment) || !isCodeLike(catalog, words[0] ?? '')) {
    return [{ code: segment, description: '' }];
  }
  const wordGroups: string[][] = [];
  for (const word of words) {
    const lastGroup = wordGroups[wordGroups.length - 1];
    const isAfterDescription = lastGroup !== undefined && lastGroup.length > 1;
    if (isAfterDescription ? LETTERED_CODE_PATTERN.test(word) : isCodeLike(catalog, word)) {
      wordGroups.push([word]);
    } else {
      lastGroup.push(word);
    }
  }
  return wordGroups.map(([code, ...otherWords]) => ({ code, description: otherWords.join(' ') }));
}
