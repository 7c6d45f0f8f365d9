import type { Mention } from './mention';
import { getTextBetween, type RecipeLine } from './tokenizeRecipe';

const MAX_LABEL_LENGTH = 40;
/** Without a colon, longer text is more likely a sentence than a label. */
const MAX_IMPLICIT_LABEL_WORD_COUNT = 3;
const CLAUSE_BOUNDARY = /[.,;:!?|。、\t]/;
const DECORATION = /^[^\p{L}]+|[\s*_"”\]】]+$/gu;
const IMPLICIT_LABEL_END = /[-—=~→(|\]】\t][ >*]*$/;
const TRAILING_LABEL = /^ ?\(([\p{L} '’]+)\)|^ [-—=] ([\p{L} '’]+)(?:[,;.]|$)/u;
const SENTENCE_END = /[.!?]\s*$/;

/** Returns the last clause of `text` without bullets and emphasis marks, if it is short enough. */
function extractLabel(text: string, maxWordCount = Infinity): string | undefined {
  // Only the end of a long paragraph can hold a label and its decoration.
  const clause =
    text
      .trimEnd()
      .slice(-2 * MAX_LABEL_LENGTH)
      .split(CLAUSE_BOUNDARY)
      .pop() ?? '';
  const label = clause.replace(DECORATION, '');
  const isShort = label.length <= MAX_LABEL_LENGTH && label.split(/\s+/).length <= maxWordCount;
  return label && isShort ? label : undefined;
}

/** Reads "Skin - E00", "Skin (E00, E11)" and "Skin E00 E11". `text` directly precedes `mention`. */
function readImplicitLabel(
  text: string,
  mention: Mention,
  isLineStart: boolean,
): string | undefined {
  const delimiterIndex = text.search(IMPLICIT_LABEL_END);
  if (delimiterIndex < 0) {
    const isBareList =
      isLineStart &&
      mention.isListed &&
      text.endsWith(' ') &&
      !SENTENCE_END.test(mention.line.text);
    return isBareList && !mention.brandId ? extractLabel(text, 1) : undefined;
  }
  return mention.isListed || (isLineStart && text[delimiterIndex] !== '(')
    ? extractLabel(text.slice(0, delimiterIndex), MAX_IMPLICIT_LABEL_WORD_COUNT)
    : undefined;
}

/** Returns the label that is written between `previous` and `mention` on their line. */
export function readInlineLabel(
  mention: Mention,
  previous: Mention | undefined,
): string | undefined {
  const text = mention.line.text.slice(previous?.end, mention.start);
  const maskedText = getTextBetween(mention.line, previous, mention);
  const colonIndex = maskedText.lastIndexOf(':');
  const labels = [
    colonIndex < 0 || (mention.isListed && IMPLICIT_LABEL_END.test(maskedText))
      ? readImplicitLabel(maskedText, mention, !previous)
      : undefined,
    colonIndex >= 0 ? extractLabel(text.slice(0, colonIndex)) : undefined,
  ];
  return labels.find(label => label && label !== mention.name && label !== previous?.name);
}

/** Reads "E11 (skin)" and "E11 - skin" between `mention` and `next` on their line. */
export function readTrailingLabel(mention: Mention, next: Mention | undefined): string | undefined {
  const match = TRAILING_LABEL.exec(getTextBetween(mention.line, mention, next));
  const label = match
    ? extractLabel(match[1] ?? match[2], MAX_IMPLICIT_LABEL_WORD_COUNT)
    : undefined;
  return label === mention.name ? undefined : label;
}

/** Returns the label that `line`, which has no mentions, gives to the lines below it. */
export function readHeading({ text, maskedText, tokens }: RecipeLine): string | undefined {
  const colonIndex = maskedText.search(/:[\s*_]*$/);
  if (colonIndex >= 0) {
    return extractLabel(text.slice(0, colonIndex));
  }
  const isPlainPhrase =
    tokens.every(({ kind }) => kind === 'word') && !CLAUSE_BOUNDARY.test(maskedText.trim());
  return isPlainPhrase ? extractLabel(text, MAX_IMPLICIT_LABEL_WORD_COUNT) : undefined;
}
