import { isSeriesLabelText, parseSeriesLabel } from '../../domain/collection/seriesLabel';
import { normalizePastedText } from '../../domain/common/text';
import type { Catalog } from '../../domain/entities/catalog';
import { isKnownCode, isLetteredCode } from './listItems';

/** The part of a line between two separators. */
export interface ListSegment {
  /** The brand or series that starts the segment. Empty when there is none. */
  label: string;
  /** The text after the label. */
  text: string;
}

/** An item number, a checked box or any symbols. */
const BULLET_PATTERN = /^(?:\d+[.)] |\[x\]|[^\p{L}\d]){1,10}/iu;
const UNCHECKED_BOX_PATTERN = /^\W{0,4}(?:\[ ?\]|[☐⬜❌])/;
const MARKUP_PATTERN = /["“”*`]/g;
const COUNT_PATTERN = /\(\d+\)/g;
/** "e" and "y" are also code letters, so they separate only after a complete code. */
const SEPARATOR_PATTERN = /[,;|/]| (?:and|und|et) |(?<=\d) [ey] /;
const MAX_LABEL_WORD_COUNT = 6;
const MAX_TABLE_CELL_COUNT = 20;

function isExactLabel(catalog: Catalog, text: string): boolean {
  return (
    isSeriesLabelText(catalog, text) && parseSeriesLabel(catalog, text)?.hasUnknownSeries === false
  );
}

/** A series name in the shape of a code, such as Finecolour's EF100, is not one. */
export function containsCode(catalog: Catalog, text: string): boolean {
  return text.split(/[ ,;]/).some(word => isLetteredCode(word) && isKnownCode(catalog, word));
}

/** Returns the text before the colon unless it has a code, or else the leading words that name a bundled brand. */
function findLabel(catalog: Catalog, text: string): string {
  const [colonPrefix] = text.split(':', 1);
  if (colonPrefix !== text && !containsCode(catalog, colonPrefix) && !/^\d+$/.test(colonPrefix)) {
    return colonPrefix;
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

function readSegment(catalog: Catalog, text: string): ListSegment {
  const label = findLabel(catalog, text);
  return {
    label: label.trim(),
    text: text
      .slice(label.length)
      .replace(/^:|\.$/g, '')
      .trim(),
  };
}

/**
 * True for a row such as `Copic,Sketch,E00,low,2`, which has a brand in a cell of its own and cells
 * that only a header could explain.
 */
export function isTableRow(catalog: Catalog, line: string): boolean {
  const cells = line.replace(MARKUP_PATTERN, '').split(/[,;\t]/, MAX_TABLE_CELL_COUNT);
  if (cells.length < 3 || !cells.some(cell => isExactLabel(catalog, cell))) {
    return false;
  }
  const otherCells = cells.filter(cell => !isSeriesLabelText(catalog, cell));
  return otherCells.length > 1 && !otherCells.every(cell => isLetteredCode(cell.trim()));
}

export function isUncheckedLine(line: string): boolean {
  return UNCHECKED_BOX_PATTERN.test(line);
}

/** Splits a line such as `Copic Ciao (2): E00, R20` or `- Copic E00`. Whitespace must be collapsed. */
export function splitListLine(catalog: Catalog, line: string): ListSegment[] {
  const plainLine = normalizePastedText(line)
    .replace(BULLET_PATTERN, '')
    .replace(MARKUP_PATTERN, '')
    .replace(COUNT_PATTERN, '');
  // The first label is read before splitting, because it can contain a separator.
  const { label, text } = readSegment(catalog, plainLine);
  const segments = text.split(SEPARATOR_PATTERN).map(part => readSegment(catalog, part.trim()));
  return [{ label, text: '' }, ...segments];
}
