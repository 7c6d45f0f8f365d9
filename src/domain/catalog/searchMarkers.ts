import { convertHexToLab } from '../color/lab';
import { parseHex } from '../color/srgb';
import { groupBy } from '../common/groupBy';
import { memoizeByReference } from '../common/memoize';
import type { Catalog } from '../entities/catalog';
import type { ColorFamily, Marker } from '../entities/marker';
import { findNearestMarkers, getColorIndex } from '../matching/colorIndex';
import { getInksByBrandId } from './brandInks';
import { findMarkersByCodePrefix, listMarkersWithCode } from './codeLookup';
import { getMarkersByInkId } from './distinctInks';
import { findInksByNamePrefix } from './nameLookup';
import { splitWords } from './nameWords';
import { resolveMarkers } from './resolveMarker';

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

const getInksByFamily = memoizeByReference((catalog: Catalog) =>
  groupBy(catalog.inks, ink => ink.family),
);
const getBrandEntries = memoizeByReference((catalog: Catalog) =>
  Array.from(getInksByBrandId(catalog).values(), inks => ({
    words: splitWords(inks[0].brandName),
    inks,
  })),
);
const getSeriesEntries = memoizeByReference((catalog: Catalog) =>
  catalog.series.map(({ name, markerIds }) => ({ words: splitWords(name), markerIds })),
);

/** Exact current codes rank first, then exact aliases, then prefixes. */
function findByCode(catalog: Catalog, code: string): Marker[] {
  const { current, aliased } = findMarkersByCodePrefix(catalog, code);
  return listMarkersWithCode(catalog, code).concat(current, aliased);
}

/** Returns the markers whose code, name, family, brand or series matches `word`, in that order. */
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
  const seriesMarkers = getSeriesEntries(catalog)
    .filter(({ words }) => words.includes(word))
    .flatMap(({ markerIds }) => resolveMarkers(catalog, markerIds));
  return findByCode(catalog, word).concat(
    findInksByNamePrefix(catalog, word),
    familyInks,
    brandInks,
    seriesMarkers,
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

/** A space or a hyphen can also lie within a code: in all of `query` ("C-5") or at its end ("Copic C-5"). */
function findByText(scope: SearchScope, query: string): Marker[] {
  const words = splitWords(query);
  const codeMatches = words.length > 1 ? findByCode(scope.catalog, query) : [];
  const trailingCodeMatches =
    words.length > 2
      ? findByEveryWord(scope, [words.slice(-2).join(''), ...words.slice(0, -2)])
      : [];
  return codeMatches.concat(trailingCodeMatches, findByEveryWord(scope, words));
}

function searchByText(scope: SearchScope, query: string): SearchResult[] {
  const candidatesByInkId = getMarkersByInkId(scope.candidates);
  const matchingCandidates = new Set<Marker>();
  for (const match of findByText(scope, query)) {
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
