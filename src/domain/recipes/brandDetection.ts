import { hasName } from '../catalog/codeNumbering';
import { createNameKey, splitWords } from '../catalog/nameWords';
import { groupBy, indexBy } from '../common/groupBy';
import { memoizeByReference } from '../common/memoize';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import type { Mention } from './mention';
import type { RecipeLine, Token } from './tokenizeRecipe';

/** Short forms, and the series names that are not also ordinary words. */
const EXTRA_KEYWORDS_BY_BRAND_ID: Record<string, string[] | undefined> = {
  arrtx: ['oros'],
  copic: ['ciao'],
  kuretake: ['kurecolor'],
  letraset: ['tria'],
  marvy: ['leplume'],
  ohuhu: ['honolulu', 'oahu', 'kaala'],
  shinhan: ['touchtwin'],
  spectrumnoir: ['triblend'],
  winsornewton: ['winsorandnewton', 'wn', 'promarker'],
};
const MAX_KEYWORD_TOKEN_COUNT = 3;
const MAX_TITLE_TOKEN_COUNT = 6;

const MENTION_SCORE = 4;
const OPTIONAL_MENTION_SCORE = 1;
const CODE_WITH_NAME_SCORE = 5;
/** Naming a brand outweighs one code that the brand lacks, and not two. */
const NAMED_BRAND_SCORE = 6;

const getBrandIdsByKeyword = memoizeByReference((catalog: Catalog) => {
  const brandIdsByKeyword = new Map<string, string>();
  for (const { id, name } of catalog.brands) {
    const keywords = [id, createNameKey(name), ...(EXTRA_KEYWORDS_BY_BRAND_ID[id] ?? [])];
    for (const keyword of keywords.filter(Boolean)) {
      brandIdsByKeyword.set(keyword, id).set(`${keyword}s`, id);
    }
  }
  return brandIdsByKeyword;
});

/** The words that can stand between a brand and its code, as in "Copic Sketch marker E11". */
const getProductWords = memoizeByReference(
  (catalog: Catalog) =>
    new Set(['markers', ...catalog.series.flatMap(({ name }) => splitWords(name))]),
);

/** Returns the id of the brand whose keyword ends with the token at `endIndex`. */
function findBrandEndingAt(
  catalog: Catalog,
  tokens: readonly Token[],
  endIndex: number,
): string | undefined {
  const brandIdsByKeyword = getBrandIdsByKeyword(catalog);
  let keyword = '';
  for (let index = endIndex; index >= 0 && index > endIndex - MAX_KEYWORD_TOKEN_COUNT; index--) {
    keyword = tokens[index].nameKey + keyword;
    if (brandIdsByKeyword.has(keyword)) {
      return brandIdsByKeyword.get(keyword);
    }
  }
  return undefined;
}

/** True for a series name in the shape of a code, such as Finecolour's EF100. */
export function isSeriesCode(catalog: Catalog, token: Token): boolean {
  return token.kind === 'code' && getProductWords(catalog).has(token.nameKey);
}

/** True when another brand is named shortly before `brandId`, as in "Copic to Ohuhu". */
function isConversionTitle(
  catalog: Catalog,
  tokens: readonly Token[],
  endIndex: number,
  brandId: string,
): boolean {
  const titleTokens = tokens.slice(Math.max(0, endIndex - MAX_TITLE_TOKEN_COUNT), endIndex);
  return titleTokens.some(
    (_, index) =>
      (findBrandEndingAt(catalog, titleTokens, index) ?? brandId) !== brandId &&
      titleTokens.slice(index).every(({ kind }) => kind === 'word'),
  );
}

/** Returns the id of the brand that is written directly before the token at `tokenIndex`. */
export function findPrecedingBrand(
  catalog: Catalog,
  tokens: readonly Token[],
  tokenIndex: number,
): string | undefined {
  for (let index = tokenIndex - 1; index >= 0 && tokens[index].kind !== 'number'; index--) {
    const brandId = findBrandEndingAt(catalog, tokens, index);
    if (brandId || !getProductWords(catalog).has(tokens[index].nameKey)) {
      return brandId && !isConversionTitle(catalog, tokens, index, brandId) ? brandId : undefined;
    }
  }
  return undefined;
}

function scoreMention({ name, isOptional }: Mention, brandMarkers: readonly Marker[]): number {
  if (name && brandMarkers.some(marker => hasName(marker, name))) {
    return CODE_WITH_NAME_SCORE;
  }
  return isOptional ? OPTIONAL_MENTION_SCORE : MENTION_SCORE;
}

/**
 * Returns the ids of the brands that fit `mentions` best, in catalog order.
 * Several ids mean that the text is ambiguous, and none that no brand has any of the mentions.
 */
export function detectBrandIds(
  catalog: Catalog,
  lines: readonly RecipeLine[],
  mentions: readonly Mention[],
): string[] {
  const namedBrandIds = new Set(
    lines.flatMap(({ tokens }) =>
      tokens.map((_, index) => findBrandEndingAt(catalog, tokens, index)),
    ),
  );
  const scoresByBrandId = new Map<string, number>();
  for (const mention of indexBy(mentions, ({ text }) => text).values()) {
    for (const [brandId, markers] of groupBy(mention.candidates, marker => marker.brandId)) {
      const score =
        scoresByBrandId.get(brandId) ?? (namedBrandIds.has(brandId) ? NAMED_BRAND_SCORE : 0);
      scoresByBrandId.set(brandId, score + scoreMention(mention, markers));
    }
  }
  const maxScore = Math.max(...scoresByBrandId.values());
  return catalog.brands.map(({ id }) => id).filter(id => scoresByBrandId.get(id) === maxScore);
}
