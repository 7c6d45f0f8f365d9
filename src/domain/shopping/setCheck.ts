import { resolveMarkers } from '../catalog/resolveMarker';
import type { Collection } from '../collection/collection';
import type { Catalog, MarkerSet } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import type { SimilarMarker } from '../matching/duplicates';
import { type BuyVerdict, checkMarker } from './buyCheck';
import { sortByOwnedSeries } from './ownedBrands';

export interface CheckedMarker {
  marker: Marker;
  /** The owned marker that it resembles, for the verdict 'duplicate'. */
  duplicate?: SimilarMarker;
}

export type SetCheck = Record<BuyVerdict, CheckedMarker[]>;

export function getMarkerSet(catalog: Catalog, setId: string): MarkerSet {
  const set = catalog.sets.find(({ id }) => id === setId);
  if (!set) {
    throw new Error(`setId ${setId} is not in the catalog`);
  }
  return set;
}

/** Groups the markers of `set` by their buy check verdict. */
export function checkSet(set: MarkerSet, catalog: Catalog, collection: Collection): SetCheck {
  const setCheck: SetCheck = { new: [], duplicate: [], owned: [] };
  for (const marker of resolveMarkers(catalog, set.markerIds)) {
    const { verdict, nearestMatch } = checkMarker(marker, collection, 1);
    setCheck[verdict].push({
      marker,
      duplicate: verdict === 'duplicate' ? nearestMatch : undefined,
    });
  }
  return setCheck;
}

/** Returns a brand's sets from small to large, those of the series that the user owns most of first. */
export function listBrandSets(
  catalog: Catalog,
  collection: Collection,
  brandId: string,
): MarkerSet[] {
  const sets = catalog.sets
    .filter(({ seriesId }) => catalog.seriesById.get(seriesId)?.brandId === brandId)
    .sort((first, second) => first.markerIds.length - second.markerIds.length);
  return sortByOwnedSeries(sets, collection);
}
