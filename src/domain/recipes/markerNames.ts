import { createNameKey } from '../catalog/nameWords';
import { groupBy } from '../common/groupBy';
import { memoizeByReference } from '../common/memoize';
import type { Catalog } from '../entities/catalog';
import { hasColor, type Marker } from '../entities/marker';
import { isListSeparator, type Mention } from './mention';
import { getTextBetween, type RecipeLine, type TextRange } from './tokenizeRecipe';

interface NameMatch extends TextRange {
  text: string;
  tokenCount: number;
  inks: readonly Marker[];
}

/** Longest first, so that "pale blue" is preferred to "blue". */
const NAME_TOKEN_COUNTS = [5, 4, 3, 2, 1];
const PHRASE_BOUNDARY = /[,;:/|()\t]|(?<!No)\. | - /i;
const NAME_SEPARATOR = /^[\s([:"“-]+$/;
/** Ohuhu's old names are not in the catalog, so they are recognized by their capitals. */
const CAPITALIZED_NAME = /^[\s(]+([A-Z][a-z]+(?: [A-Z][a-z]+)+)/;

const getInksByNameKey = memoizeByReference((catalog: Catalog) => {
  const inksByNameKey = groupBy(catalog.inks, ink => createNameKey(ink.name));
  inksByNameKey.delete('');
  return inksByNameKey.set(
    'blender',
    catalog.inks.filter(ink => !hasColor(ink)),
  );
});

/** Returns a match when the `tokenCount` tokens from `startIndex` spell the name of any ink. */
function matchName(
  catalog: Catalog,
  line: RecipeLine,
  startIndex: number,
  tokenCount: number,
): NameMatch | undefined {
  if (startIndex < 0 || startIndex + tokenCount > line.tokens.length) {
    return undefined;
  }
  const tokens = line.tokens.slice(startIndex, startIndex + tokenCount);
  const inks = getInksByNameKey(catalog).get(tokens.map(token => token.nameKey).join(''));
  const start = tokens[0].start;
  const end = tokens[tokenCount - 1].end;
  const text = line.text.slice(start, end);
  return inks && !PHRASE_BOUNDARY.test(text) ? { start, end, text, tokenCount, inks } : undefined;
}

/** Returns the name of one of `candidates` that is written after or before the token at `tokenIndex`. */
export function findAdjacentName(
  catalog: Catalog,
  line: RecipeLine,
  tokenIndex: number,
  candidates: readonly Marker[],
): string | undefined {
  const [previous, token, next] = [-1, 0, 1].map(offset => line.tokens[tokenIndex + offset]);
  const followingNames = NAME_SEPARATOR.test(getTextBetween(line, token, next))
    ? NAME_TOKEN_COUNTS.map(count => matchName(catalog, line, tokenIndex + 1, count))
    : [];
  const precedingNames = NAME_SEPARATOR.test(getTextBetween(line, previous, token))
    ? NAME_TOKEN_COUNTS.map(count => matchName(catalog, line, tokenIndex - count, count))
    : [];
  return [...followingNames, ...precedingNames].find(match =>
    match?.inks.some(ink => candidates.some(({ inkId }) => inkId === ink.inkId)),
  )?.text;
}

/** Returns two or more capitalized words that directly follow `range`. */
export function findCapitalizedName(line: RecipeLine, range: TextRange): string | undefined {
  return CAPITALIZED_NAME.exec(getTextBetween(line, range, undefined))?.[1];
}

/** Returns the ink names in `line`. A name before a colon is a label and is left out. */
export function findNameMentions(catalog: Catalog, line: RecipeLine): Mention[] {
  const matches: NameMatch[] = [];
  const labelEnd = line.maskedText.indexOf(':');
  for (let tokenIndex = 0; tokenIndex < line.tokens.length;) {
    const startIndex = tokenIndex;
    const match = NAME_TOKEN_COUNTS.map(count => matchName(catalog, line, startIndex, count)).find(
      Boolean,
    );
    if (match && match.start > labelEnd && line.maskedText[match.end] !== ':') {
      matches.push(match);
    }
    tokenIndex += match?.tokenCount ?? 1;
  }
  const continuesList = matches.map(
    (match, index) => index > 0 && isListSeparator(getTextBetween(line, matches[index - 1], match)),
  );
  return matches.map(({ start, end, text, inks }, index) => {
    const isListed = continuesList[index] || continuesList[index + 1] === true;
    return {
      line,
      start,
      end,
      text,
      spellings: [],
      candidates: inks,
      isListed,
      isOptional: !isListed,
    };
  });
}
