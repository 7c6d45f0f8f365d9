import { findMarkersByCode } from '../catalog/codeLookup';
import type { Catalog } from '../entities/catalog';
import { findPrecedingBrand, isSeriesCode, UNCATALOGED_BRAND_ID } from './brandKeywords';
import {
  findInksBySerialNumber,
  findMarkersBySpellings,
  isCatalogCode,
  listCodeSpellings,
} from './codeSpellings';
import { findAdjacentName, findCapitalizedName } from './markerNames';
import { isListSeparator, type Mention } from './mention';
import { getTextBetween, type RecipeLine, type Token } from './tokenizeRecipe';

/** Shorter numbers are codes only where their context shows it. */
const MIN_PROSE_NUMBER_LENGTH = 3;
const RENUMBERING_SEPARATOR =
  /^[\s,/]*(?:[(=]|\(?(?:old|new|was|now|formerly|alt|neu|antes|ancien|ex)(?: code)?:?)\s*$/i;

/** True for the 5 in "Warm Gray 5" and "Warm Gray No. 5". */
function isGreyLevel(line: RecipeLine, tokenIndex: number): boolean {
  const precedingText = getTextBetween(line, line.tokens[tokenIndex - 3], line.tokens[tokenIndex]);
  return /gr[ae]y (?:no\.? ?)?$/i.test(precedingText);
}

/** True for the 120 in "Ohuhu 120" when that brand sells a set of that size. */
function isSetSize(catalog: Catalog, { tokens }: RecipeLine, tokenIndex: number): boolean {
  const brandId = findPrecedingBrand(catalog, tokens, tokenIndex);
  return (
    brandId !== undefined &&
    catalog.sets.some(
      ({ name, seriesId }) =>
        name.startsWith(`${tokens[tokenIndex].text} `) &&
        catalog.seriesById.get(seriesId)?.brandId === brandId,
    )
  );
}

function canBeCode(catalog: Catalog, line: RecipeLine, tokenIndex: number): boolean {
  const token = line.tokens[tokenIndex];
  switch (token.kind) {
    case 'code':
      return !isSeriesCode(catalog, token);
    case 'number':
      return token.text.length >= MIN_PROSE_NUMBER_LENGTH || !isGreyLevel(line, tokenIndex);
    case 'word':
      return isUpperCase(token) && isCatalogCode(catalog, token.text);
  }
}

function isUpperCase({ text }: Token): boolean {
  return text === text.toUpperCase();
}

/** Returns the indexes of the tokens that can be codes, in runs that list separators connect. */
function findCodeLists(catalog: Catalog, line: RecipeLine): number[][] {
  const lists: number[][] = [];
  let previousToken: Token | undefined;
  line.tokens.forEach((token, tokenIndex) => {
    if (!canBeCode(catalog, line, tokenIndex)) {
      return;
    }
    if (previousToken && isListSeparator(getTextBetween(line, previousToken, token))) {
      lists[lists.length - 1].push(tokenIndex);
    } else {
      lists.push([tokenIndex]);
    }
    previousToken = token;
  });
  return lists;
}

/** True for a token before a bracket, or one that stands alone on its line or after a label. */
function isDelimited(line: RecipeLine, tokenIndex: number): boolean {
  const [previous, token, next] = [-1, 0, 1].map(offset => line.tokens[tokenIndex + offset]);
  const isFirstItem = !previous || getTextBetween(line, previous, token).includes(':');
  return (isFirstItem && !next) || /^ ?\(/.test(getTextBetween(line, token, next));
}

function readCodeList(catalog: Catalog, line: RecipeLine, tokenIndexes: number[]): Mention[] {
  const isListed = tokenIndexes.length > 1;
  const brandId = findPrecedingBrand(catalog, line.tokens, tokenIndexes[0]);
  const mentions: Mention[] = [];
  let letterPrefix = '';
  for (const tokenIndex of tokenIndexes) {
    const token = line.tokens[tokenIndex];
    const { kind, text, start, end } = token;
    if (kind === 'code') {
      letterPrefix = text.replace(/\d.*/, '');
    }
    // "E11, 13, 15" is short for "E11, E13, E15".
    const spellings =
      kind === 'number' && letterPrefix ? [text, letterPrefix + text] : listCodeSpellings(text);
    const candidates = findMarkersBySpellings(catalog, spellings).concat(
      findInksBySerialNumber(catalog, text),
    );
    const ownName = findAdjacentName(catalog, line, tokenIndex, candidates);
    const isRequired =
      isListed ||
      ownName !== undefined ||
      (brandId === UNCATALOGED_BRAND_ID && text.length >= MIN_PROSE_NUMBER_LENGTH) ||
      (kind === 'code' && (isUpperCase(token) || candidates.length > 0));
    const isOptional =
      !isRequired &&
      (text.length >= MIN_PROSE_NUMBER_LENGTH || isDelimited(line, tokenIndex)) &&
      !isSetSize(catalog, line, tokenIndex);
    if (isRequired || isOptional) {
      const name = ownName ?? findCapitalizedName(line, token);
      mentions.push({
        line,
        start,
        end,
        text,
        spellings,
        candidates,
        name,
        brandId,
        isListed,
        isOptional,
      });
    }
  }
  return mentions;
}

/** True when `mention` only repeats `neighbor` by its old code, as R22 does in "RV17 (old R22)". */
function isOldCodeOf(catalog: Catalog, mention: Mention, neighbor: Mention | undefined): boolean {
  if (!neighbor) {
    return false;
  }
  const [first, second] =
    mention.start < neighbor.start ? [mention, neighbor] : [neighbor, mention];
  const { current } = findMarkersByCode(catalog, neighbor.text);
  return (
    RENUMBERING_SEPARATOR.test(getTextBetween(mention.line, first, second)) &&
    findMarkersByCode(catalog, mention.text).aliased.some(marker => current.includes(marker))
  );
}

/** Returns the codes in `line`, in written order. */
export function findCodeMentions(catalog: Catalog, line: RecipeLine): Mention[] {
  return findCodeLists(catalog, line)
    .flatMap(tokenIndexes => readCodeList(catalog, line, tokenIndexes))
    .filter(
      (mention, index, mentions) =>
        !isOldCodeOf(catalog, mention, mentions[index - 1]) &&
        !isOldCodeOf(catalog, mention, mentions[index + 1]),
    );
}
