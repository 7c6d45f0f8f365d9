import { createNameKey, splitWords } from '../catalog/nameWords';
import { memoizeByReference } from '../common/memoize';
import type { Catalog } from '../entities/catalog';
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
/** Numbered markers and pencils that tutorials often use and the catalog lacks. */
const UNCATALOGED_BRAND_KEYWORDS = [
  'altenew arteza bianyo caliart chameleon ecoline fabercastell luminance molotow nuvo',
  'polychromos prismacolor shuttleart tombow touchfive touchnew',
].flatMap(keywords => keywords.split(' '));
/** No marker has this brandId, so the codes of such a brand are reported as unknown. */
export const UNCATALOGED_BRAND_ID = 'uncataloged';

const MAX_KEYWORD_TOKEN_COUNT = 3;
const MAX_TITLE_TOKEN_COUNT = 6;

const getBrandIdsByKeyword = memoizeByReference((catalog: Catalog) => {
  const brandIdsByKeyword = new Map<string, string>();

  function addKeywords(brandId: string, keywords: readonly string[]): void {
    for (const keyword of keywords.filter(Boolean)) {
      brandIdsByKeyword.set(keyword, brandId).set(`${keyword}s`, brandId);
    }
  }

  // Added first, so that the brand of a custom marker takes over its keyword.
  addKeywords(UNCATALOGED_BRAND_ID, UNCATALOGED_BRAND_KEYWORDS);
  for (const { id, name } of catalog.brands) {
    addKeywords(id, [id, createNameKey(name), ...(EXTRA_KEYWORDS_BY_BRAND_ID[id] ?? [])]);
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

/** Returns the ids of the brands that are named anywhere in `lines`. */
export function findNamedBrandIds(catalog: Catalog, lines: readonly RecipeLine[]): Set<string> {
  return new Set(
    lines.flatMap(({ tokens }) =>
      tokens.flatMap((_, index) => findBrandEndingAt(catalog, tokens, index) ?? []),
    ),
  );
}
