import { convertHexToLab } from '../color/lab';
import { parseHex } from '../color/srgb';
import { groupBy, indexBy } from '../common/groupBy';
import { memoizeByReference } from '../common/memoize';
import type { Catalog } from '../entities/catalog';
import type { ColorFamily, Marker } from '../entities/marker';
import { findNearestMarkers, getColorIndex } from '../matching/colorIndex';
import { getInksByBrandId } from './brandInks';
import { findMarkersByCode, findMarkersByCodePrefix } from './codeLookup';
import { findInksByNamePrefix, splitWords } from './nameLookup';

export const HEX_RESULT_PAGE_SIZE = 60;

/** Shorter prefixes ("b", "co") would list whole brands while a code or name is being typed. */
const MIN_BRAND_PREFIX_LENGTH = 3;

export interface SearchResult {
  marker: Marker;
  /** Present for a hex search. */
  deltaE?: number;
}

export interface SearchScope {
  catalog: Catalog;
  /** The markers to search, one per ink. Indexes are cached per array, so pass a stable one. */
  candidates: readonly Marker[];
  /** Family names in the UI language, normalized with normalizeText. */
  familiesByWord: ReadonlyMap<string, ColorFamily>;
}

const getMarkersByInkId = memoizeByReference((markers: readonly Marker[]) =>
  indexBy(markers, marker => marker.inkId),
);
const getInksByFamily = memoizeByReference((catalog: Catalog) =>
  groupBy(catalog.inks, ink => ink.family),
);
const getBrandEntries = memoizeByReference((catalog: Catalog) =>
  Array.from(getInksByBrandId(catalog).values(), inks => ({
    words: splitWords(inks[0].brandName),
    inks,
  })),
);

/** Exact current codes rank first, then exact aliases, then prefixes. */
function findByCode(catalog: Catalog, code: string): Marker[] {
  const exactMatches = findMarkersByCode(catalog, code);
  const prefixMatches = findMarkersByCodePrefix(catalog, code);
  return exactMatches.current.concat(
    exactMatches.aliased,
    prefixMatches.current,
    prefixMatches.aliased,
  );
}

/** Returns the markers whose code, name, family or brand matches `word`, in that order. */
function findByWord({ catalog, familiesByWord }: SearchScope, word: string): Marker[] {
  const family = familiesByWord.get(word);
  const familyInks = (family && getInksByFamily(catalog).get(family)) ?? [];
  const brandInks = getBrandEntries(catalog)
    .filter(
      ({ words }) =>
        word.length >= MIN_BRAND_PREFIX_LENGTH &&
        words.some(brandWord => brandWord.startsWith(word)),
    )
    .flatMap(({ inks }) => inks);
  return findByCode(catalog, word).concat(
    findInksByNamePrefix(catalog, word),
    familyInks,
    brandInks,
  );
}

function findByEveryWord(scope: SearchScope, [firstWord, ...otherWords]: string[]): Marker[] {
  let matches = firstWord ? findByWord(scope, firstWord) : [];
  for (const word of otherWords) {
    const inkIds = new Set(findByWord(scope, word).map(marker => marker.inkId));
    matches = matches.filter(marker => inkIds.has(marker.inkId));
  }
  return matches;
}

function searchByText(scope: SearchScope, query: string): SearchResult[] {
  const words = splitWords(query);
  // Several words can also be one code with a space or a hyphen in it ("C-5").
  const matches =
    words.length > 1
      ? findByCode(scope.catalog, query).concat(findByEveryWord(scope, words))
      : findByEveryWord(scope, words);

  const candidatesByInkId = getMarkersByInkId(scope.candidates);
  const matchingCandidates = new Set<Marker>();
  for (const match of matches) {
    const candidate = candidatesByInkId.get(match.inkId);
    if (candidate) {
      matchingCandidates.add(candidate);
    }
  }
  return Array.from(matchingCandidates, marker => ({ marker }));
}

/** Hex search needs the `#`, because E00 and B04 are codes. */
export function isHexQuery(query: string): boolean {
  return query.trim().startsWith('#');
}

/**
 * Returns the candidates that match `query`, best first. A hex query gives the `hexResultCount`
 * nearest colours, or nothing while the hex value is incomplete.
 */
export function searchMarkers(
  scope: SearchScope,
  query: string,
  hexResultCount = HEX_RESULT_PAGE_SIZE,
): SearchResult[] {
  if (!isHexQuery(query)) {
    return searchByText(scope, query);
  }
  const hex = parseHex(query);
  return hex
    ? findNearestMarkers(getColorIndex(scope.candidates), convertHexToLab(hex), hexResultCount)
    : [];
}
