import { normalizeCode } from '../common/text';
import { uniqueBy } from '../common/uniqueBy';
import type { Marker } from '../entities/marker';
import type { RecipeLine, TextRange } from './tokenizeRecipe';

/** A code or a name in a recipe, before a brand is chosen for it. Its range is relative to `line`. */
export interface Mention extends TextRange {
  line: RecipeLine;
  text: string;
  /** The codes that `text` can stand for, most literal first. Empty for a name. */
  spellings: readonly string[];
  /** The markers of every brand that `text` can refer to. */
  candidates: readonly Marker[];
  /** A colour name that is written beside the code. */
  name?: string;
  /** A brand that is written directly before the code, or before its list. */
  brandId?: string;
  /** True when only a list separator lies between this mention and a neighbour. */
  isListed: boolean;
  /** True for text that may be ordinary prose. It is not reported when the brand lacks it. */
  isOptional: boolean;
}

const PUNCTUATION = '[\\s,;/&+<>|~#*·•・、›»→⇒\\u2794-\\u27be\\ufe0f—\'"‘’“”-]*';
const CONJUNCTION = 'and|or|then|y|o|und|oder|et|ou|e|no\\.?';
const LIST_SEPARATOR = new RegExp(`^${PUNCTUATION}(?:(?:${CONJUNCTION})${PUNCTUATION})?$`, 'i');

export function isListSeparator(text: string): boolean {
  return LIST_SEPARATOR.test(text);
}

export function listDistinctCodes(mentions: readonly Mention[]): string[] {
  return uniqueBy(
    mentions.map(({ text }) => text),
    normalizeCode,
  );
}
