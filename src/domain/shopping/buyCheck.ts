import { listMarkersWithCode } from '../catalog/codeLookup';
import { listDistinctInks } from '../catalog/distinctInks';
import type { Collection } from '../collection/collection';
import type { Lab } from '../color/lab';
import { memoizeByReference } from '../common/memoize';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import { findNearestMarkers, getColorIndex } from '../matching/colorIndex';
import { findSimilarMarkers, isDuplicate, type SimilarMarker } from '../matching/duplicates';
import { sortByOwnedBrand } from './ownedBrands';

/** From the most to the least useful purchase. */
export const BUY_VERDICTS = ['new', 'duplicate', 'owned'] as const;
export type BuyVerdict = (typeof BUY_VERDICTS)[number];

export interface BuyCheck {
  verdict: BuyVerdict;
  /** The nearest owned marker, which decides the verdict. Absent for the verdict 'owned'. */
  nearestMatch?: SimilarMarker;
  /** The next nearest owned markers. */
  otherMatches: SimilarMarker[];
}

const DEFAULT_MATCH_COUNT = 4;

const getOwnedMarkerIds = memoizeByReference(
  ({ markers }: Collection) => new Set(markers.map(({ id }) => id)),
);

function createBuyCheck([nearestMatch, ...otherMatches]: SimilarMarker[]): BuyCheck {
  const verdict = nearestMatch && isDuplicate(nearestMatch) ? 'duplicate' : 'new';
  return { verdict, nearestMatch, otherMatches };
}

/** Compares a sampled colour with every owned ink, dried-out ones included. */
export function checkColor(lab: Lab, collection: Collection): BuyCheck {
  return createBuyCheck(
    findNearestMarkers(getColorIndex(collection.inks), lab, DEFAULT_MATCH_COUNT),
  );
}

/** Like checkColor, for a marker. Its own ink, owned in another series, counts as a duplicate. */
export function checkMarker(
  marker: Marker,
  collection: Collection,
  matchCount = DEFAULT_MATCH_COUNT,
): BuyCheck {
  const matches = findSimilarMarkers(marker, collection.inks, matchCount);
  if (getOwnedMarkerIds(collection).has(marker.id)) {
    const otherMatches = matches.filter(match => match.marker.id !== marker.id);
    return { verdict: 'owned', otherMatches };
  }
  return createBuyCheck(matches);
}

/**
 * Returns one marker for each ink that has `code`. The user's brands come first, and within a
 * brand a current code precedes an alias.
 */
export function findInksByCode(catalog: Catalog, collection: Collection, code: string): Marker[] {
  return sortByOwnedBrand(listDistinctInks(listMarkersWithCode(catalog, code)), collection);
}
